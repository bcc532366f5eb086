import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';
import { surveysOf } from '../../functions/contract/queries/surveys.js';
import {
  devicesOf,
  invitationsOf,
  membersOf,
  waitingRequestsOf,
} from '../../functions/contract/queries/team.js';
import { assignableSurveys, peopleIn, reportsByUser } from '../../models/roster';
import { useMember } from '../session';
import { useLiveDocs, useLongList } from '../useLive';

/** The live documents of `describe(orgId, argument)` in the chosen org. */
export function useOrgDocs(describe, argument) {
  const { org_id } = useMember();
  return useLiveDocs(useMemo(() => describe(org_id, argument), [describe, org_id, argument]));
}

function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/**
 * What the tabs of Team share, live: `{ people, surveys, requests, reports, now }`. The list does
 * not wait for the devices, so `reports` is undefined at first.
 */
export function useTeam() {
  const { org_id } = useMember();
  const members = useLongList(
    useMemo(() => membersOf(org_id), [org_id]),
    'updated_at',
  );
  const invitations = useOrgDocs(invitationsOf);
  const allSurveys = useOrgDocs(surveysOf);
  const requests = useOrgDocs(waitingRequestsOf);
  const awaited = [members, invitations, allSurveys, requests];
  const loading = awaited.some((state) => state.loading);
  // All listeners share one stream, so asking for the devices at once would hold the list back.
  const devices = useLongList(
    useMemo(() => !loading && devicesOf(org_id), [loading, org_id]),
    'reported_at',
  );
  const now = useNow();

  const people = useMemo(
    () => peopleIn([...(members.data ?? []), ...(invitations.data ?? [])]),
    [members.data, invitations.data],
  );
  const surveys = useMemo(() => assignableSurveys(allSurveys.data ?? []), [allSurveys.data]);
  const reports = useMemo(() => devices.data && reportsByUser(devices.data), [devices.data]);

  const failed = [...awaited, devices].find(({ error }) => error);
  return (
    failed ?? {
      loading,
      data: { people, surveys, requests: requests.data, reports, now },
    }
  );
}
