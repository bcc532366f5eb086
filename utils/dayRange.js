import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export const isDay = (text) => /^[1-8]\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** Whole `YYYY-MM-DD` days in the device's zone, both included, as bounds in milliseconds. */
export const dayRange = ({ from, to }) => ({
  ...(from && { since: parseISO(from).getTime() }),
  ...(to && { before: startOfDay(addDays(parseISO(to), 1)).getTime() }),
});
