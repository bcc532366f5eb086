import { shortList } from '../shortList';

/** What an entry of the audit log says was done, naming at `most` so many people and surveys. */
export function describeEntry({ action, details }, t, most) {
  const { people = [], titles = [], role } = details;
  const names = people.map(({ name }) => name);
  return t(`team.log.actions.${action}`, {
    ...details,
    people: shortList(names, t, most),
    titles: shortList(titles, t, most),
    role: role && t(`roles.${role}`),
    // The server may be newer than this app.
    defaultValue: action,
  });
}
