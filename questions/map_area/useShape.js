import { useMemo } from 'react';
import { crossesItself } from '../../functions/engine/geometry.js';

const NO_POINTS = [];

/** An answer, finished or not, as the `shape` that a map draws. */
export function useShape(question, answer) {
  const points = answer?.points ?? NO_POINTS;
  const isLine = question.shape === 'line';
  return useMemo(
    () => ({ points, isLine, invalid: !isLine && crossesItself(points) }),
    [points, isLine],
  );
}
