import { datePart } from '../dates.js';
import { acknowledge, multi, rank, single } from './choices.js';
import { media } from './media.js';
import { date, datetime, time } from './moments.js';
import { decimal, integer, scale } from './numbers.js';
import { geopoint, mapArea } from './places.js';
import { table } from './table.js';
import { calculated, email, phone, text } from './text.js';

/**
 * The rules of a type. Those that take `asked` get the compiled question or table column.
 * - parse(raw, asked): the value of something that is not blank, or null, or a Flaw
 * - check(value, asked): a Flaw for a value outside its bounds, or null
 * - isBound(value): whether it can be the type's `min` or `max`
 * - fromResult(operand): a calculation's or default's result as `parse` takes it
 * - toText(value): how expressions see a value that is an array or an object
 * - atStart({ now, metadata }): what is recorded when the interview starts
 */
const asked = (rules) => ({
  isAsked: true,
  holdsAnswer: true,
  hasChoices: false,
  isMedia: false,
  fitsInTable: false,
  check: () => null,
  isBound: Number.isFinite,
  fromResult: (operand) => operand,
  ...rules,
});
const alsoInTables = (rules) => asked({ ...rules, fitsInTable: true });
const unasked = (rules, atStart) => asked({ ...rules, isAsked: false, atStart });

export const TYPES = Object.assign(Object.create(null), {
  text: alsoInTables(text),
  integer: alsoInTables(integer),
  decimal: alsoInTables(decimal),
  dropdown: alsoInTables(single),
  multi: alsoInTables(multi),
  image_choice: asked(single),
  scale: alsoInTables(scale),
  date: alsoInTables(date),
  time: alsoInTables(time),
  phone: alsoInTables(phone),
  email: alsoInTables(email),
  geopoint: asked(geopoint),
  map_area: asked(mapArea),
  image: asked(media),
  audio: asked(media),
  video: asked(media),
  signature: asked(media),
  barcode: asked(text),
  table: asked(table),
  monitoring: asked(text),
  note: asked({ ...calculated, holdsAnswer: false }),
  datetime: asked(datetime),
  acknowledge: asked(acknowledge),
  rank: asked(rank),
  calculate: unasked(calculated),
  hidden: unasked(calculated),
  start: unasked(datetime, ({ now }) => now()),
  end: unasked(datetime),
  today: unasked(date, ({ now }) => datePart(now())),
  deviceid: unasked(text, ({ metadata }) => metadata?.deviceid),
  username: unasked(text, ({ metadata }) => metadata?.username),
  'start-geopoint': unasked(geopoint),
});
