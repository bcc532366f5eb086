import { useCallback } from 'react';
import { surveysOf } from '../../functions/contract/queries/surveys.js';
import { activeMembersOf, submissionsOfOrg } from '../../functions/contract/queries/team.js';
import { countDocs } from '../../sync/database';
import { chooseOrg, required } from '../account';
import { callOrg } from '../callOrg';
import { refreshMemberships, useMember } from '../session';
import { useLoad } from '../useLoad';

const rename = (action) => async (name) => {
  await callOrg(action, { name: required(name, 'missing_name') });
  await refreshMemberships();
};

export const renameOrg = rename('team.renameOrg');
export const renameSelf = rename('team.renameSelf');

export async function leaveOrg() {
  await callOrg('team.leave');
  await chooseOrg(null);
}

export function useOrgCounts() {
  const { org_id } = useMember();
  return useLoad(
    useCallback(async () => {
      const [members, surveys, responses] = await Promise.all(
        [activeMembersOf, surveysOf, submissionsOfOrg].map((query) => countDocs(query(org_id))),
      );
      return { members, surveys, responses };
    }, [org_id]),
  );
}
