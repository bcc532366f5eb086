import { membershipsOf } from '../functions/contract/queries/account.js';
import { readDoc, readDocs, watchDocs } from './database';

// A removed member can no longer read the org, so they keep the name that they knew.
const describe = (members, known) =>
  Promise.all(
    members.map(async ({ id, org_id, name, role, status }) => ({
      id,
      org_id,
      name,
      role,
      status,
      org_name:
        status === 'active'
          ? (await readDoc('orgs', org_id)).name
          : (known.find((membership) => membership.org_id === org_id)?.org_name ?? null),
    })),
  );

export const fetchMemberships = async (userId, known) =>
  describe(await readDocs(membershipsOf(userId)), known);

export function watchMemberships(userId, getKnown, onData, onError) {
  let latest;
  return watchDocs(
    membershipsOf(userId),
    (members) => {
      latest = members;
      describe(members, getKnown())
        .then((memberships) => members === latest && onData(memberships))
        .catch(onError);
    },
    onError,
  );
}
