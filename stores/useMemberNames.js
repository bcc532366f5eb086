import { useMemo } from 'react';
import { membersOf } from '../functions/contract/queries/team.js';
import { useMember } from './session';
import { useLiveDocs } from './useLive';

/** The org's members by name, removed ones too, and `nameOf(member_id)`, which is '' until known. */
export function useMemberNames() {
  const { org_id } = useMember();
  const { data, error, retry } = useLiveDocs(useMemo(() => membersOf(org_id), [org_id]));
  return useMemo(() => {
    const members = [...(data ?? [])].sort((a, b) => a.name.localeCompare(b.name));
    const names = new Map(members.map(({ id, name }) => [id, name]));
    return { members, nameOf: (id) => names.get(id) ?? '', error, retry };
  }, [data, error, retry]);
}
