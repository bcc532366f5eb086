import { z } from 'zod';
import { versionDocId } from '../contract/ids.js';
import { unpackDefinition } from '../contract/packedDefinition.js';
import { AUTHORS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, serverTime } from '../core/database.js';
import { id } from '../core/inputs.js';

export const publish = {
  roles: AUTHORS,
  input: { survey_id: id, definition: z.base64(), base_version: z.int().min(0) },
  run: ({ org_id, survey_id, definition }, { member }) =>
    db.runTransaction(async (transaction) => {
      const survey = await requireSurvey(org_id, survey_id, transaction);
      const packed = Buffer.from(definition, 'base64');
      const version = survey.current_version + 1;
      transaction.create(docRef('formVersions', versionDocId(survey_id, version)), {
        org_id,
        survey_id,
        version,
        format: 1,
        definition: packed,
        languages: unpackDefinition(packed).languages,
        media: [],
        published_by: member.id,
        published_at: serverTime(),
      });
      transaction.update(docRef('surveys', survey_id), {
        current_version: version,
        status: survey.status === 'closed' ? 'closed' : 'published',
        updated_at: serverTime(),
      });
      audit(transaction, member, 'published', { survey_id, title: survey.title, version });
      return { version };
    }),
};
