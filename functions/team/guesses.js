import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../contract/refusals/index.js';
import { docRef, readDoc } from '../core/database.js';
import { LIMITS } from '../engine/limits.js';

const MINUTE_MS = 60_000;
const PERIOD_MS = LIMITS.joinGuessMinutes * MINUTE_MS;

/** The code's document. Each account has only so many wrong guesses in a period. */
export async function lookUpCode(userId, code) {
  const now = Date.now();
  const period = Math.floor(now / PERIOD_MS);
  const count = (step) =>
    docRef('joinGuesses', userId).set({ [period]: FieldValue.increment(step) }, { merge: true });

  // Counted before the look-up, so that guesses made all at once cannot slip under the limit.
  await count(1);
  if ((await readDoc('joinGuesses', userId))[period] > LIMITS.joinGuesses) {
    const minutes = Math.ceil(((period + 1) * PERIOD_MS - now) / MINUTE_MS);
    throw new Refusal('too_many_guesses', { minutes });
  }
  const stored = await readDoc('joinCodes', code);
  if (!stored) throw new Refusal('wrong_code');
  await count(-1);
  return stored;
}
