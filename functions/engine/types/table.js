import { Flaw } from '../Flaw.js';
import { isRecord, own } from '../json.js';
import { parseEntry, WRONG_KIND } from './values.js';

/** Visits the cells in reading order, and stops at the first for which `visit` gives a Flaw. */
function firstFlaw(rows, { question, columns }, visit) {
  for (const { key: row } of question.rows) {
    for (const column of columns) {
      const flaw = visit(own(own(rows, row), column.key), column, row);
      if (flaw instanceof Flaw)
        return new Flaw(flaw.code, flaw.params, { cell: { row, column: column.key } });
    }
  }
  return null;
}

export const table = {
  parse(raw, asked) {
    if (!isRecord(raw)) return WRONG_KIND;
    const rows = {};
    const flaw = firstFlaw(raw, asked, (entry, column, row) => {
      const value = parseEntry(column, entry);
      if (value !== null) rows[row] = Object.assign(own(rows, row) ?? {}, { [column.key]: value });
      return value;
    });
    return flaw ?? (Object.keys(rows).length > 0 ? rows : null);
  },

  check: (rows, asked) =>
    firstFlaw(rows, asked, (value, column) => {
      if (value !== undefined) return column.type.check(value, column);
      return column.question.required ? new Flaw('required') : null;
    }),

  toText: (rows) => Object.values(rows).flatMap(Object.values).flat().join(' '),
};
