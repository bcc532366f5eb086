import { useEffect, useLayoutEffect, useReducer, useState } from 'react';
import { createBridge } from '../../map/bridge';
import { getTranslator } from '../../stores/settings';
import { colors, isDark } from '../../theme';

const merge = (status, changes) =>
  Object.keys(changes).every((key) => status[key] === changes[key])
    ? status
    : { ...status, ...changes };

function pageSettings(interactive) {
  const { t, language } = getTranslator();
  const words = { canvas: t('map.keys'), metres: t('map.metres'), kilometres: t('map.kilometres') };
  return { interactive, colors, isDark, language, words };
}

/** A bridge that keeps the page showing `things`, with its `busy`, `failure`, `tileError` and `page`. */
export function useMapBridge({ interactive, things, fit, fitKey, centre, suggestion, listeners }) {
  const [status, onStatus] = useReducer(merge, { busy: true, page: 0 });
  const [bridge] = useState(() => createBridge({ settings: pageSettings(interactive), onStatus }));

  useLayoutEffect(() => {
    bridge.listen(listeners);
    bridge.fit(fit, fitKey);
    for (const [name, value] of Object.entries(things)) bridge.show(name, value);
    bridge.suggest(suggestion);
  });

  const { lon, lat } = centre ?? {};
  useEffect(() => {
    if (lon !== undefined) bridge.centreOn([lon, lat]);
  }, [bridge, lon, lat]);

  useEffect(() => {
    if (status.failure) console.error('The map cannot be drawn.', status.failure);
  }, [status.failure]);

  return { bridge, ...status };
}
