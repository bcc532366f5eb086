import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 150;

let mounted = 0;

/** Whether a modal may show yet. iOS drops one that is presented while another is still leaving. */
export function useModalTurn() {
  const [mayShow, setMayShow] = useState(() => Platform.OS !== 'ios' || mounted === 0);
  useEffect(() => {
    mounted += 1;
    return () => {
      mounted -= 1;
    };
  }, []);
  useEffect(() => {
    if (mayShow) return undefined;
    const timer = setTimeout(setMayShow, DISMISSAL_MS, true);
    return () => clearTimeout(timer);
  }, [mayShow]);
  return mayShow;
}
