import { expect } from '@playwright/test';
import { HomePage } from '../pages/HomePage.js';
import { goOffline, goOnline } from '../support/browser.js';
import { launchDemoSurveys } from './project.js';
import { tourQuestionTypes } from './questionTypes.js';

const cardOf = ({ page }, { title }) => new HomePage(page).form(title).getByRole('button');

async function answer(visitor, typed) {
  await visitor.page.locator('input:focus[value=""]').fill(typed);
  await visitor.press('common.next');
}

async function tourDraft(visitor, household) {
  const { page } = visitor;
  await cardOf(visitor, household).first().click();
  await visitor.press('common.next');
  await answer(visitor, '12/3');
  await page.getByRole('checkbox').first().click();
  await visitor.press('common.next');
  await visitor.stop('Repeat, empty', visitor.button('fill.addFirst'));
  await visitor.press('fill.addFirst');
  await answer(visitor, '1');
  await answer(visitor, '41');
  await visitor.stop('Repeat', visitor.button('fill.addAnother'));
  await visitor.stopAtDialog(
    'Remove an entry',
    visitor.button('fill.removeEntry', { name: '1. 1' }),
  );
  await visitor.stopAtDialog('Form language', visitor.button('fill.language'));
  await visitor.press('fill.saveDraft');

  await visitor.stop('Home, offline', visitor.button('field.drafts', { count: 1 }));
  await visitor.press('field.drafts', { count: 1 });
  await visitor.stop('Drafts', page.getByRole('article'));
}

async function tourOutbox(visitor, org, { org_id, survey_id }) {
  const { page } = visitor;
  await page.goto('/outbox');
  await visitor.stop('Outbox', visitor.words('outbox.status.queued'));
  await org.admin.call('surveys.close', { org_id, survey_id });
  await goOnline(page);
  await visitor.stop('Outbox, refused', visitor.words('refusals.survey_closed'));
  await page.getByRole('article').getByRole('button').first().click();
  await visitor.stop('Finalized record', page.getByRole('article').nth(20));
}

/** An enumerator's day: offline through every type of question, and back to a refusal. */
export async function tourField(visitor, org, reword) {
  const { page } = visitor;
  const surveys = await launchDemoSurveys(org, reword);
  const { everyType, household, waterPoints } = surveys;
  await visitor.signIn(org.enumerator);
  const ready = page.getByText(visitor.t('field.ready'), { exact: true });
  await expect(ready).toHaveCount(Object.keys(surveys).length, { timeout: 60_000 });
  await visitor.stop('Home', ready);
  await goOffline(page);

  await cardOf(visitor, waterPoints).first().click();
  await visitor.stop('Entities', page.getByRole('article'));
  await page.getByRole('article').getByRole('button').first().click();
  await visitor.stop('Follow-up visit', visitor.words('fill.readOnly'));

  await page.goto(`/entities/${everyType.survey_id}`);
  await visitor.stop('Entities, empty', visitor.words('monitoring.none'));
  await visitor.press('monitoring.new');
  await tourQuestionTypes(visitor, everyType.definition);

  await page.goto('/');
  await tourDraft(visitor, household);

  await page.goto('/map');
  await visitor.stop('Map', visitor.button('map.zoomIn'));
  await visitor.press('map.showList');
  const entity = page.getByRole('button', { name: `${visitor.t('map.kinds.entity')} · ` });
  await visitor.stop('Map, as a list', entity);
  await entity.first().click();
  await visitor.press('map.showMap');
  await visitor.stop('Map, with an entity', visitor.button('map.startVisit'));

  await tourOutbox(visitor, org, everyType);
  await page.goto('/settings');
  await visitor.stop('Settings', visitor.button('storage.clear'));
  await page.goto('/map/download');
  await visitor.stop('Download an area', visitor.words('errors.mapbox_not_set_up'));
}
