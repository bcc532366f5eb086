import { findLanguage } from '../languageTable.js';
import { plainName } from '../spreadsheet/rows.js';

/** The language of a column that names none. */
export const UNTAGGED = '';

const TEXT_COLUMNS = ['label', 'hint', 'guidance_hint', 'constraint_message', 'required_message'];
export const MEDIA_COLUMNS = ['image', 'big-image', 'audio', 'video'];

const OLD_NAMES = new Map([
  ['caption', 'label'],
  ['relevance', 'relevant'],
  ['calculate', 'calculation'],
  ['readonly', 'read_only'],
  ['constraintmsg', 'constraint_message'],
  ['constraint_msg', 'constraint_message'],
  ['constraining_message', 'constraint_message'],
  ['requiredmsg', 'required_message'],
  ['required_msg', 'required_message'],
  ['listname', 'list_name'],
]);

// East Asian keyboards type full-width brackets and colons.
const narrowed = (text) => text.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'));

/** "Thai (th)", "Thai" and "th" are all th. A language that we do not know keeps its name. */
export function languageOf(typed) {
  const text = narrowed(typed);
  const written = /\(([^()]+)\)$/.exec(text)?.[1].trim();
  if (!written || !/^[a-z]{2,3}([-_]\w+)*$/i.test(written))
    return findLanguage(text)?.code ?? text.toLowerCase();
  const [code, ...rest] = written.split(/[-_]/);
  return [
    code.toLowerCase(),
    ...rest.map((part) => (part.length === 2 ? part.toUpperCase() : part)),
  ].join('-');
}

function columnOf(title) {
  // bind::type is not the type column: it only tells a server how to store the value.
  const bare = narrowed(title).replace(
    /^((bind|media|control|body)\s*::?\s*\b(?!type$))?(jr:)?/i,
    '',
  );
  const [, head, language] = /^([^:]*)(?::+\s*(.*))?$/s.exec(bare);
  const name = /jr:count$/i.test(title)
    ? 'repeat_count'
    : (OLD_NAMES.get(plainName(head)) ?? plainName(head));
  if (![...TEXT_COLUMNS, ...MEDIA_COLUMNS].includes(name))
    return { title, name: language ? plainName(bare) : name };
  return {
    title,
    name,
    language: language && !/^default$/i.test(language) ? languageOf(language) : UNTAGGED,
  };
}

/**
 * Reads a sheet by the first row whose plain titles satisfy `isHeader`, or gives null if none does.
 * A row's `cells` map a column's name to its text or, for a translated column, to a Map by language.
 * Its `texts` are the same cells as they stand, under the table's `titles`.
 */
export function readTable(sheet, isHeader, findings) {
  const start = sheet.rows.findIndex(({ cells }) => isHeader(cells.map(plainName)));
  if (start < 0) return null;
  const columns = sheet.rows[start].cells.map((title) => title && columnOf(title));
  const used = new Set();

  function readRow({ number, cells: texts, broken }) {
    const row = {
      sheet: sheet.name,
      number,
      texts,
      cells: new Map(),
      broken: broken.map((index) => columns[index]).filter(Boolean),
    };
    texts.forEach((text, index) => {
      const column = columns[index];
      if (!text) return;
      if (!column)
        return findings.warn(row, 'untitled_column', { sheet: sheet.name, position: index + 1 });
      const { name, language, title } = column;
      if (language !== undefined && !row.cells.has(name)) row.cells.set(name, new Map());
      const [holder, slot] =
        language === undefined ? [row.cells, name] : [row.cells.get(name), language];
      if (holder.has(slot) && holder.get(slot) !== text)
        (row.repeated ??= []).push({ name, title });
      holder.set(slot, text);
      used.add(column);
    });
    return row;
  }

  const rows = sheet.rows.slice(start + 1).map(readRow);
  return {
    header: { sheet: sheet.name, number: sheet.rows[start].number },
    rows,
    columns: columns.filter((column) => used.has(column)),
    titles: sheet.rows[start].cells.map(plainName),
  };
}

/** Reports the cells that have no single value, in the columns that `matter`. */
export function checkCells(row, findings, matters = () => true) {
  for (const { name, title } of row.broken)
    if (matters(name)) findings.error(row, 'broken_formula', { column: title });
  for (const { name, title } of row.repeated ?? [])
    if (matters(name)) findings.error(row, 'repeated_column', { column: title });
}
