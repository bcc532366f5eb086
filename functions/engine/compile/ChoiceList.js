import { toNumber } from '../expression/convert.js';
import { readColumn } from '../expression/read.js';

const NOWHERE = [];
// An interview picks few values, and an index of them all costs about as much as this many scans.
const MOST_SCANS = 50;

function indexBy(choices, column, isNumber) {
  const index = new Map();
  for (let position = 0; position < choices.length; position++) {
    const text = readColumn(choices[position], column);
    const entry = isNumber ? toNumber(text) : text;
    const positions = index.get(entry);
    if (positions) positions.push(position);
    else index.set(entry, [position]);
  }
  return index;
}

function scanFor(choices, value) {
  const positions = [];
  for (let at = 0; at < choices.length; at++) if (choices[at].value === value) positions.push(at);
  return positions;
}

/** Choices, with an index for each column that is looked up, made when it is first needed. */
export class ChoiceList {
  constructor(choices, hasTwins) {
    this.choices = choices;
    // Whether some value is repeated.
    this.hasTwins = hasTwins;
    this.scanned = null;
    this.byText = null;
    this.byNumber = null;
    this.columns = null;
  }

  /** The column that a lookup means, in any letter case. Import renames one called `value`. */
  columnNamed(written) {
    this.columns ??= new Set(this.choices.flatMap(Object.keys));
    const plain = written.toLowerCase().replace(/[\s_]+/g, '_');
    return [`${plain}_column`, written].find((name) => this.columns.has(name)) ?? plain;
  }

  /** Maps each text in a column, or each number, to the positions that have it. */
  indexOf(column, isNumber) {
    const indexes = isNumber ? (this.byNumber ??= new Map()) : (this.byText ??= new Map());
    if (!indexes.has(column)) indexes.set(column, indexBy(this.choices, column, isNumber));
    return indexes.get(column);
  }

  /** The positions, in order, of the choices whose column equals the text or the number. */
  positionsOf(column, wanted) {
    const isNumber = typeof wanted === 'number';
    if (column === 'value' && !isNumber) {
      const scanned = (this.scanned ??= new Map());
      if (!scanned.has(wanted) && scanned.size < MOST_SCANS)
        scanned.set(wanted, scanFor(this.choices, wanted));
      if (scanned.has(wanted)) return scanned.get(wanted);
    }
    return this.indexOf(column, isNumber).get(wanted) ?? NOWHERE;
  }

  has(value) {
    return this.positionsOf('value', value).length > 0;
  }
}
