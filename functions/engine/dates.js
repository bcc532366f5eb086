// Dates and times are text throughout. As numbers they are days since 1970 on the device's clock,
// so that a date is a whole number and `now() - today()` is the time of day.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const LAST_YEAR = 9999;

const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d{1,9})?))?(Z|[+-][01]\d:[0-5]\d)?$/;

function readDate(text) {
  if (!DATE.test(text)) return null;
  const date = new Date(text);
  return date.getUTCDate() === Number(text.slice(8)) ? { clock: date.getTime() } : null;
}

function readTime(text) {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds = 0, zone] = match;
  return { clock: (hours * 60 + Number(minutes)) * MINUTE + Math.round(seconds * 1000), zone };
}

function readDateTime(text) {
  const date = text[10] === 'T' && readDate(text.slice(0, 10));
  const time = date && readTime(text.slice(11));
  return time ? { clock: date.clock + time.clock, zone: time.zone } : null;
}

const offsetOf = (zone) =>
  zone === 'Z' ? 0 : readTime(zone.slice(1)).clock * (zone[0] === '-' ? -1 : 1);

const deviceOffset = (moment = new Date()) => Math.round(-moment.getTimezoneOffset()) * MINUTE;

function writeDateTime(clock, offset) {
  const date = new Date(clock);
  const year = date.getUTCFullYear();
  if (!(year >= 0 && year <= LAST_YEAR)) return '';
  const zone = new Date(Math.abs(offset)).toISOString().slice(11, 16);
  return `${date.toISOString().slice(0, -1)}${offset < 0 ? '-' : '+'}${zone}`;
}

export const isDate = (text) => readDate(text) !== null;
export const isTime = (text) => readTime(text) !== null;
export const isDateTime = (text) => readDateTime(text)?.zone !== undefined;

/** A Date as ISO text with the device's offset. */
export function localDateTime(moment) {
  const offset = deviceOffset(moment);
  return writeDateTime(moment.getTime() + offset, offset);
}

export const datePart = (dateTime) => dateTime.slice(0, 10);

/** A date, a date-time or a time as days. Any other text is NaN. */
export function toDays(text) {
  const dateTime = readDateTime(text);
  if (dateTime?.zone) return (dateTime.clock - offsetOf(dateTime.zone) + deviceOffset()) / DAY;
  // Authors also write 2026-3-1.
  return (dateTime ?? readDate(text.replace(/-(?=\d\b)/g, '-0')) ?? readTime(text))?.clock / DAY;
}

export const fromDays = (days) => writeDateTime(Math.round(days * DAY), deviceOffset());
