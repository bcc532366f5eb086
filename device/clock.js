export const clock = {
  now: () => Date.now(),

  /** Calls back after a delay, and returns how to cancel that. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
