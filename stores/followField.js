import { useField } from './field';

/**
 * For useSubscription: reports what `load` gives, now and whenever one of the field store's `keys`
 * changes. Changes that come during a load share the next one, since a draining outbox makes hundreds.
 */
export function followField(keys, load, onData, onError) {
  let isWaiting = false;
  let loading = Promise.resolve();

  function request() {
    if (isWaiting) return;
    isWaiting = true;
    loading = loading.then(() => {
      isWaiting = false;
      return load().then(onData, onError);
    });
  }

  request();
  return useField.subscribe(
    (state, before) => keys.some((key) => state[key] !== before[key]) && request(),
  );
}
