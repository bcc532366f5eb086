import { assignmentsOfMember } from '../functions/contract/queries/field.js';

const ASSIGNMENTS = 'assignments';

/** Listens to the member's assignments and assigned surveys, and calls `onChange` at any news. */
export function surveyWatcher({ server, member, onChange, onError }) {
  const stops = new Map();

  function listen(target) {
    const onFailure = (error) => {
      // The next sync listens again, if the user may still read it.
      stops.delete(target);
      if (!['denied', 'signed_out', 'offline'].includes(error.code)) onError(error);
    };
    return target === ASSIGNMENTS
      ? server.watchDocs(assignmentsOfMember(member.org_id, member.id), onChange, onFailure)
      : server.watchDoc('surveys', target, onChange, onFailure);
  }

  function listenOnlyTo(targets) {
    for (const [target, stop] of stops) {
      if (targets.includes(target)) continue;
      stop();
      stops.delete(target);
    }
    for (const target of targets) if (!stops.has(target)) stops.set(target, listen(target));
  }

  return {
    follow: (surveyIds) => listenOnlyTo([ASSIGNMENTS, ...surveyIds]),
    stop: () => listenOnlyTo([]),
  };
}
