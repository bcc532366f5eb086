import { delayAfterPass } from './retries';

/**
 * Runs `pass` on request, one at a time, and once more if it was asked for meanwhile. It also runs
 * again after a failure, and after the milliseconds that `pass` gives, if it gives any.
 */
export function lane(pass, { clock, onChange }) {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let problem = null;
  let failures = 0;
  let cancelTimer;

  async function runOnce() {
    try {
      const delay = await pass();
      problem = null;
      failures = 0;
      return delay;
    } catch (error) {
      problem = error;
      failures += 1;
      return delayAfterPass(error, failures);
    }
  }

  async function runWhileWanted() {
    let delay;
    while (isWanted && !isStopped) {
      isWanted = false;
      delay = await runOnce();
    }
    running = null;
    if (Number.isFinite(delay) && !isStopped) cancelTimer = clock.after(delay, request);
    onChange();
  }

  function request() {
    isWanted = true;
    if (running || isStopped) return;
    cancelTimer?.();
    running = Promise.resolve().then(runWhileWanted);
    onChange();
  }

  return {
    request,
    /** A promise while it runs, and otherwise null. */
    running: () => running,
    problem: () => problem,
    stop() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
