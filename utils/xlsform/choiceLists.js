import { fileListName } from '../../functions/engine/index.js';
import { plainName } from '../spreadsheet/rows.js';
import { columnsNamedBy, searchedRows } from './search.js';
import { checkCells, MEDIA_COLUMNS, UNTAGGED } from './table.js';

// A choice's own fields, which a column of the same name must not overwrite.
const OWN_FIELDS = ['value', 'image_key'];
const fieldFor = (column) => (OWN_FIELDS.includes(column) ? `${column}_column` : column);

// Texts, references, lookups and function names are matched so as to be left alone.
const FILTER_PARTS =
  /'[^']*'|"[^"]*"|\$\{[^}]*\}|\/root\/item(?:\s*\[(?:[^[\]]|\[[^\]]*\])*\])*(?:\/[\w.-]+)?|[\p{L}_][\p{L}\p{M}\d_.:-]*\s*\(|([\p{L}_][\p{L}\p{M}\d_.-]*)/gu;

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

const fills = (table, wanted) => table.columns.some(({ name }) => name === wanted);
const hasColumn = (table, wanted) => fills(table, wanted) || table.titles.includes(wanted);
const valueColumnOf = (table) => (fills(table, 'name') ? 'name' : 'value');

/** Builds the lists that questions ask for, from the choices sheets and the CSV files. */
export function createChoiceLists({ choices, external, files }, textOf, findings) {
  const sheets = [choices, external].map((table) => ({
    table,
    groups: groupByList(table, findings),
  }));
  const built = new Map();
  const missingFiles = new Set();

  /** A file is asked for once, at the first row that needs it. */
  function reportMissing(row, file) {
    const stem = file.toLowerCase().replace(/\.\w+$/, '');
    if (!missingFiles.has(stem))
      findings.error(row, /\.csv$/i.test(file) ? 'missing_file' : 'list_not_csv', { file });
    missingFiles.add(stem);
  }

  function readChoice(row, { valueColumn, labelColumn = 'label', isOffered = true }) {
    checkCells(row, findings);
    const value = valueColumn && row.cells.get(valueColumn);
    if (valueColumn && typeof value !== 'string') return findings.error(row, 'choice_without_name');
    // Rows that are only looked up need no name, so they go by their numbers.
    const choice = valueColumn ? { value } : { value: String(row.number), name: '' };
    const label = row.cells.get(labelColumn) ?? (isOffered && value);
    const list = row.cells.get('list_name') ?? row.sheet;
    if (isOffered && !row.cells.has(labelColumn))
      findings.warn(row, 'choice_without_label', { list });
    if (label)
      choice.label = textOf(typeof label === 'string' ? new Map([[UNTAGGED, label]]) : label);
    for (const [column, text] of row.cells) {
      if (MEDIA_COLUMNS.includes(column)) findings.warn(row, 'choice_media', { list });
      else if (typeof text === 'string' && column !== 'list_name' && column !== valueColumn)
        choice[fieldFor(column)] = text;
    }
    return choice;
  }

  function build(name, candidates, layout) {
    if (!built.has(name)) {
      const read = candidates.map((row) => readChoice(row, layout));
      built.set(name, {
        name,
        valueColumn: layout.valueColumn,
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
    return build(isShadowed ? `${name}_external` : name, found.groups.get(name), {
      valueColumn: valueColumnOf(found.table),
    });
  }

  function tableWith(columns, row, file) {
    const table = files.get(file.toLowerCase());
    if (!table) return reportMissing(row, file);
    const column = columns.find((name) => !hasColumn(table, name));
    return column === undefined
      ? table
      : findings.error(row, 'missing_file_column', { file, column });
  }

  function fromFile(row, file, parameters) {
    const chosen = ['value', 'label'].map(
      (name) => parameters.has(name) && plainName(parameters.get(name)),
    );
    const [valueColumn, labelColumn] = [chosen[0] || 'name', chosen[1] || 'label'];
    const table = tableWith([valueColumn, labelColumn], row, file);
    const name = [file.toLowerCase(), ...chosen.filter(Boolean)].join('_');
    return table && build(name, table.rows, { valueColumn, labelColumn });
  }

  return {
    built,

    /** `{ name, choices, rows, valueColumn }`, or nothing once the reason has been reported. */
    find: (row, name, source, parameters) =>
      source === 'file' ? fromFile(row, name, parameters) : fromSheets(row, name, source),

    /** The list that pulldata() or instance() names. Only the second can mean a sheet's list. */
    findLookedUp(row, name, isInstance) {
      const file = fileListName(name);
      const table = files.get(file);
      if (table) {
        const isNamed = table.rows.every(({ cells }) => cells.has('name'));
        return build(file, table.rows, {
          valueColumn: isNamed ? 'name' : undefined,
          isOffered: false,
        });
      }
      return isInstance && sheets.some(({ groups }) => groups.has(name))
        ? fromSheets(row, name)
        : reportMissing(row, file);
    },

    /** The list that a search() makes of a file, as the named list's rows describe it. */
    findSearched(row, name, search) {
      const listRows = fromSheets(row, name)?.rows;
      const file = fileListName(search.file);
      const table =
        listRows && tableWith([...columnsNamedBy(listRows), ...search.columns], row, file);
      return (
        table &&
        build([name, file, ...search.columns].join('_'), searchedRows(listRows, table, search), {
          valueColumn: 'name',
        })
      );
    },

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
      for (const { groups } of sheets) {
        const unused = [...groups.keys()].filter(
          (list) => !built.has(list) && !built.has(`${list}_external`),
        );
        if (unused.length)
          findings.warn(groups.get(unused[0])[0], 'unused_lists', { lists: unused.join(', ') });
      }
    },
  };
}
