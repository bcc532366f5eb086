/** device/clock, moved by hand. As on a phone, setting the date leaves the timers alone. */
export function fakeClock() {
  const timers = new Set();
  let elapsed = 0;
  let offset = Date.now();

  return {
    now: () => offset + elapsed,

    after(ms, callback) {
      const timer = { due: elapsed + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    advance(ms) {
      elapsed += ms;
      for (const timer of [...timers])
        if (timer.due <= elapsed && timers.delete(timer)) timer.callback();
    },

    setDate(moment) {
      offset = moment - elapsed;
    },
  };
}
