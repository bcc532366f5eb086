import { useEffect } from 'react';
import { AppState } from 'react-native';
import { requireLocationAccess } from '../../device/gps';
import { watchLocation } from '../../device/location';
import { useLoad, useSubscription } from '../useLoad';

const checkAccess = () => requireLocationAccess({ ask: false });
const watchNothing = (onFix) => void onFix(null);

/** Coming back from the settings clears the error, if its cause is gone. */
function useRetryOnReturn({ error, retry }) {
  useEffect(() => {
    if (!error) return undefined;
    // On Android the prompt itself leaves the app, so retrying blindly would ask for ever.
    const recheck = () => checkAccess().then(retry, ({ code }) => code === error.code || retry());
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && recheck(),
    );
    return () => subscription.remove();
  }, [error, retry]);
}

/** Runs the GPS while `active`, as `{ fix, error, retry }`. */
export function useLocation({ active = true, watch = watchLocation } = {}) {
  const { data, error, retry } = useSubscription(active ? watch : watchNothing);
  useRetryOnReturn({ error, retry });
  return { fix: data ?? null, error, retry };
}

/** What is known to stand in the GPS's way, found without starting it or prompting. */
export function useLocationAccess() {
  const access = useLoad(checkAccess);
  useRetryOnReturn(access);
  return access;
}
