import { LIMITS } from '../../limits.js';
import { toText, wordsIn } from '../convert.js';
import { compilePattern } from '../patterns.js';
import { define } from './signature.js';

// Text stops growing once it is too long to finalize: a chain that doubles it would fill any memory.
function join(separator, ...lists) {
  let joined;
  for (const member of lists.flat()) {
    joined = joined === undefined ? toText(member) : joined + separator + toText(member);
    if (joined.length > LIMITS.answerBytes) return joined.slice(0, LIMITS.answerBytes + 1);
  }
  return joined ?? '';
}

function translate(text, from, to) {
  const replacements = [...to];
  const table = new Map([...from].map((one, at) => [one, replacements[at] ?? '']).reverse());
  return Array.from(text, (character) => table.get(character) ?? character).join('');
}

const before = (text, part) => text.slice(0, Math.max(text.indexOf(part), 0));
const after = (text, part) =>
  text.includes(part) ? text.slice(text.indexOf(part) + part.length) : '';

// A fixed pattern is checked at publishing. A faulty one built from answers matches nothing.
const matches = (text, pattern) => compilePattern(pattern).program?.testExact(text) ?? false;

const defaultsToSelf = { defaultsToSelf: true };

export default {
  string: define('text', (text) => text, defaultsToSelf),
  concat: define('list list*', (...lists) => join('', ...lists)),
  join: define('text list list*', join),
  substr: define('text number number?', (text, from, to) => [...text].slice(from, to).join('')),
  'substring-before': define('text text', before),
  'substring-after': define('text text', after),
  'string-length': define('text', (text) => [...text].length, defaultsToSelf),
  contains: define('text text', (text, part) => text.includes(part)),
  'starts-with': define('text text', (text, part) => text.startsWith(part)),
  'ends-with': define('text text', (text, part) => text.endsWith(part)),
  translate: define('text text text', translate),
  'normalize-space': define('text', (text) => wordsIn(text).join(' '), defaultsToSelf),
  regex: define('text text', matches),
};
