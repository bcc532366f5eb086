import { asciiDigits } from '../functions/engine/digits.js';
import { calendarOf } from '../locales/calendar.js';

const BUDDHIST_OFFSET = 543;
// No survey asks about the Gregorian 2200s or the Buddhist 2100s, so a year tells its own era.
const FIRST_BUDDHIST_YEAR = 2200;

const isYear = (text) => /^\d{4}$/.test(text);
const isBuddhist = (language) => calendarOf(language) === 'buddhist';
const twoDigits = (typed) => asciiDigits(typed).replace(/^\d$/, '0$&');

/** A stored, Gregorian year as the interface language counts it. */
export const shownYear = (year, language) =>
  isBuddhist(language) && isYear(year) ? String(Number(year) + BUDDHIST_OFFSET) : year;

function storedYear(typed, language) {
  const year = asciiDigits(typed);
  return isBuddhist(language) && isYear(year) && year >= FIRST_BUDDHIST_YEAR
    ? String(year - BUDDHIST_OFFSET)
    : year;
}

// Each of these turns stored text into its fields and back. Half-typed fields give text that is
// no valid answer, but that a draft can keep.

export const dateFields = (language) => ({
  split(text) {
    const [year = '', month = '', day = ''] = text.split('-');
    const shown = shownYear(year, language);
    return { day, month, year: storedYear(shown, language) === year ? shown : year };
  },
  join: ({ day, month, year }) =>
    day || month || year
      ? `${storedYear(year, language)}-${twoDigits(month)}-${twoDigits(day)}`
      : '',
});

export const timeFields = {
  split(text) {
    const [hour = '', minute = ''] = text.split(':');
    return { hour, minute };
  },
  join: ({ hour, minute }) => (hour || minute ? `${twoDigits(hour)}:${twoDigits(minute)}` : ''),
};

function zoneAt(moment) {
  const minutes = Math.round(-moment.getTimezoneOffset());
  const clock = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return `${minutes < 0 ? '-' : '+'}${clock}`;
}

/** A date-time keeps the clock time at which it was given, in whatever zone it is read. */
export const dateTimeFields = {
  split(text) {
    const [, date, time = '', zone = ''] = text.match(
      /^([^T]*)(?:T([^:]*:?[^:Z+-]*)[^Z+-]*(.*))?$/,
    );
    return { date, time, zone };
  },
  join({ date, time }) {
    if (!date && !time) return '';
    const local = `${date}T${time}`;
    const isWhole = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(local) && !Number.isNaN(Date.parse(local));
    return isWhole ? `${local}:00${zoneAt(new Date(local))}` : local;
  },
};
