import { readDocs } from '../../functions/core/database.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { goOffline, goOnline } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const definition = {
  languages: ['en'],
  instance_name: '${name}',
  children: [{ type: 'text', key: 'name', label: { en: 'Name' } }],
};

test('a queued record fails with "Survey closed", and nothing is duplicated', async ({
  org,
  openPhone,
}) => {
  const survey = { org_id: org.org_id, survey_id: await org.launch(definition) };
  async function onServer() {
    const where = [['survey_id', '==', survey.survey_id]];
    const [{ total }] = await readDocs({ collection: 'counts', where });
    const stored = await readDocs({ collection: 'submissions', where });
    return { total, labels: stored.map(({ label }) => label).sort() };
  }

  const phone = await openPhone(org.enumerator);
  const [home, fill] = [new HomePage(phone), new FillPage(phone)];
  async function interview(name) {
    await home.start();
    await fill.answer('Name', name);
    await fill.finalize();
  }
  await interview('In time');
  await home.expectUnsent(0);
  await goOffline(phone);
  await interview('Too late');
  const outbox = await home.openOutbox();
  await outbox.expectStates('Queued', 'Synced');

  await org.admin.call('surveys.close', survey);
  await goOnline(phone);
  await outbox.expectStates('Failed.*Survey closed', 'Synced');
  await Promise.all([phone.waitForResponse(/\/submissions$/), outbox.retry('Too late')]);
  await outbox.expectStates('Failed.*Survey closed', 'Synced');
  expect(await onServer()).toEqual({ total: 1, labels: ['In time'] });

  await outbox.back();
  await expect(home.form()).toContainText('Closed');
  await org.admin.call('surveys.reopen', survey);
  await home.expectUnsent(0);
  expect(await onServer()).toEqual({ total: 2, labels: ['In time', 'Too late'] });
});
