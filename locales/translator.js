import { i18n, installLanguage } from '.';
import { calendarOf } from './calendar';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

const toDate = (moment) => moment.toDate?.() ?? new Date(moment);

// An Arabic date has direction marks, which would scramble it inside a sentence left in English.
const isolated = (date) => (date.includes('\u200F') ? `\u2067${date}\u2069` : date);

function lazily(make) {
  let made;
  return () => (made ??= make());
}

/** Everything that turns data into words, in one interface language. */
export function createTranslator(language) {
  if (!i18n.translations[language]) installLanguage(language);
  const t = (key, params) => i18n.t(key, { ...params, locale: language });
  // Left to itself, Intl gives Persian another calendar, gives some languages other digits than
  // the counts beside them, and formats a language that it lacks in the device's own.
  const locales = [`${language}-u-ca-${calendarOf(language)}-nu-latn`, 'en'];
  const numberFormat = (options) => lazily(() => new Intl.NumberFormat(locales, options));
  const dateFormat = (options) => lazily(() => new Intl.DateTimeFormat(locales, options));
  const numbers = numberFormat({ maximumFractionDigits: 1 });
  const hundredths = numberFormat({ maximumFractionDigits: 2 });
  const months = dateFormat({ month: 'long' });
  const days = dateFormat({ dateStyle: 'medium' });
  const moments = dateFormat({ dateStyle: 'medium', timeStyle: 'short' });

  return {
    language,
    t,
    formatNumber: (number) => numbers().format(number),
    formatHundredths: (number) => hundredths().format(number),
    /** January is 1. */
    formatMonth: (month) => months().format(new Date(2000, month - 1, 15)),
    /** A moment is milliseconds, ISO text, a Date or a Firestore timestamp. */
    formatDay: (moment) => isolated(days().format(toDate(moment))),
    /** A line never breaks between a time and its AM. */
    formatMoment: (moment) =>
      isolated(moments().format(toDate(moment))).replace(/(:\d\d) /, '$1\u00A0'),

    formatBytes(bytes) {
      const power = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), BYTE_UNITS.length - 1);
      return t(`units.${BYTE_UNITS[power]}`, { amount: numbers().format(bytes / 1000 ** power) });
    },

    /** Plain words for a Refusal, an AppError, a stored copy of either, or any other error. */
    describeError({ code, params, message }) {
      const defaults = [{ scope: `errors.${code}` }, { scope: 'errors.unexpected' }];
      return t(`refusals.${code}`, { detail: message, ...params, defaults });
    },
  };
}
