import { versionDocId } from '../functions/contract/ids.js';
import { mediaKey } from '../functions/contract/media.js';
import { unpackDefinition } from '../functions/contract/packedDefinition.js';
import { assignmentsOfMember, countsOfOwner } from '../functions/contract/queries/field.js';
import { ENGINE_VERSION } from '../functions/engine/version.js';
import { allToTheEnd } from '../utils/allToTheEnd';

/** Marks the forms that are not among `assignedIds` as withdrawn. Their local records stay. */
export async function withdrawForms({ forms }, assignedIds = []) {
  for (const { survey_id, status } of forms.list()) {
    if (assignedIds.includes(survey_id) || status === 'withdrawn') continue;
    await forms.update(survey_id, { status: 'withdrawn', version: null, region: null });
    await forms.prune(survey_id);
  }
}

/**
 * Gives a pass that brings the member's assigned forms up to date. It stores only what it has
 * read, so a failed read replaces nothing, and one form's failure spares the others.
 */
export function formsPass({ workspace, server, member, onAssigned, onSwitch, onReopened }) {
  const { forms, drafts, ledger, media, orgId, userId } = workspace;

  /** Gives the version's document, having stored the version if this app can open it. */
  async function download(surveyId, version) {
    const published = await server.readDoc('formVersions', versionDocId(surveyId, version));
    if (published.format > ENGINE_VERSION) return published;
    for (const image of published.media)
      await server.media.download(mediaKey(surveyId, image.id), image, media);
    const definition = unpackDefinition(published.definition.toUint8Array());
    await forms.saveVersion(surveyId, version, { definition, media: published.media });
    return published;
  }

  async function switchToLatest({ survey_id, version: held, latest_version: version, too_new }) {
    if (too_new?.version === version && too_new.format > ENGINE_VERSION) return;
    if (held === version && (await forms.hasVersion(survey_id, version))) return;
    const { format, languages } = await download(survey_id, version);
    if (format > ENGINE_VERSION) {
      await forms.update(survey_id, { too_new: { version, format } });
      return;
    }
    await forms.update(survey_id, { version, languages, too_new: null });
    if (held !== version) onSwitch(forms.get(survey_id), held);
  }

  async function restoreDraftVersions(surveyId) {
    const own = drafts.list().filter(({ survey_id }) => survey_id === surveyId);
    for (const version of new Set(own.map((draft) => draft.version))) {
      if (!(await forms.hasVersion(surveyId, version))) await download(surveyId, version);
    }
  }

  async function updateForm({ survey_id, target = null }) {
    const survey = await server.readDoc('surveys', survey_id);
    const { title, status, is_monitoring, current_version, region = null } = survey;
    if (current_version === 0) return;
    const wasClosed = forms.get(survey_id)?.status === 'closed';
    await forms.update(survey_id, {
      ...{ title, status, is_monitoring, target, region },
      latest_version: current_version,
    });
    if (wasClosed && status === 'published') await onReopened(survey_id);
    await switchToLatest(forms.get(survey_id));
    await restoreDraftVersions(survey_id);
  }

  // The ledger counts this device's records, sent or not, so only the others' are added to it.
  async function updateCounts() {
    const counts = await server.readDocs(countsOfOwner(orgId, userId));
    for (const { survey_id, total, ledgers } of counts) {
      const collected_elsewhere = total - (ledgers[ledger.id()] ?? 0);
      if (forms.get(survey_id)) await forms.update(survey_id, { collected_elsewhere });
    }
  }

  return async function pass() {
    const assignments = await server.readDocs(assignmentsOfMember(orgId, member.id));
    const surveyIds = assignments.map(({ survey_id }) => survey_id);
    onAssigned(surveyIds);
    await withdrawForms(workspace, surveyIds);
    await allToTheEnd(assignments.map(updateForm));
    if (assignments.length) await updateCounts();
  };
}
