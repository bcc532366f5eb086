import date from '../date';
import decimal from '../decimal';
import dropdown from '../dropdown';
import email from '../email';
import integer from '../integer';
import multi from '../multi';
import phone from '../phone';
import scale from '../scale';
import text from '../text';
import time from '../time';

/** The types that the engine marks `fitsInTable`. Taking them from the registry would be a cycle. */
export const CELL_TYPES = {
  text,
  integer,
  decimal,
  dropdown,
  multi,
  scale,
  date,
  time,
  phone,
  email,
};
