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

function useOrgList(describe, stampField) {
  const { org_id } = useMember();
  const query = useMemo(() => describe?.(org_id), [describe, org_id]);
  return useLongList(query, stampField);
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
  const invitations = useOrgDocs(invitationsOf);
  const allSurveys = useOrgDocs(surveysOf);
  const requests = useOrgDocs(waitingRequestsOf);
  // A listener waits out a lost connection, and a read would fail. So the reads follow one.
  const members = useOrgList(requests.data && membersOf, 'updated_at');
  const devices = useOrgList(members.data && devicesOf, 'reported_at');
  const now = useNow();

  const people = useMemo(
    () => peopleIn([...(members.data ?? []), ...(invitations.data ?? [])]),
    [members.data, invitations.data],
  );
  const surveys = useMemo(() => assignableSurveys(allSurveys.data ?? []), [allSurveys.data]);
  const reports = useMemo(() => devices.data && reportsByUser(devices.data), [devices.data]);

  const awaited = [invitations, allSurveys, requests, members];
  const failed = [...awaited, devices].find(({ error }) => error);
  return (
    failed ?? {
      loading: awaited.some(({ loading }) => loading),
      data: { people, surveys, requests: requests.data, reports, now },
    }
  );
}
