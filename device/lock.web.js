export async function holdLock(name, { signal, onWaiting }, work) {
  const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));

  // A request is rejected when it is called off, and when another tab takes the lock from it.
  async function request(options) {
    let onTaken;
    let working;
    const lost = Promise.race([stopped, new Promise((resolve) => (onTaken = resolve))]);
    try {
      await navigator.locks.request(name, options, (lock) => {
        if (lock && !signal.aborted) working = work(lost);
        return working;
      });
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
      onTaken();
      await working;
    }
  }

  await request({ ifAvailable: true });
  while (!signal.aborted) {
    const waiting = new AbortController();
    const stopWaiting = () => waiting.abort();
    stopped.then(stopWaiting);
    onWaiting(stopWaiting);
    await request({ signal: waiting.signal });
    if (waiting.signal.aborted && !signal.aborted) await request({ steal: true });
  }
}
