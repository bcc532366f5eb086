import { expect } from '@playwright/test';
import { db } from '../../functions/core/database.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';

export const TITLE = 'Test survey';

export const ask = (type, key, label, fields) => ({ type, key, label: { en: label }, ...fields });
export const choices = (...labels) =>
  labels.map((label) => ({ value: label.toLowerCase(), label: { en: label } }));
export const formOf = (...children) => ({ languages: ['en'], children });

/** Publishes a form, signs the enumerator in on a phone and opens a new interview. */
export async function startInterview({ org, openPhone }, definition, phoneOptions) {
  const surveyId = await org.launch(definition, { title: TITLE });
  const page = await openPhone(org.enumerator, phoneOptions);
  const home = new HomePage(page);
  await home.expectReady(TITLE);
  await home.start(TITLE);
  return { surveyId, page, home, fill: new FillPage(page) };
}

/** The answers of a survey's one submission, once the server has it. */
export async function receivedAnswers(surveyId) {
  const read = () => db.collection('submissions').where('survey_id', '==', surveyId).get();
  await expect.poll(async () => (await read()).size, { timeout: 60_000 }).toBe(1);
  return JSON.parse((await read()).docs[0].get('answers'));
}
