import { LOGIC_FIELDS } from './references.js';

const LOOKUP = /\b(pulldata|instance)\s*\(\s*(['"])(.*?)\2/g;

/** The name of the shared list that holds a file's rows: both `Towns` and `towns.csv` give the latter. */
export const fileListName = (name) => `${name.toLowerCase().replace(/\.csv$/, '')}.csv`;

/** The function and the list's name of each lookup that a question, a group or the form itself has. */
export function lookupsIn(item) {
  const logic = LOGIC_FIELDS.map((field) => item[field]).join(' ');
  return Array.from(logic.matchAll(LOOKUP), ([, call, , name]) => ({ call, name }));
}
