import { versionsOfSurvey } from '../contract/queries/surveys.js';
import { STAFF } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { buildQuery } from '../core/database.js';
import { id } from '../core/inputs.js';

/** A survey's versions, newest first. A client's own query would download every definition. */
export const history = {
  roles: STAFF,
  input: { survey_id: id },
  async run({ org_id, survey_id }) {
    const { docs } = await buildQuery(versionsOfSurvey(await requireSurvey(org_id, survey_id)))
      .select('version', 'question_count', 'published_by_name', 'published_at')
      .get();
    return docs
      .map((doc) => ({ ...doc.data(), published_at: doc.get('published_at').toMillis() }))
      .sort((a, b) => b.version - a.version);
  },
};
