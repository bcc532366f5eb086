import { own } from '../../functions/engine/json.js';

export const cellOf = (table, row, column) => own(own(table, row.key), column.key);

export const withCell = (table, row, column, raw) => ({
  ...table,
  [row.key]: { ...own(table, row.key), [column.key]: raw },
});
