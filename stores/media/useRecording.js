import { useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useIsMounted } from './useIsMounted';

// A page may have several questions that record, and the phone has one microphone.
let stopLatest;

function run(record, onStart, onEnd) {
  const stopper = new AbortController();
  const recording = record({ signal: stopper.signal, onStart });
  function stop() {
    if (stopper.signal.aborted) return;
    stopLatest = undefined;
    stopper.abort();
    onEnd(recording);
  }
  recording.then(stop, stop);
  stopLatest = stop;
  return stop;
}

/**
 * Runs a device's `record({ signal, onStart })`. However it ends, by Stop, at its limit, with the
 * view or when the app leaves the screen, the promise of its file goes to `keep`.
 */
export function useRecording(keep) {
  const [{ isStarting, startedAt }, setState] = useState({});
  const isMounted = useIsMounted();
  const stop = useRef(null);

  // A layout effect is undone while the camera below it is still there to be stopped.
  useLayoutEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') stop.current?.();
    });
    return () => {
      watching.remove();
      stop.current?.();
    };
  }, []);

  function start(record) {
    if (!isMounted()) return;
    stopLatest?.();
    setState({ isStarting: true });
    stop.current = run(
      record,
      () => setState({ startedAt: performance.now() }),
      (recording) => {
        setState({});
        keep(recording);
      },
    );
  }

  return {
    isStarting,
    isRecording: startedAt !== undefined,
    startedAt,
    start,
    stop: () => stop.current?.(),
  };
}
