import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../demo/media.js';
import { HOUSES } from '../../demo/region/valley.js';
import { roofPicture } from '../../demo/roofPictures.js';
import { submitAnswers } from '../../demo/submissions.js';
import everyType from '../../demo/surveys/everyType.js';
import household from '../../demo/surveys/household.js';
import plots from '../../demo/surveys/plots.js';
import waterPoints from '../../demo/surveys/waterPoints.js';
import { newAccount } from '../../test/support/org.js';
import { teamOf } from '../../test/support/team.js';

export const VILLAGE = { latitude: HOUSES[2].lat, longitude: HOUSES[2].lon, accuracy: 6 };

/** The demo's surveys in a test org. `reword(definition)` may change each form first. */
export async function launchDemoSurveys(org, reword = (definition) => definition) {
  const surveys = {};
  for (const [name, demo] of Object.entries({ everyType, household, plots, waterPoints })) {
    const survey = { org_id: org.org_id, title: demo.title };
    async function define(context) {
      const { definition } = demo;
      survey.definition = reword(definition.children ? definition : await definition(context));
      return survey.definition;
    }
    survey.survey_id = await org.launch(define, survey);
    await demo.afterLaunch?.({ ...org, ...survey });
    surveys[name] = survey;
  }
  return surveys;
}

/** A response to the household survey, with a repeat and a photo. */
export async function submitHousehold(account, { org_id, survey_id, definition }) {
  const id = randomUUID();
  const picture = { kind: 'answer', parent_id: id, bytes: roofPicture('tile'), mime: 'image/png' };
  const answers = {
    head_name: '12/3',
    water: ['tap', 'rain'],
    people: [
      { name: '1', age: 41 },
      { name: '2', age: 9, in_school: 'yes' },
    ],
    farms: 'no',
    photo: await uploadFile(account, { org_id, survey_id, ...picture }),
  };
  return submitAnswers(account, { org_id, survey_id, definition, id, answers, label: '12/3' });
}

/** Gives each tab of Team something to list. */
export async function addNewcomers(org, { survey_id }) {
  const team = teamOf(org);
  await team.invite();
  const code = await team.newCode({ survey_ids: [survey_id] });
  await (await newAccount({ name: 'Test trainee' })).call('team.askToJoin', { code });
}
