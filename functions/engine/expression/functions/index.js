import choices from './choices.js';
import dates from './dates.js';
import logic from './logic.js';
import numbers from './numbers.js';
import repeats from './repeats.js';
import text from './text.js';

/** By name. The parser reads position() and current() itself, since they take paths. */
export const FUNCTIONS = new Map(
  Object.entries({ ...logic, ...choices, ...repeats, ...text, ...numbers, ...dates }),
);
