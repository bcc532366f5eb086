import { z } from 'zod';
import { hasBaseline, shapesOf } from '../contract/dataShapes.js';
import { versionDocId } from '../contract/ids.js';
import { Refusal } from '../contract/refusals/index.js';
import { AUTHORS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, serverTime } from '../core/database.js';
import { id } from '../core/inputs.js';
import { ENGINE_VERSION, listQuestions } from '../engine/index.js';
import { checkedForm } from './checkedForm.js';
import { requireChoiceImages } from './choiceImages.js';
import { compareKeys } from './publishedKeys.js';

const versionRef = (surveyId, version) => docRef('formVersions', versionDocId(surveyId, version));

/** The current version if it is this very form, or the one that an earlier try of this call made. */
async function alreadyPublished(transaction, survey, base_version, hash) {
  const refs = [survey.current_version, base_version + 1].map((at) => versionRef(survey.id, at));
  const versions = await transaction.getAll(...refs, { fieldMask: ['version', 'hash'] });
  return versions.find((stored) => stored.get('hash') === hash)?.get('version');
}

/**
 * Gives `{ version, created }`. `base_version` is the newest version that the author has seen, and
 * `confirmed` says that they accept a change in the meaning of collected data.
 */
export const publish = {
  roles: AUTHORS,
  input: {
    survey_id: id,
    definition: z.base64(),
    base_version: z.int().min(0),
    confirmed: z.boolean().default(false),
  },
  async run({ org_id, survey_id, base_version, confirmed, ...input }, { member }) {
    const packed = Buffer.from(input.definition, 'base64');
    const { definition, hash } = checkedForm(packed);
    const media = await requireChoiceImages(definition, { org_id, survey_id });
    const shapes = shapesOf(definition);

    return db.runTransaction(async (transaction) => {
      const survey = await requireSurvey(org_id, survey_id, transaction);
      const existing = await alreadyPublished(transaction, survey, base_version, hash);
      if (existing) return { version: existing, created: false };
      if (base_version !== survey.current_version)
        throw new Refusal('published_meanwhile', { version: survey.current_version });
      const keys = await compareKeys(transaction, survey, shapes);
      if (keys.changes.length && !confirmed)
        throw new Refusal('meaning_changes', { changes: keys.changes });

      const version = base_version + 1;
      transaction.create(versionRef(survey_id, version), {
        format: ENGINE_VERSION,
        org_id,
        survey_id,
        version,
        definition: packed,
        hash,
        languages: definition.languages,
        question_count: listQuestions(definition).length,
        media,
        published_by: member.id,
        published_by_name: member.name,
        published_at: serverTime(),
      });
      transaction.update(docRef('surveys', survey_id), {
        current_version: version,
        ...(version === 1 && { status: 'published', is_monitoring: hasBaseline(definition) }),
        updated_at: serverTime(),
      });
      keys.record();
      audit(transaction, member, 'published', { survey_id, title: survey.title, version });
      return { version, created: true };
    });
  },
};
