import { packDefinition, requireStorable } from '../../functions/contract/packedDefinition.js';
import { readDoc } from '../../sync/database';
import { DraftConflict } from '../../sync/draftKeeper';
import { createSurvey } from '../surveys';
import { keeperOf } from './drafts';

/**
 * Makes `definition` the user's draft of a survey, in place of any that they have. With a `title`
 * it first creates the survey under that id. Safe to repeat.
 */
export async function saveAsDraft({ surveyId, title, definition }) {
  requireStorable(packDefinition(definition));
  if (title !== undefined) await createSurvey(surveyId, title);
  const { current_version } = await readDoc('surveys', surveyId);
  const keeper = keeperOf(surveyId);
  await keeper.open();
  await keeper.save({ definition, base_version: current_version });
  try {
    await keeper.upload();
  } catch (error) {
    // The builder meets the same conflict when it opens, and lets the user choose.
    if (!(error instanceof DraftConflict)) throw error;
  }
}
