import { useSession } from './session';

/**
 * Keeps `start(state)` going for as long as `keyOf(state)` of the session store stays the same and
 * is not null. `start` returns how to stop, and so does this.
 */
export function followSession(keyOf, start) {
  let key = null;
  let stop;

  function follow(state) {
    if (keyOf(state) === key) return;
    key = keyOf(state);
    stop?.();
    stop = key === null ? undefined : start(state);
  }

  follow(useSession.getState());
  const unsubscribe = useSession.subscribe(follow);
  return () => {
    unsubscribe();
    stop?.();
  };
}
