import { shippedStrings } from '.';
import { AppError } from '../utils/AppError';
import { plainName } from '../utils/spreadsheet/rows';
import { hasSamePlaceholders, placeholdersOf } from './strings';

const COLUMNS = ['key', 'translation'];

/**
 * The rows for a translator: every string, with the translation that it has so far. Those of the
 * enumerator's screens come first, since many teams need no others.
 */
export function translationRows(language, ownStrings) {
  const known = { ...shippedStrings(language), ...ownStrings };
  // Spanish ships for exactly those screens.
  const inField = shippedStrings('es');
  const rows = { enumerator: [], dashboard: [] };
  for (const [key, english] of Object.entries(shippedStrings('en'))) {
    const screens = key in inField ? 'enumerator' : 'dashboard';
    rows[screens].push([key, english, known[key] ?? '', screens]);
  }
  return [['key', 'English', 'translation', 'screens'], ...rows.enumerator, ...rows.dashboard];
}

function findTable(sheets, file) {
  for (const { rows } of sheets) {
    for (const [index, { cells }] of rows.entries()) {
      const positions = COLUMNS.map((column) => cells.map(plainName).indexOf(column));
      if (!positions.includes(-1)) return { positions, rows: rows.slice(index + 1) };
    }
  }
  throw new AppError('not_a_translation', { file });
}

/**
 * Reads a translator's file into `{ strings, total, problems, unknown }`. A problem is
 * `{ row, code, params }`, and `unknown` lists the rows whose key this app does not have.
 */
export function readTranslation({ name, sheets }) {
  const english = new Map(Object.entries(shippedStrings('en')));
  const { positions, rows } = findTable(sheets, name);
  const result = { strings: {}, total: english.size, problems: [], unknown: [] };

  for (const { number: row, cells, broken } of rows) {
    const [key, text] = positions.map((position) => cells[position]);
    const report = (code, params) => result.problems.push({ row, code, params });
    if (broken.includes(positions[1])) report('formula');
    else if (!text) continue;
    else if (!english.has(key)) result.unknown.push(row);
    else if (!hasSamePlaceholders(key, english.get(key), text)) {
      const needed = placeholdersOf(key, english.get(key)).join(' ');
      report(needed ? 'placeholders' : 'noPlaceholders', { needed });
    } else if ((result.strings[key] ??= text) !== text) report('twice', { key });
  }
  return result;
}
