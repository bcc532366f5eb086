import { toNumber } from '../convert.js';
import { readIndexed } from '../read.js';
import { define } from './signature.js';

/** Folds the numbers in some lists, passing over blanks. With none, the result is `empty`. */
const overNumbers = (combine, empty) =>
  define('list list*', (...lists) => {
    let result;
    for (const list of lists) {
      for (let at = 0; at < list.length; at++) {
        const number = toNumber(list[at]);
        if (!Number.isNaN(number)) result = result === undefined ? number : combine(result, number);
      }
    }
    return result ?? empty;
  });

function indexedRepeat({ scope }, call, question, ...pairs) {
  const numberByRepeat = new Map();
  for (let at = 0; at < pairs.length; at += 2)
    numberByRepeat.set(pairs[at], Math.trunc(pairs[at + 1]));
  return readIndexed(question, numberByRepeat, scope);
}

export default {
  count: define('any', (any) => (Array.isArray(any) ? any.length : Number(any !== ''))),
  'count-non-empty': define('list', (list) => list.filter((member) => member !== '').length),
  sum: overNumbers((a, b) => a + b, 0),
  min: overNumbers(Math.min, NaN),
  max: overNumbers(Math.max, NaN),
  'indexed-repeat': define('key key number key* number*', indexedRepeat, { takesCell: true }),
};
