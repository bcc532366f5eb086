import Papa from 'papaparse';
import { AppError } from './AppError.js';
import { findLanguage } from './languageTable.js';

const VALUE_HEADING = /^(value|name)$/i;
const LABEL_HEADING = /^label(?:\s*:+\s*|\s+|$)(.*)$/i;
const HEADING_LINE = /^(?=.*\b(?:value|name)\b)(?=.*\blabel\b).*?([\t,;])/im;

const isHeadingRow = (cells) =>
  [VALUE_HEADING, LABEL_HEADING].every((heading) => cells.some((cell) => heading.test(cell)));

// Commas are common inside labels, so they part cells only under a heading row that has them.
const delimiterOf = (text) => HEADING_LINE.exec(text)?.[1] ?? /\t/.exec(text)?.[0];

function rowsOf(text) {
  const delimiter = delimiterOf(text);
  const { data, errors } = delimiter
    ? Papa.parse(text, { delimiter })
    : { data: text.split('\n').map((line) => [line]), errors: [] };
  if (errors.length) throw new AppError('paste_quotes', { line: errors[0].row + 1 });
  const rows = data
    .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  const filled = new Set(
    rows.flatMap(({ cells }) => cells.flatMap((cell, at) => (cell ? at : []))),
  );
  return rows.map(({ line, cells }) => ({ line, cells: cells.filter((_, at) => filled.has(at)) }));
}

/** `{ field }` or `{ language }` for a heading such as value, district or label::Thai (th). */
function columnOf(heading, languages) {
  if (VALUE_HEADING.test(heading)) return { field: 'value' };
  const named = LABEL_HEADING.exec(heading)?.[1];
  if (named === undefined) return heading ? { field: heading } : null;
  const name = /\((.+)\)$/.exec(named)?.[1] ?? (named || languages[0]);
  const language = languages.includes(name) ? name : findLanguage(name)?.code;
  if (!languages.includes(language)) throw new AppError('paste_language', { heading });
  return { language };
}

function valueFor(label, taken) {
  const words = label.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = words.join('_');
  if (/^\w+$/.test(stem) && !taken.has(stem)) return stem;
  let number = taken.size + 1;
  while (taken.has(String(number))) number += 1;
  return String(number);
}

function choiceOf({ line, cells }, columns) {
  const filled = cells.flatMap((text, at) => (text ? { text, ...columns[at] } : []));
  const stray = filled.find(({ field, language }) => !field && !language);
  if (stray) throw new AppError('paste_stray_cell', { line, text: stray.text });
  const by = (name) =>
    Object.fromEntries(filled.filter((cell) => cell[name]).map((cell) => [cell[name], cell.text]));
  return { ...by('field'), label: by('language') };
}

/**
 * The choices in pasted text: a label a line, or cells from a spreadsheet with the value first and
 * then a label for each language. A heading row may name the columns instead, filter columns too.
 */
export function pastedChoices(text, languages, existing = []) {
  const rows = rowsOf(text.replace(/\r\n?/g, '\n'));
  const firstWide = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const hasHeadings = firstWide >= 0 && isHeadingRow(rows[firstWide].cells);
  const labelColumns = languages.map((language) => ({ language }));
  const columns = hasHeadings
    ? rows[firstWide].cells.map((heading) => columnOf(heading, languages))
    : [...(firstWide >= 0 ? [{ field: 'value' }] : []), ...labelColumns];

  const choices = rows.slice(hasHeadings ? firstWide + 1 : 0).map((row) => choiceOf(row, columns));
  const taken = new Set([...existing, ...choices].map(({ value }) => value).filter(Boolean));
  return choices.map((choice) => {
    const value = choice.value ?? valueFor(Object.values(choice.label)[0] ?? '', taken);
    taken.add(value);
    return { value, ...choice };
  });
}
