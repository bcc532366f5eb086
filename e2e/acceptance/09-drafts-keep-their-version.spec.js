import { BuilderPage } from '../pages/BuilderPage.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { expect, test } from '../support/fixtures.js';

const title = 'Market survey';
const definition = {
  languages: ['en'],
  children: [{ type: 'text', key: 'seller', label: { en: 'Seller' } }],
};

test('9. a draft started on version 1 uploads as version 1', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const surveyId = await org.launch(definition, { title });
  const phone = await openPhone(org.enumerator);
  const home = new HomePage(phone);
  const fill = new FillPage(phone);
  await home.start(title);
  await fill.type('Seller', 'Malee');
  await fill.saveDraft();

  const desktop = await openDesktop(org.designer);
  const builder = await new BuilderPage(desktop).goto(surveyId);
  await builder.select('seller');
  await builder.type({ 'Label (English)': 'Stall holder' });
  await builder.add('Text', { 'Label (English)': 'Goods' });
  await desktop.getByRole('checkbox', { name: 'Required' }).click();
  await builder.publish(2);
  await home.expectVersion(title, 2);

  await home.resumeDraft(title);
  await expect(fill.field('Seller')).toHaveValue('Malee');
  await fill.finalize();
  await phone.goto('/');
  await (await home.openOutbox()).expectStates('Synced');

  const responses = await new ResponsesPage(desktop).goto(surveyId);
  await responses.openResponse('Malee');
  await expect(responses.fact('Version')).toContainText('1');
  await desktop.goto(`/surveys/${surveyId}/versions`);
  await expect(builder.part('Version 1')).toContainText('1 response');
  await expect(builder.part('Version 2')).toContainText('0 responses');
});
