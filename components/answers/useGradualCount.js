import { startTransition, useEffect, useState } from 'react';

/**
 * A count that starts at `step` and climbs to `wanted` in the background. A list drawn up to it
 * shows at once, and never holds up a tap or a key for longer than one step takes.
 */
export function useGradualCount(wanted, step) {
  const [count, setCount] = useState(step);
  useEffect(() => {
    if (count >= wanted) return undefined;
    // Waiting for a frame lets what there is be painted first.
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + step)));
    return () => cancelAnimationFrame(frame);
  }, [count, wanted, step]);
  return Math.min(count, wanted);
}
