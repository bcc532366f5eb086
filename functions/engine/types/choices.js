import { toText, wordsIn } from '../expression/convert.js';
import { Flaw } from '../Flaw.js';
import { isText } from '../json.js';
import { bounded, WRONG_KIND } from './values.js';

export const NOT_A_CHOICE = new Flaw('not_a_choice');

function parseChoice(raw, { list }) {
  if (!isText(raw) && typeof raw !== 'number') return NOT_A_CHOICE;
  return list.has(String(raw)) ? String(raw) : NOT_A_CHOICE;
}

function parseChoices(raw, asked) {
  const given = isText(raw) ? wordsIn(raw) : raw;
  if (!Array.isArray(given)) return NOT_A_CHOICE;
  const values = new Set(given.map((one) => parseChoice(one, asked)));
  if (values.has(NOT_A_CHOICE)) return NOT_A_CHOICE;
  return values.size > 0 ? [...values] : null;
}

export const single = { hasChoices: true, parse: parseChoice, fromResult: toText };

const several = {
  ...single,
  takesSeveral: true,
  parse: parseChoices,
  toText: (values) => values.join(' '),
};

export const multi = {
  ...several,
  check: bounded('too_few_chosen', 'too_many_chosen', (values) => values.length),
};

export const rank = { ...several, takesAll: true };

export const acknowledge = {
  parse(raw) {
    if (raw === false) return null;
    return raw === 'OK' || raw === true ? 'OK' : WRONG_KIND;
  },
};
