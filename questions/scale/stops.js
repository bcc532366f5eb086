import { scaleOf } from '../../functions/engine/index.js';

/** The values that a scale offers, numbered from 0 to `last`. */
export function stopsOf(question) {
  const { min, max, step } = scaleOf(question);
  // Rounding keeps 0.1 + 0.2 from becoming an answer of 0.30000000000000004.
  const exact = (number) => Number(number.toFixed(10));
  const last = Math.floor(exact((max - min) / step));
  return {
    last,
    valueAt: (stop) => exact(min + Math.min(Math.max(Math.round(stop), 0), last) * step),
    stopOf: (value) => Math.round((value - min) / step),
  };
}
