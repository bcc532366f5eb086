import { isAddress } from '../../functions/contract/people.js';
import { fieldOf, hasAtSign, isHeader, readMailbox } from './cells.js';

// An entry is a person's cells by field, as `{ row, email, name, role, surveys }`, or else
// `{ row, problem, value }`.

function aboveHeader({ number: row, cells }) {
  const value = cells.find((cell) => isAddress(readMailbox(cell).email));
  return value ? [{ row, problem: 'above_header', value }] : [];
}

function belowHeader({ number: row, cells, broken }, fields) {
  if (broken.some((column) => fields[column])) return { row, problem: 'broken_formula' };
  const stray = cells.slice(fields.length).find(Boolean);
  if (stray) return { row, problem: 'unclear_cell', value: stray };
  const under = (field) => cells.filter((cell, column) => cell && fields[column] === field);
  return {
    row,
    email: under('email').join(' '),
    name: [...under('name'), ...under('surname')].join(' '),
    role: under('role').join(' '),
    surveys: under('surveys').join('\n'),
  };
}

/** With no header, each cell is known by what it holds, and a row may be a run of addresses. */
function withoutHeader({ number: row, cells, broken }, { roleIn, surveysIn }) {
  if (broken.length) return [{ row, problem: 'broken_formula' }];
  const addresses = cells.filter(hasAtSign).flatMap((cell) => {
    const words = cell.split(/[\s,;]+/).filter(Boolean);
    return words.every(isAddress) ? words : [cell];
  });
  const others = cells.filter((cell) => cell && !hasAtSign(cell));
  if (!addresses.length) return [{ row, email: others.join(', ') }];
  if (!others.length) return addresses.map((email) => ({ row, email }));

  const role = others.find(roleIn);
  const titles = others.filter((cell) => surveysIn(cell).some(({ ids }) => ids.length));
  const [name, stray] = others.filter((cell) => cell !== role && !titles.includes(cell));
  const unclear = stray ?? addresses[1];
  if (unclear) return [{ row, problem: 'unclear_cell', value: unclear }];
  return [{ row, email: addresses[0], name, role, surveys: titles.join('\n') }];
}

export function entriesIn(rows, readers) {
  const headerAt = rows.findIndex(isHeader);
  if (headerAt < 0)
    return { entries: rows.flatMap((row) => withoutHeader(row, readers)), ignoredColumns: [] };

  const headings = rows[headerAt].cells;
  const fields = headings.slice(0, headings.findLastIndex(Boolean) + 1).map(fieldOf);
  const below = rows.slice(headerAt).filter((row) => !isHeader(row));
  return {
    entries: [
      ...rows.slice(0, headerAt).flatMap(aboveHeader),
      ...below.map((row) => belowHeader(row, fields)),
    ],
    ignoredColumns: headings.filter((heading, column) => heading && !fields[column]),
  };
}
