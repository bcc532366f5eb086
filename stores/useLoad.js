import { useCallback, useEffect, useState } from 'react';

/**
 * Follows `subscribe(onData, onError)` as `{ data, error, loading, retry }`. It starts afresh
 * when `subscribe` changes, so keep that function stable.
 */
export function useSubscription(subscribe) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let current = true;
    const report = (field) => (value) =>
      current && setResult({ subscribe, attempt, [field]: value });
    const stop = subscribe(report('data'), report('error'));
    return () => {
      current = false;
      stop?.();
    };
  }, [subscribe, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const fresh = result?.subscribe === subscribe && result.attempt === attempt ? result : null;
  return { data: fresh?.data, error: fresh?.error, loading: !fresh, retry };
}

/** The same for an async function that gives one result. */
export function useLoad(load) {
  return useSubscription(
    useCallback(
      (onData, onError) => {
        load().then(onData, onError);
      },
      [load],
    ),
  );
}
