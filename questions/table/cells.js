import { translate } from '../../functions/engine/index.js';
import { ownValue } from '../../utils/ownValue.js';

/** The name of a row or column. */
export const headingOf = ({ key, label }, language, languages) =>
  translate(label, language, languages) || key;

export const cellOf = (table, row, column) => ownValue(ownValue(table, row.key), column.key);

export const withCell = (table, row, column, raw) => ({
  ...table,
  [row.key]: { ...ownValue(table, row.key), [column.key]: raw },
});

/** The rows that hold an answer, as `[{ row, cells: [{ column, value }] }]`. */
export const filledRows = ({ rows, columns }, table) =>
  rows
    .map((row) => ({
      row,
      cells: columns
        .map((column) => ({ column, value: cellOf(table, row, column) }))
        .filter(({ value }) => value !== null),
    }))
    .filter(({ cells }) => cells.length);
