import { useEffect, useRef, useState } from 'react';
import { reportError } from '../feedback';
import { useAction } from '../useAction';

/** `useAction` for `action(onProgress)`. While it runs, `progress` is `{ done, total }`. */
export function useLongAction(action) {
  const [progress, setProgress] = useState(null);
  const isWatched = useRef(false);
  useEffect(() => {
    isWatched.current = true;
    return () => {
      isWatched.current = false;
    };
  }, []);

  const running = useAction(async () => {
    try {
      await action(setProgress);
    } catch (error) {
      // The work goes on when the user leaves the screen, and so must word of its failure.
      if (isWatched.current) throw error;
      reportError(error);
    } finally {
      setProgress(null);
    }
  });
  return { ...running, progress };
}
