import { i18n, installLanguage } from '.';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

const toDate = (moment) => moment.toDate?.() ?? new Date(moment);

function lazily(make) {
  let made;
  return () => (made ??= make());
}

/** Everything that turns data into words, in one interface language. */
export function createTranslator(language) {
  if (!i18n.translations[language]) installLanguage(language);
  const t = (key, params) => i18n.t(key, { ...params, locale: language });
  const numbers = lazily(() => new Intl.NumberFormat(language, { maximumFractionDigits: 1 }));
  const days = lazily(() => new Intl.DateTimeFormat(language, { dateStyle: 'medium' }));
  const moments = lazily(
    () => new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeStyle: 'short' }),
  );

  return {
    language,
    t,
    formatNumber: (number) => numbers().format(number),
    /** A moment is milliseconds, ISO text, a Date or a Firestore timestamp. */
    formatDay: (moment) => days().format(toDate(moment)),
    formatMoment: (moment) => moments().format(toDate(moment)),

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
