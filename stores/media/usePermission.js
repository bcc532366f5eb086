import { useCallback, useEffect, useState } from 'react';
import { askAccess, checkAccess, watchAccess } from '../../device/permissions';
import { reportError } from '../feedback';

const KINDS = {
  photo: ['camera'],
  barcode: ['camera'],
  video: ['camera', 'microphone'],
  audio: ['microphone'],
  signature: [],
};

/**
 * Follows the access that a mode of capture needs. `denied` names the first kind that is refused,
 * and `ask()` resolves to whether all are granted.
 */
export function usePermission(mode) {
  const kinds = KINDS[mode];
  const [states, setStates] = useState({});

  const learn = useCallback(async (kind, find) => {
    const state = await find(kind);
    setStates((known) => ({ ...known, [kind]: state }));
    return state;
  }, []);

  useEffect(() => {
    const stops = kinds.map((kind) => {
      const check = () => learn(kind, checkAccess).catch(reportError);
      check();
      return watchAccess(kind, check);
    });
    return () => stops.forEach((stop) => stop());
  }, [kinds, learn]);

  const ask = useCallback(async () => {
    for (const kind of kinds) if ((await learn(kind, askAccess)) !== 'granted') return false;
    return true;
  }, [kinds, learn]);

  return {
    granted: kinds.every((kind) => states[kind] === 'granted'),
    denied: kinds.find((kind) => states[kind] === 'denied'),
    ask,
  };
}
