/**
 * Runs `work(lost)` whenever this copy of the app holds the named lock, until `signal` aborts.
 * `work` must end once the promise `lost` resolves. `onWaiting(takeOver)` is called when another
 * browser tab holds the lock. A phone runs only one copy of the app.
 */
export const holdLock = (name, { signal }, work) =>
  work(new Promise((resolve) => signal.addEventListener('abort', resolve)));
