import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { CODE_ALPHABET, CODE_LENGTH, showJoinCode } from '../contract/joinCode.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { audit } from '../core/audit.js';
import { docRef, readDoc, serverTime } from '../core/database.js';
import { LIMITS } from '../engine/limits.js';
import { daysFromNow } from './expiry.js';
import { joinCode, surveyIds } from './inputs.js';
import { TEAM_FORMAT, whileAdmin } from './people.js';
import { requireSurveys } from './surveys.js';

const randomCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];

export const createJoinCode = {
  roles: ADMINS,
  input: {
    survey_ids: surveyIds,
    days: z.int().min(1).max(LIMITS.joinCodeDays),
    max_uses: z.int().min(1).max(LIMITS.joinCodeUses),
  },
  async run({ org_id, survey_ids, days, max_uses }, { member }) {
    await requireSurveys(org_id, survey_ids);
    const code = Array.from({ length: CODE_LENGTH }, randomCharacter).join('');
    await whileAdmin(member, (transaction) => {
      transaction.create(docRef('joinCodes', code), {
        format: TEAM_FORMAT,
        code,
        org_id,
        survey_ids,
        max_uses,
        seats_taken: [],
        revoked: false,
        created_at: serverTime(),
        expires_at: daysFromNow(days),
      });
      audit(transaction, member, 'code_created', { code: showJoinCode(code) });
    });
    return { code };
  },
};

export const revokeJoinCode = {
  roles: ADMINS,
  input: { code: joinCode },
  run: ({ org_id, code }, { member }) =>
    whileAdmin(member, async (transaction) => {
      const stored = await readDoc('joinCodes', code, transaction);
      if (stored?.org_id !== org_id) throw new Refusal('wrong_code');
      if (stored.revoked) return;
      transaction.update(docRef('joinCodes', code), { revoked: true });
      audit(transaction, member, 'code_revoked', { code: showJoinCode(code) });
    }),
};
