// The appearance search() takes a question's choices from a CSV file. It becomes a list and a filter.
import { plainName } from '../spreadsheet/rows.js';
import { straightenQuotes } from './cells.js';

const CALL = /\bsearch\s*\((.*)\)/is;
const QUOTED = /^(['"])([^'"]*)\1$/;
const ALWAYS = 'always_offered';

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const lowered = (text) => `translate(${text}, '${CAPITALS}', '${CAPITALS.toLowerCase()}')`;
const inAnyCase = (call) => (field, wanted) => `${call}(${lowered(field)}, ${lowered(wanted)})`;

const TESTS = new Map([
  ['matches', (field, wanted) => `${field} = string(${wanted})`],
  ['contains', inAnyCase('contains')],
  ['startswith', inAnyCase('starts-with')],
  ['endswith', inAnyCase('ends-with')],
]);

const columnsIn = (text) => text.split(',').map(plainName);
const fieldFor = (column) => `by_${column.replace(/[^\p{L}\p{M}\d]/gu, '_')}`;

function splitArguments(text) {
  const args = [''];
  let depth = 0;
  for (const [token] of text.matchAll(/'[^']*'|"[^"]*"|[^]/g)) {
    depth += (token === '(') - (token === ')');
    if (token === ',' && depth === 0) args.push('');
    else args[args.length - 1] += token;
  }
  return args.map((arg) => arg.trim());
}

export const hasSearch = (row) => /\bsearch\s*\(/i.test(row.cells.get('appearance') ?? '');

/** The `file` that the row searches, the `columns` tested and the `filter`, or null if malformed. */
export function readSearch(row) {
  const args = splitArguments(CALL.exec(straightenQuotes(row.cells.get('appearance')))?.[1] ?? '');
  const [file, kind, searched, , narrowedBy] = args.map((arg) => QUOTED.exec(arg)?.[2]);
  const clauses = [
    [TESTS.get(kind?.toLowerCase()), searched, args[3]],
    [TESTS.get('matches'), narrowedBy, args[5]],
  ].filter(([, , wanted]) => wanted !== undefined);
  if (!file || ![1, 4, 6].includes(args.length) || !clauses.flat().every(Boolean)) return null;

  const tests = clauses.map(([test, columns, wanted]) =>
    columnsIn(columns)
      .map((column) => test(fieldFor(column), wanted))
      .join(' or '),
  );
  return {
    file,
    columns: clauses.flatMap(([, columns]) => columnsIn(columns)),
    filter: tests.length ? `(${tests.join(') and (')}) or ${ALWAYS} = 'yes'` : undefined,
  };
}

// On the choices sheet, a row named by a number is a choice. Any other names the file's columns.
const isPattern = ({ cells }) => !/^-?\d*$/.test(cells.get('name') ?? '');
const labelsOf = ({ cells }) => [...(cells.get('label') ?? [])];

export const columnsNamedBy = (listRows) =>
  listRows
    .filter(isPattern)
    .flatMap((row) => [row.cells.get('name'), ...labelsOf(row).map(([, text]) => text)])
    .flatMap(columnsIn);

/** The rows that the list would have if the file's distinct rows stood on the choices sheet. */
export function searchedRows(listRows, table, { columns, filter }) {
  const marked = (row, cells, isAlways) => ({
    ...row,
    cells: new Map(filter ? [...cells, [ALWAYS, isAlways ? 'yes' : 'no']] : cells),
  });

  return listRows.flatMap((pattern) => {
    if (!isPattern(pattern)) return marked(pattern, pattern.cells, true);
    const distinct = new Map();
    for (const row of table.rows) {
      const cell = (column) => row.texts[table.titles.indexOf(column)] ?? '';
      const name = cell(plainName(pattern.cells.get('name'))) || undefined;
      const tested = columns.map((column) => [fieldFor(column), cell(column)]);
      const label = labelsOf(pattern).map(([language, named]) => [
        language,
        columnsIn(named).map(cell).filter(Boolean).join(', '),
      ]);
      const identity = JSON.stringify([name, tested]);
      if (!distinct.has(identity))
        distinct.set(identity, marked(row, [['name', name], ['label', new Map(label)], ...tested]));
    }
    return [...distinct.values()];
  });
}
