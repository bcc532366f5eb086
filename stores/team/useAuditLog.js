import { useState } from 'react';
import { auditLogOf } from '../../functions/contract/queries/team.js';
import { readDocs } from '../../sync/database';
import { useMember } from '../session';
import { useAction } from '../useAction';
import { useOrgDocs } from './useTeam';

const PAGE = 100;

/** The log, newest first. It is live until `older.run()` reads further back, and then holds still. */
export function useAuditLog() {
  const { org_id } = useMember();
  const latest = useOrgDocs(auditLogOf, PAGE);
  const [read, setRead] = useState(null);
  const entries = read?.entries ?? latest.data;

  const older = useAction(async () => {
    if (read?.isWhole || entries.length < PAGE) return;
    const page = await readDocs(auditLogOf(org_id, PAGE, entries.at(-1)));
    setRead({ entries: [...entries, ...page], isWhole: page.length < PAGE });
  });

  return { ...latest, data: entries, older };
}
