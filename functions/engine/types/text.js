import { plainFigures } from '../digits.js';
import { toText } from '../expression/convert.js';
import { Flaw } from '../Flaw.js';
import { bounded, WRONG_KIND } from './values.js';

const PHONE = /^\+?\d{7,15}$/;
const PHONE_SEPARATORS = /[\s().-]/g;
const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const LONGEST_EMAIL = 254;

const typed = (parse) => ({
  parse: (raw) => (typeof raw === 'object' ? WRONG_KIND : parse(toText(raw))),
  fromResult: toText,
  check: bounded('too_short', 'too_long', (value) => [...value].length),
});

export const text = typed((raw) => raw);

export const phone = typed((raw) => {
  const number = plainFigures(raw);
  return PHONE.test(number.replace(PHONE_SEPARATORS, '')) ? number : new Flaw('not_a_phone');
});

export const email = typed((raw) => {
  const address = raw.trim();
  const isAddress = address.length <= LONGEST_EMAIL && EMAIL.test(address);
  return isAddress ? address : new Flaw('not_an_email');
});

/** Text, a number or a boolean, whichever the calculation gave. */
export const calculated = {
  parse(raw) {
    if (typeof raw !== 'number') return typeof raw === 'object' ? WRONG_KIND : raw;
    // Adding 0 turns -0, which JSON cannot hold, into 0.
    return Number.isFinite(raw) ? raw + 0 : null;
  },
};
