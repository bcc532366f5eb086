import fc from 'fast-check';
import { ask } from '../../support/responses.js';

const PIECES = [...'=+-@\'",;<>& \t\n0a', '\r\n', 'น้ำ', '🐐', '&amp;', '1e5', 'TRUE'];
const CODES = ['01', '2', '-99', 'yes', 'ใช่'];

const choices = CODES.map((value) => ({ value, label: { en: value } }));

const texts = () =>
  fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1 }).filter((text) => text.trim());
const integers = () => fc.integer({ min: -1e14, max: 1e14 });
const decimals = (most = 1e6) =>
  fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((whole) => whole / 1e7);
const digits = () => fc.stringMatching(/^0\d{7,14}$/);
const moments = () =>
  fc.date({ min: new Date('1850-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });

const oneCell = (values, options) => ({ values, options, cells: (value) => [['', value]] });
const eachField = (value) => Object.entries(value).map(([field, cell]) => [`_${field}`, cell]);
const tableRow = () => fc.record({ count: integers(), note: texts() });

/** By type: its `options`, random `values`, and the `cells` of one as [end of column name, cell]. */
export const KINDS = {
  text: oneCell(texts),
  integer: oneCell(integers),
  decimal: oneCell(decimals),
  phone: oneCell(digits),
  barcode: oneCell(digits),
  date: oneCell(() => moments().map((moment) => moment.toISOString().slice(0, 10))),
  time: oneCell(() => moments().map((moment) => moment.toISOString().slice(11, 16))),
  dropdown: oneCell(() => fc.constantFrom(...CODES), { choices }),
  multi: {
    options: { choices },
    values: () => fc.subarray(CODES, { minLength: 1 }),
    cells: (values) => [['', values.join(' ')]],
  },
  geopoint: {
    values: () => fc.record({ lat: decimals(90), lon: decimals(180), accuracy_m: fc.nat(99) }),
    cells: eachField,
  },
  table: {
    options: {
      rows: ['hens', 'pigs'].map((key) => ({ key, label: { en: key } })),
      columns: [ask('integer', 'count'), ask('text', 'note')],
    },
    values: () => fc.record({ hens: tableRow(), pigs: tableRow() }, { requiredKeys: ['pigs'] }),
    cells: (rows) =>
      eachField(rows).flatMap(([row, cells]) => eachField(cells).map(([to, c]) => [row + to, c])),
  },
};
