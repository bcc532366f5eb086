import { useCallback, useMemo } from 'react';
import { diffForms } from '../functions/contract/formDiff.js';
import { versionDocId } from '../functions/contract/ids.js';
import { countsOfSurvey } from '../functions/contract/queries/surveys.js';
import { readDoc } from '../sync/database';
import { unpacked } from '../sync/serverDraft';
import { callOrg } from './callOrg';
import { useLiveDocs } from './useLive';
import { useLoad } from './useLoad';
import { whenAll } from './whenAll';

/** A published version with its definition, or null for version 0. */
export const readVersion = async (surveyId, version) =>
  version ? unpacked(await readDoc('formVersions', versionDocId(surveyId, version))) : null;

export const useVersion = (surveyId, version) =>
  useLoad(useCallback(() => readVersion(surveyId, version), [surveyId, version]));

/** `{ before, after, changes }`. With no `before`, everything counts as added. */
export function compare(before, after) {
  const start = before ?? { languages: after.languages, children: [] };
  return { before: start, after, changes: diffForms(start, after) };
}

export const useComparison = (surveyId, from, to) =>
  useLoad(
    useCallback(async () => {
      const [before, after] = await Promise.all([from, to].map((at) => readVersion(surveyId, at)));
      return { ...compare(before?.definition, after.definition), author: after.published_by_name };
    }, [surveyId, from, to]),
  );

/** The survey's versions, newest first, each with its live count of `responses`. */
export function useHistory({ org_id, id, current_version }) {
  const counts = useLiveDocs(useMemo(() => countsOfSurvey({ org_id, id }), [org_id, id]));
  const versions = useLoad(
    useCallback(
      async () => (current_version ? callOrg('surveys.history', { survey_id: id }) : []),
      [id, current_version],
    ),
  );
  return whenAll([versions, counts], () =>
    versions.data.map((entry) => ({
      ...entry,
      responses: counts.data.reduce((sum, count) => sum + (count.versions[entry.version] ?? 0), 0),
    })),
  );
}
