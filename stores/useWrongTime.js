import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { isClockWrong } from '../models/clockCheck';
import { useSession } from './session';

/** The device's time if it cannot be right, and otherwise null. */
export function useWrongTime() {
  const session = useSession((state) => state.session);
  const [wrongTime, setWrongTime] = useState(null);
  useFocusEffect(
    useCallback(() => {
      function check() {
        const now = Date.now();
        setWrongTime(session && isClockWrong(session, now) ? now : null);
      }
      check();
      const foreground = AppState.addEventListener('change', check);
      return () => foreground.remove();
    }, [session]),
  );
  return wrongTime;
}
