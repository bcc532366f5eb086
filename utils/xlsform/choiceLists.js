import { plainName } from '../spreadsheet/rows.js';
import { checkCells, MEDIA_COLUMNS, UNTAGGED } from './table.js';

// A choice's own fields, which a column of the same name must not overwrite.
const OWN_FIELDS = ['value', 'image_key'];
const fieldFor = (column) => (OWN_FIELDS.includes(column) ? `${column}_column` : column);

// Texts, references and function names are matched so as to be left alone.
const FILTER_PARTS =
  /'[^']*'|"[^"]*"|\$\{[^}]*\}|[\p{L}_][\p{L}\p{M}\d_.:-]*\s*\(|([\p{L}_][\p{L}\p{M}\d_.-]*)/gu;

/** Rewrites the columns that a choice filter names as the fields that they became. */
export const filterOnFields = (filter, valueColumn) =>
  filter.replace(FILTER_PARTS, (whole, name) => {
    if (!name) return whole;
    return plainName(name) === valueColumn ? 'value' : fieldFor(plainName(name));
  });

function groupByList(table, findings) {
  const groups = new Map();
  for (const row of table?.rows ?? []) {
    const list = row.cells.get('list_name');
    if (list === undefined) findings.warn(row, 'choice_without_list', { row: row.number });
    else if (groups.has(list)) groups.get(list).push(row);
    else groups.set(list, [row]);
  }
  return groups;
}

const hasColumn = (table, wanted) => table.columns.some(({ name }) => name === wanted);
const valueColumnOf = (table) => (hasColumn(table, 'name') ? 'name' : 'value');

/** Builds the lists that questions ask for, from the choices sheets and the CSV files. */
export function createChoiceLists({ choices, external, files }, textOf, findings) {
  const sheets = [choices, external].map((table) => ({
    table,
    groups: groupByList(table, findings),
  }));
  const built = new Map();

  function readChoice(row, valueColumn, labelColumn) {
    checkCells(row, findings);
    const value = row.cells.get(valueColumn);
    if (typeof value !== 'string') return findings.error(row, 'choice_without_name');
    const label = row.cells.get(labelColumn) ?? value;
    const choice = {
      value,
      label: textOf(typeof label === 'string' ? new Map([[UNTAGGED, label]]) : label),
    };
    for (const [column, text] of row.cells) {
      if (MEDIA_COLUMNS.includes(column))
        findings.warn(row, 'choice_media', { list: row.cells.get('list_name') ?? row.sheet });
      else if (typeof text === 'string' && column !== 'list_name' && column !== valueColumn)
        choice[fieldFor(column)] = text;
    }
    return choice;
  }

  function build(name, candidates, valueColumn, labelColumn = 'label') {
    if (!built.has(name)) {
      const read = candidates.map((row) => readChoice(row, valueColumn, labelColumn));
      built.set(name, {
        name,
        valueColumn,
        choices: read.filter(Boolean),
        rows: candidates.filter((_, index) => read[index]),
      });
    }
    return built.get(name);
  }

  function fromSheets(row, name, source) {
    const found = (source === 'external' ? [sheets[1], sheets[0]] : sheets).find(({ groups }) =>
      groups.has(name),
    );
    if (!found)
      return findings.error(row, name.startsWith('${') ? 'list_from_answers' : 'missing_list', {
        list: name,
      });
    const isShadowed = found === sheets[1] && sheets[0].groups.has(name);
    return build(
      isShadowed ? `${name}_external` : name,
      found.groups.get(name),
      valueColumnOf(found.table),
    );
  }

  function fromFile(row, file, parameters) {
    const table = files.get(file.toLowerCase());
    if (!table)
      return findings.error(row, /\.csv$/i.test(file) ? 'missing_file' : 'list_not_csv', { file });
    const chosen = ['value', 'label'].map(
      (name) => parameters.has(name) && plainName(parameters.get(name)),
    );
    const columns = [chosen[0] || 'name', chosen[1] || 'label'];
    const column = columns.find((name) => !hasColumn(table, name));
    if (column) return findings.error(row, 'missing_file_column', { file, column });
    return build([file, ...chosen.filter(Boolean)].join('_'), table.rows, ...columns);
  }

  return {
    built,

    /** `{ name, choices, rows, valueColumn }`, or nothing once the reason has been reported. */
    find: (row, name, source, parameters) =>
      source === 'file' ? fromFile(row, name, parameters) : fromSheets(row, name, source),

    /** A copy of the list that ends in one more choice. Other questions keep the original. */
    extend(list, choice, row) {
      if (list.choices.some(({ value }) => value === choice.value)) return list;
      const name = `${list.name}_or_${choice.value}`;
      built.set(name, {
        ...list,
        name,
        choices: [...list.choices, choice],
        rows: [...list.rows, row],
      });
      return built.get(name);
    },

    warnOfUnused() {
      for (const [list, [row]] of sheets.flatMap(({ groups }) => [...groups])) {
        if (!built.has(list) && !built.has(`${list}_external`))
          findings.warn(row, 'unused_list', { list });
      }
    },
  };
}
