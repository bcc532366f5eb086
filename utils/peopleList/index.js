import { isAddress } from '../../functions/contract/people.js';
import { COLLECTORS } from '../../functions/contract/roles.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../AppError.js';
import { cellReaders, hasAtSign, isHeader, readMailbox } from './cells.js';
import { entriesIn } from './entries.js';

export { pastedRows } from './pasted.js';

/** The rows of the one sheet that lists people. */
export function rowsOfPeople(sheets) {
  const addressed = sheets.filter(({ rows }) => rows.some(({ cells }) => cells.some(hasAtSign)));
  const headed = addressed.filter(({ rows }) => rows.some(isHeader));
  const lists = headed.length ? headed : addressed;
  if (lists.length === 1) return lists[0].rows;
  const names = lists.map(({ name }) => name).join(', ');
  throw new AppError(lists.length ? 'several_people_sheets' : 'no_addresses', { names });
}

function personOf({ row, ...cells }, { roleIn, surveysIn }, defaults) {
  const fault = (problem, value) => ({ row, problem, value });
  const mailbox = readMailbox(cells.email);
  if (!isAddress(mailbox.email))
    return fault(cells.email ? 'bad_address' : 'no_address', cells.email);
  const name = (cells.name || mailbox.name).replace(/\s+/g, ' ').normalize() || null;
  if (name?.length > LIMITS.nameLength) return fault('long_name', LIMITS.nameLength);
  const role = cells.role ? roleIn(cells.role) : defaults.role;
  if (!role) return fault('unknown_role', cells.role);

  const named = surveysIn(cells.surveys ?? '');
  const unsure = named.find(({ ids }) => ids.length !== 1);
  if (unsure) return fault(unsure.ids.length ? 'ambiguous_survey' : 'unknown_survey', unsure.title);
  const collects = COLLECTORS.includes(role);
  if (named.length && !collects) return fault('viewer_with_surveys');
  const ids = named.length || !collects ? named.flatMap(({ ids }) => ids) : defaults.survey_ids;
  return { row, email: mailbox.email, name, role, survey_ids: [...new Set(ids)] };
}

/**
 * Reads spreadsheet rows as `people`, each `{ row, email, name, role, survey_ids }`, and `faults`,
 * each `{ row, problem, value }`. A row with no role or surveys of its own takes the `defaults`.
 */
export function readPeople(rows, { surveys, roleName, defaults }) {
  const readers = cellReaders({ surveys, roleName });
  const { entries, ignoredColumns } = entriesIn(rows, readers);
  if (entries.length > LIMITS.invitationRows)
    throw new AppError('too_many_people', { rows: entries.length, limit: LIMITS.invitationRows });

  const byEmail = new Map();
  const faults = [];
  for (const entry of entries) {
    const person = entry.problem ? entry : personOf(entry, readers, defaults);
    const first = byEmail.get(person.email);
    if (person.problem) faults.push(person);
    else if (first) faults.push({ row: person.row, problem: 'repeated', value: first.row });
    else byEmail.set(person.email, person);
  }
  return { people: [...byEmail.values()], faults, ignoredColumns };
}
