import { Flaw } from '../Flaw.js';

// The letters of an XML name, in any script.
const LETTERS =
  'A-Za-z_\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u167f\\u1681-\\u1fff\\u2c00-\\u2dff\\u3040-\\ud7ff';
export const NAME = `[${LETTERS}][${LETTERS}0-9.-]*`;

const SHOWN_CHARACTERS = 20;

// What people bring from other languages and from word processors.
const MISTAKES = [
  ['&&', 'and'],
  ['AND', 'and'],
  ['||', 'or'],
  ['OR', 'or'],
  ['==', '='],
  ['<>', '!='],
  ['=>', '>='],
  ['=<', '<='],
  ['/', 'div'],
  ['%', 'mod'],
  ['^', 'pow()'],
  ...[...'‘’“”'].map((quote) => [quote, "'"]),
];

/** A position in the text of an expression, which never rests on white space. */
export class Scanner {
  constructor(text, isFilter) {
    this.text = text;
    this.isFilter = isFilter;
    // Inside a lookup, the list whose columns are meant.
    this.list = null;
    // The operator that was read after the last operand.
    this.operator = null;
    this.moveTo(0);
  }

  moveTo(position) {
    this.position = position;
    this.next = this.text.charAt(position);
    while (this.next !== '' && this.next.trim() === '')
      this.next = this.text.charAt(++this.position);
  }

  /** Passes and returns what a sticky pattern matches here, or returns null. */
  take(pattern) {
    pattern.lastIndex = this.position;
    if (!pattern.test(this.text)) return null;
    const taken = this.text.slice(this.position, pattern.lastIndex);
    this.moveTo(pattern.lastIndex);
    return taken;
  }

  skip(character) {
    if (this.next !== character) return false;
    this.moveTo(this.position + 1);
    return true;
  }

  fail(code, params, position = this.position) {
    throw new Flaw(code, params, { position });
  }

  failUnexpected() {
    const text = this.text.slice(this.position, this.position + SHOWN_CHARACTERS);
    if (text === '') this.fail('unexpected_end');
    if (this.next === '[') this.fail('xpath_predicate');
    const mistake = MISTAKES.find(([written]) => text.startsWith(written));
    if (mistake) this.fail('wrong_symbol', { text: mistake[0], instead: mistake[1] });
    this.fail('unexpected_text', { text });
  }
}
