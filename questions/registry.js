import acknowledge from './acknowledge';
import audio from './audio';
import barcode from './barcode';
import calculate from './calculate';
import date from './date';
import datetime from './datetime';
import decimal from './decimal';
import dropdown from './dropdown';
import email from './email';
import geopoint from './geopoint';
import hidden from './hidden';
import image from './image';
import image_choice from './image_choice';
import integer from './integer';
import map_area from './map_area';
import metadata from './metadata';
import monitoring from './monitoring';
import multi from './multi';
import note from './note';
import phone from './phone';
import rank from './rank';
import scale from './scale';
import signature from './signature';
import table from './table';
import text from './text';
import time from './time';
import video from './video';

/**
 * Each type's views, in the order of the type picker: its `icon`, the control `Answer` if it is
 * asked, and the read-only `Value` if it holds an answer. `isInvalidUntilWhole` holds back the
 * error of a half-given answer until Next. The engine's TYPES has the rules of the values.
 */
export const QUESTION_TYPES = {
  text,
  integer,
  decimal,
  dropdown,
  multi,
  image_choice,
  scale,
  rank,
  date,
  time,
  datetime,
  phone,
  email,
  geopoint,
  map_area,
  image,
  audio,
  video,
  signature,
  barcode,
  table,
  monitoring,
  note,
  acknowledge,
  calculate,
  hidden,
  ...metadata,
};
