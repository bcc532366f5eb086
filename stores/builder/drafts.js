import { isSame } from '../../functions/contract/canonicalForm.js';
import { memberDocId } from '../../functions/contract/ids.js';
import { draftsOfSurvey } from '../../functions/contract/queries/surveys.js';
import { deviceDraft } from '../../models/formDraft';
import { readDoc, readDocs } from '../../sync/database';
import { draftKeeper } from '../../sync/draftKeeper';
import { serverDraft, unpacked } from '../../sync/serverDraft';
import { getSession } from '../session';
import { getTranslator } from '../settings';
import { readVersion } from '../versions';

export function keeperOf(survey_id) {
  const { org_id, user } = getSession();
  const owner = { org_id, survey_id, owner_id: user.id };
  return draftKeeper(deviceDraft(owner), serverDraft(owner));
}

/** The user's own draft. With none, or none that holds work of theirs, the current version. */
export async function openDraft(keeper, { id, current_version }) {
  const draft = await keeper.open();
  if (draft?.base_version >= current_version) return draft;
  const [current, base] = await Promise.all(
    [current_version, draft?.base_version].map((version) => readVersion(id, version)),
  );
  const isPublished = (version) => isSame(version?.definition, draft.definition);
  if (draft && ![current, base].some(isPublished)) return draft;
  const blank = { languages: [getTranslator().language], children: [] };
  return { definition: current?.definition ?? blank, base_version: current_version };
}

/** The current version as a draft, then colleagues' drafts, each with its owner's `name`. */
export async function startingPoints(survey) {
  const [current, drafts] = await Promise.all([
    readVersion(survey.id, survey.current_version),
    readDocs(draftsOfSurvey(survey)),
  ]);
  const named = async (draft) => ({
    ...unpacked(draft),
    name: (await readDoc('members', memberDocId(draft.org_id, draft.owner_id))).name,
  });
  const others = drafts.filter(({ owner_id }) => owner_id !== getSession().user.id);
  return [
    ...(current
      ? [{ ...current, base_version: current.version, updated_at: current.published_at }]
      : []),
    ...(await Promise.all(others.map(named))),
  ];
}
