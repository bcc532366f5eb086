import { millisecondsInDay } from 'date-fns/constants';
import { canBeAssigned, hasExpired, nameOf, unpackPerson } from '../functions/contract/people.js';
import { ROLES } from '../functions/contract/roles.js';

export const STATES = ['active', 'invited', 'unmailed', 'expired', 'removed'];
export const SILENT_DAYS = 2;

const { compare } = new Intl.Collator(undefined, { numeric: true });

// An unchanged document stays the same person, so that its row is not drawn again.
const peopleByDoc = new WeakMap();
function personIn(doc) {
  if (!peopleByDoc.has(doc)) peopleByDoc.set(doc, unpackPerson(doc));
  return peopleByDoc.get(doc);
}

/** Member and invitation documents as people, in order of name. */
export const peopleIn = (docs) => docs.map(personIn).sort((a, b) => compare(nameOf(a), nameOf(b)));

export const assignableSurveys = (surveys) =>
  surveys.filter(({ archived }) => !archived).sort((a, b) => compare(a.title, b.title));

/** One of STATES. */
export function stateOf(person, now) {
  if (person.status !== 'invited') return person.status;
  if (hasExpired(person, now)) return 'expired';
  return person.mail === 'sent' ? 'invited' : 'unmailed';
}

export const surveysAssignedTo = (person, surveys) =>
  canBeAssigned(person) ? surveys.filter(({ id }) => id in person.assigned) : [];

/** By user: their `devices`, latest first, their `last_sync`, and `unsent` over all of them. */
export function reportsByUser(devices) {
  const reports = new Map();
  const dated = devices.filter(({ reported_at }) => reported_at);
  for (const device of dated.sort((a, b) => b.reported_at.toMillis() - a.reported_at.toMillis())) {
    const { owner_id, reported_at, unsent = 0 } = device;
    if (!reports.has(owner_id))
      reports.set(owner_id, { devices: [], last_sync: reported_at.toMillis(), unsent: 0 });
    reports.get(owner_id).devices.push(device);
    reports.get(owner_id).unsent += unsent;
  }
  return reports;
}

export function filterPeople(people, { search = '', role, state, surveyId }, now) {
  const words = search.trim().toLowerCase();
  return people.filter(
    (person) =>
      (!role || person.role === role) &&
      (!state || stateOf(person, now) === state) &&
      (!surveyId || (canBeAssigned(person) && surveyId in person.assigned)) &&
      (person.email.includes(words) || nameOf(person).toLowerCase().includes(words)),
  );
}

/** `people` come in order of name, which settles ties. */
export function sortPeople(people, { key, descending }, { surveys, reports, now }) {
  const rankOf = {
    name: (_, index) => index,
    role: ({ role }) => ROLES.indexOf(role),
    state: (person) => STATES.indexOf(stateOf(person, now)),
    surveys: (person) => surveysAssignedTo(person, surveys).length,
    last_sync: ({ user_id }) => reports?.get(user_id)?.last_sync ?? 0,
    unsent: ({ user_id }) => reports?.get(user_id)?.unsent ?? -1,
  }[key];
  return people
    .map((person, index) => ({ person, rank: rankOf(person, index) }))
    .sort((a, b) => (descending ? b.rank - a.rank : a.rank - b.rank))
    .map(({ person }) => person);
}

/** Those who should be heard from, longest silent first. With no report, silence runs from joining. */
export function fieldStatusOf(people, { surveys, reports, now }) {
  return people
    .filter(({ status }) => status === 'active')
    .map((member) => {
      const report = reports.get(member.user_id);
      const silence = now - (report?.last_sync ?? member.joined_at.toMillis());
      return { member, report, silence, silentDays: Math.floor(silence / millisecondsInDay) };
    })
    .filter(
      ({ member, report }) =>
        member.role === 'enumerator' || report?.unsent || surveysAssignedTo(member, surveys).length,
    )
    .sort((a, b) => b.silence - a.silence);
}

/** For a CSV file, with the headings that a list of people to invite takes. */
export const rosterRows = (people, { surveys, reports }) => [
  ['name', 'email', 'role', 'status', 'surveys', 'last_sync', 'unsent'],
  ...people.map((person) => {
    const { name, email, role, status, user_id } = person;
    const titles = surveysAssignedTo(person, surveys).map(({ title }) => title);
    const report = reports.get(user_id);
    const sync = report ? [new Date(report.last_sync).toISOString(), report.unsent] : [null, null];
    return [name, email, role, status, titles.join(' | '), ...sync];
  }),
];
