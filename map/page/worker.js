const START_TIMEOUT_MS = 30_000;

// Without fetch the worker passes its requests to the page. In a sandbox, reading `caches` throws.
const PRELUDE = `self.fetch = undefined; Object.defineProperty(self, 'caches', { value: undefined });`;

export const workerUrl = () =>
  URL.createObjectURL(
    new Blob([PRELUDE, document.getElementById('worker').textContent], { type: 'text/javascript' }),
  );

/** Some WebViews cannot start a worker from a blob, and Mapbox GL would wait for it for ever. */
export function onWorkerFailure(fail) {
  const NativeWorker = window.Worker;
  window.Worker = function WatchedWorker(url) {
    const worker = new NativeWorker(url);
    const giveUp = () => fail(new Error('The worker did not start.'));
    const timer = setTimeout(giveUp, START_TIMEOUT_MS);
    worker.onerror = giveUp;
    worker.onmessage = () => {
      clearTimeout(timer);
      worker.onerror = worker.onmessage = null;
    };
    return worker;
  };
}
