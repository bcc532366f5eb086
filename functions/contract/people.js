import { COLLECTORS } from './roles.js';

// A person is a member or an invitation. Both have an `id`, `email`, `name`, `role` and `status`.

const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const ADDRESS = new RegExp(`^${ATOM}(\\.${ATOM})*@([a-z\\d-]+\\.)+[a-z\\d-]{2,}$`, 'i');
const ADDRESS_LENGTH = 254;

/** Whether mail can be sent to it. */
export const isAddress = (text) => text.length <= ADDRESS_LENGTH && ADDRESS.test(text);

export const nameOf = ({ name, email }) => name ?? email;

export const canBeAssigned = ({ role, status }) =>
  status !== 'removed' && COLLECTORS.includes(role);

export const isEnumerator = ({ role, status }) => status !== 'removed' && role === 'enumerator';

/** For an invitation or a join code. */
export const hasExpired = ({ expires_at }, now) => expires_at.toMillis() <= now;

/** Those whose address cannot be invited: members, removed ones too, and open invitations. */
export const obstaclesByEmail = (people, now) =>
  new Map(
    people
      .filter((person) => person.status !== 'invited' || !hasExpired(person, now))
      .map((person) => [person.email, person]),
  );

/**
 * `assigned` is `{ [survey_id]: target | null }`. It repeats the assignment documents, so that the
 * Team screen reads one document a person, and is stored as JSON text, which loads much faster.
 */
export const unpackPerson = (stored) => ({
  ...stored,
  assigned: JSON.parse(stored.assigned ?? '{}'),
});

export const packPerson = (person) => ({ ...person, assigned: JSON.stringify(person.assigned) });

/** `assigned` after a change, or the same object if nothing changes. No `target` keeps the old. */
export function reassign(assigned, { survey_ids, active, target }) {
  const wanted = (id) => (target === undefined ? (assigned[id] ?? null) : target);
  const changing = survey_ids.filter((id) =>
    active ? assigned[id] !== wanted(id) : id in assigned,
  );
  if (!changing.length) return assigned;
  const next = { ...assigned };
  for (const id of changing) {
    if (active) next[id] = wanted(id);
    else delete next[id];
  }
  return next;
}
