import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** False from the moment that `value` changes until it has rested for a pause in typing. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
