import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo, useRef, useState } from 'react';
import { isEnumerator, reassign } from '../../functions/contract/people.js';
import { callOrg } from '../callOrg';
import { reportError } from '../feedback';
import { callInGroups } from './actions';

async function send({ memberIds, survey_ids, active, target }) {
  if (!memberIds) return callOrg('team.assignToAll', { survey_id: survey_ids[0], active, target });
  const input = { survey_ids, active, target };
  return (await callInGroups('assign', 'member_ids', [...memberIds], input))[0];
}

// The server's answer may come before the changed documents do.
const isAheadOf = (stamp, { began_at = Infinity }) => (stamp?.toMillis() ?? 0) < began_at;

function personAfter(person, change) {
  const isMeant = change.memberIds?.has(person.id) ?? (change.active && isEnumerator(person));
  if (!isMeant || !isAheadOf(person.updated_at, change)) return person;
  return { ...person, assigned: reassign(person.assigned, change) };
}

function surveyAfter(survey, change) {
  const { memberIds, survey_ids, active, target = survey.assign_all_target } = change;
  if (memberIds || survey_ids[0] !== survey.id || !isAheadOf(survey.assign_all_at, change))
    return survey;
  return { ...survey, assign_all: active, assign_all_target: active ? target : null };
}

/**
 * The team with the admin's clicks already showing. `apply({ memberIds, survey_ids, active,
 * target })` sends them in order, and a failed one is taken back. Without the set `memberIds` a
 * change is for all enumerators, future ones included.
 */
export function useGridChanges(team) {
  const [changes, setChanges] = useState([]);
  const lastCall = useRef(Promise.resolve());

  const apply = useCallback((change) => {
    const confirm = ({ began_at }) =>
      setChanges((all) =>
        all
          .filter((other) => !(other.began_at < began_at - millisecondsInMinute))
          .map((other) => (other === change ? { ...change, began_at } : other)),
      );
    function takeBack(error) {
      setChanges((all) => all.filter((other) => other !== change));
      reportError(error);
    }
    setChanges((all) => [...all, change]);
    lastCall.current = lastCall.current.then(() => send(change).then(confirm).catch(takeBack));
  }, []);

  return {
    people: useMemo(
      () => team.people.map((person) => changes.reduce(personAfter, person)),
      [team.people, changes],
    ),
    surveys: team.surveys.map((survey) => changes.reduce(surveyAfter, survey)),
    apply,
    isSaving: changes.some(({ began_at }) => !began_at),
  };
}
