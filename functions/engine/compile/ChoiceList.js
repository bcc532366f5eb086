import { toNumber } from '../expression/convert.js';
import { readColumn } from '../expression/read.js';

const NOWHERE = [];

/** Choices, with an index for each column that is looked up, made when it is first needed. */
export class ChoiceList {
  constructor(choices, hasTwins) {
    this.choices = choices;
    // Whether some value is repeated.
    this.hasTwins = hasTwins;
    this.byText = null;
    this.byNumber = null;
  }

  /** The positions, in order, of the choices whose column equals the text or the number. */
  positionsOf(column, wanted) {
    const isNumber = typeof wanted === 'number';
    const indexes = isNumber ? (this.byNumber ??= new Map()) : (this.byText ??= new Map());
    if (!indexes.has(column)) indexes.set(column, this.indexBy(column, isNumber));
    return indexes.get(column).get(wanted) ?? NOWHERE;
  }

  indexBy(column, isNumber) {
    const { choices } = this;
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

  has(value) {
    return this.positionsOf('value', value).length > 0;
  }
}
