import { useMemo } from 'react';
import { assignmentsOfSurvey } from '../functions/contract/queries/surveys.js';
import { activeMembersOf, devicesOf } from '../functions/contract/queries/team.js';
import { rolloutOf } from '../utils/rollout';
import { useLiveDocs } from './useLive';
import { whenAll } from './whenAll';

/** Which of the assigned devices have the survey's current version, live. */
export function useRollout(survey) {
  const { org_id, id } = survey;
  const assignments = useLiveDocs(useMemo(() => assignmentsOfSurvey({ org_id, id }), [org_id, id]));
  const members = useLiveDocs(useMemo(() => activeMembersOf(org_id), [org_id]));
  const devices = useLiveDocs(useMemo(() => devicesOf(org_id), [org_id]));
  return whenAll([assignments, members, devices], () =>
    rolloutOf(survey, assignments.data, members.data, devices.data),
  );
}
