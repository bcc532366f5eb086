// The ways in which an expression names an answer or a column.
import { NAME } from './scanner.js';

const LAST_SAVED = 'last-saved#';
const REFERENCE = /\$\{\s*[^\s{}]+\s*\}/y;
const SELF = /\.(?![./])/y;
const STEP = `(?:\\.\\.?|@?${NAME})`;
const PATH = new RegExp(`/{0,2}${STEP}(?://?${STEP})*`, 'y');
const SIBLING = new RegExp(`^(?:/\\.\\.)+(?:/${NAME})+$`);

const lastStep = (path) => path.slice(path.lastIndexOf('/') + 1);

function refusePath(source, path, position) {
  const key = /^[.@]/.test(lastStep(path)) ? 'key' : lastStep(path);
  source.fail('xpath_path', { text: path, instead: `\${${key}}` }, position);
}

export function parseReference(source) {
  const { position } = source;
  const key = (source.take(REFERENCE) ?? source.fail('bad_reference')).slice(2, -1).trim();
  return key.startsWith(LAST_SAVED)
    ? { kind: 'last-saved', key: key.slice(LAST_SAVED.length), position, target: null }
    : { kind: 'reference', key, position, target: null };
}

/** `.` is the question's own answer. In a filter it is the choice's value, and a name a column. */
export function parsePath(source) {
  const { position, isFilter, list } = source;
  if (source.take(SELF))
    return isFilter
      ? { kind: 'column', name: 'value', position, list }
      : { kind: 'self', position };
  const path = source.take(PATH) ?? source.failUnexpected();
  if (/^[.@]|\//.test(path)) refusePath(source, path, position);
  // ODK reads it as a path that leads nowhere, and forms rely on that.
  if (path.toLowerCase() === 'null') return { kind: 'literal', value: '' };
  if (isFilter) return { kind: 'column', name: path, position, list };
  if (path === 'true' || path === 'false')
    source.fail('wrong_symbol', { text: path, instead: `${path}()` }, position);
  return source.fail('bare_name', { text: path, instead: `\${${path}}` }, position);
}

/** What follows `current()`. Keys are unique, so `current()/../key` can only mean `${key}`. */
export function parseCurrent(source, position) {
  const path = source.next === '/' ? source.take(PATH) : null;
  if (path === null || path === '/.') return { kind: 'self', position };
  if (!SIBLING.test(path)) refusePath(source, `current()${path}`, position);
  return { kind: 'reference', key: lastStep(path), position, target: null };
}
