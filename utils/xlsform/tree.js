import { readAppearance } from './appearance.js';
import { isYes, withoutBlanks } from './cells.js';
import { FIELD_COLUMNS, readFields } from './fields.js';
import { readQuestions } from './questions.js';
import { checkCells, MEDIA_COLUMNS } from './table.js';
import { readType } from './types.js';

const READ_COLUMNS = [
  'type',
  'name',
  'appearance',
  'parameters',
  'disabled',
  'save_to',
  ...FIELD_COLUMNS,
  ...MEDIA_COLUMNS,
];
const isRead = (column) => READ_COLUMNS.includes(column);

/** Logic that has no effect on a row of its kind, here as in ODK. */
const misplacedIn = (node) =>
  [
    ...(node.repeat ? [] : ['repeat_count', 'max_repeats']),
    ...(node.children ? ['constraint', 'calculation', 'default', 'choice_filter'] : []),
  ].filter((field) => field in node);

/** What the row's type means, or nothing if the row is to be passed over. */
function meaningOf(row, findings) {
  const type = row.cells.get('type');
  if (isYes(row.cells.get('disabled')))
    return findings.warn(row, 'disabled_row', { row: row.number });
  checkCells(row, findings, isRead);
  if (!type) {
    if (row.cells.has('name')) return findings.error(row, 'missing_type');
    return row.cells.has('label')
      ? findings.warn(row, 'comment_row', { row: row.number })
      : undefined;
  }
  const meaning = readType(type);
  if (meaning?.skipped) return findings.warn(row, 'skipped_type', { type: type.toLowerCase() });
  if (!meaning || meaning.instead)
    findings.error(row, meaning ? 'unsupported_type' : 'unknown_type', {
      type,
      instead: meaning?.instead,
    });
  if (row.cells.has('save_to')) findings.error(row, 'save_to_column');
  for (const column of MEDIA_COLUMNS) {
    for (const file of row.cells.get(column)?.values() ?? [])
      findings.warn(row, 'question_media', { file });
  }
  return meaning ?? {};
}

/** The survey sheet as the definition's tree, with the row that each node came from. */
export function readTree({ header, columns, rows }, context) {
  const { findings } = context;
  const top = [];
  const open = [];
  const placed = [];
  const unread = new Set();

  function place(fields, row) {
    const node = withoutBlanks(fields);
    for (const field of misplacedIn(node)) {
      findings.warn(row, 'misplaced_column', { column: field, key: node.key });
      delete node[field];
    }
    (open.at(-1)?.node.children ?? top).push(node);
    placed.push({ node, row });
    return node;
  }

  function begin(row, key, kind) {
    // Outermost groups become sections, which the enumerator can jump between.
    const type = kind === 'section' || (kind === 'group' && !open.length) ? 'section' : 'group';
    const fields = { ...readFields(row, context), ...readAppearance(row, type, findings) };
    open.push({
      kind,
      row,
      node: place(
        { type, key, repeat: kind === 'repeat' || undefined, ...fields, children: [] },
        row,
      ),
    });
  }

  function end(row, kind) {
    const opened = open.pop();
    if (!opened) findings.error(row, 'end_without_begin', { kind });
    else if (opened.kind !== kind)
      findings.error(row, 'wrong_end', { kind: opened.kind, begin: opened.row.number });
  }

  function keyOf(row, { type, begins }) {
    const holdsNoData = type === 'note' || (begins && begins !== 'repeat');
    if (!row.cells.has('name') && !holdsNoData) findings.error(row, 'missing_name');
    return row.cells.get('name') ?? `unnamed_${placed.length + 1}`;
  }

  const ignored = columns.filter(({ name }) => !isRead(name)).map(({ title }) => title);
  if (ignored.length) findings.warn(header, 'unknown_columns', { columns: ignored.join(', ') });

  for (const row of rows) {
    const meaning = meaningOf(row, findings);
    if (meaning?.ends) end(row, meaning.ends);
    else if (meaning?.begins) begin(row, keyOf(row, meaning), meaning.begins);
    else if (meaning) {
      const key = keyOf(row, meaning);
      // A row in error still holds its key, so that the rows which refer to it are not blamed.
      const questions = meaning.type && readQuestions(row, key, meaning, context);
      if (!questions) unread.add(key);
      for (const question of questions ?? [{ type: 'hidden', key }]) place(question, row);
    }
  }
  for (const { row, kind } of open) findings.error(row, 'unclosed', { kind });
  return { children: top, placed, unread };
}
