import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ask, form, repeat, surveyOf } from '../../test/support/responses.js';
import { MapPage, PAINT } from '../pages/MapPage.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, submitSignIn, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const everything = (label) => ({
  languages: ['en', 'th'],
  children: [
    ask('text', 'head', { label }),
    repeat('people', ask('text', 'name')),
    ask('table', 'stock', {
      rows: [{ key: 'hens', label: { en: 'Hens' } }],
      columns: [ask('integer', 'owned')],
    }),
    ...['geopoint', 'image', 'signature', 'audio', 'video'].map((type) => ask(type, type)),
  ],
});

/** A moment of Chromium's fake microphone or camera. */
async function recordClip(page, kind) {
  const bytes = await page.evaluate(async (wanted) => {
    const recorder = new MediaRecorder(
      await navigator.mediaDevices.getUserMedia({ [wanted]: true }),
    );
    const parts = [];
    recorder.ondataavailable = ({ data }) => data.size && parts.push(data) === 4 && recorder.stop();
    recorder.start(100);
    await new Promise((resolve) => (recorder.onstop = resolve));
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  }, kind);
  return Buffer.from(bytes);
}

test('a response shows every kind of answer in its own version’s words, and its links need sign-in', async ({
  org,
  openDesktop,
}) => {
  const survey = await surveyOf(
    org,
    everything({ en: 'Head of household', th: 'หัวหน้าครัวเรือน' }),
    everything({ en: 'Main earner' }),
  );
  const page = await openDesktop(org.viewer);
  const id = randomUUID();
  const picture = () => survey.upload(id, readFileSync('assets/logo.png'), 'image/png');
  const clip = async (kind) => survey.upload(id, await recordClip(page, kind), `${kind}/webm`);
  const answers = {
    head: 'Anan',
    people: [{ name: 'Mali' }, { name: 'Chai' }],
    stock: { hens: { owned: 417 } },
    geopoint: { lat: 18.79, lon: 98.98, accuracy_m: 80, mocked: true },
    image: await picture(),
    signature: await picture(),
    audio: await clip('audio'),
    video: await clip('video'),
  };
  await survey.submit(answers, { id, started_at: '1970-01-01T00:00:00.000Z' });

  const responses = await new ResponsesPage(page).goto(survey.survey_id);
  await expect(responses.rows.getByRole('img', { name: /clock.*mock.*accuracy/ })).toBeVisible();
  await expectAccessible(page);
  await responses.openResponse();
  const shown = [
    'Head of household',
    'Mali',
    'Chai',
    /\b417\b/,
    /clock was wrong/,
    /mock-location app/,
  ];
  for (const words of shown) await expect(text(page, words).first()).toBeVisible();
  await expect(responses.fact('Enumerator')).toHaveText('Test enumerator');
  await new MapPage(page).expectPaint(PAINT.pin);
  for (const name of ['Photo', 'Signature'])
    await expect(page.getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0);
  for (const player of ['audio', 'video'].map((tag) => page.locator(tag))) {
    await player.evaluate((element) => element.play());
    await expect(player).toHaveJSProperty('ended', true);
  }
  await expectAccessible(page);
  await responses.choose('Form language', 'ไทย');
  await expect(text(page, 'หัวหน้าครัวเรือน')).toBeVisible();

  const link = (await survey.exportAs('csv')).sheets.responses.rows[0].image;
  const follow = async (account) => {
    const visitor = await openDesktop();
    await visitor.goto(link);
    await submitSignIn(visitor, account);
    return visitor;
  };
  const linked = (await follow(org.designer)).getByRole('region', { name: 'Linked file' });
  await expect(linked.getByRole('img', { name: 'Photo' })).toBeVisible();
  await expect(text(await follow(org.enumerator), 'This screen is not available')).toBeVisible();
});

test('a response leads to the entity’s other visits and to its edit history', async ({
  org,
  openDesktop,
}) => {
  const survey = await surveyOf(org, form(ask('monitoring', 'well'), ask('text', 'state')));
  const entity_id = await survey.submit({ well: 'Hill', state: 'Full' }, { is_monitoring: true });
  const visit = { is_monitoring: true, entity_id };
  const id = await survey.submit({ well: 'Hill', state: 'Dry' }, visit);
  await survey.submit({ well: 'Hill', state: 'Muddy' }, { ...visit, id });

  const page = await openDesktop(org.viewer);
  const responses = await new ResponsesPage(page).goto(survey.survey_id);
  await expect(responses.total).toHaveText('2 responses');
  await responses.openResponse('Dry');
  const history = page.getByRole('region', { name: 'Edit history' });
  await expect(history).toContainText(/Sent by Test enumerator.*Sent again by Test enumerator/);
  await button(history, 'Show').click();
  await expect(text(page, 'Muddy')).toBeVisible();
  await button(page, 'Show the copy that counts').click();
  await expect(text(page, 'Dry')).toBeVisible();

  const visits = page.getByRole('region', { name: 'Other visits' });
  await visits.getByRole('link', { name: 'Baseline' }).click();
  await expect(responses.fact('Submission ID')).toHaveText(entity_id);
  await expect(history).toContainText('Not changed since.');
  await page.getByRole('tab', { name: 'Export' }).click();
  await expect(page).toHaveURL(`/surveys/${survey.survey_id}/export`);
  await button(page, 'Download').waitFor();
  await expectAccessible(page);

  await page.goto(`/surveys/${survey.survey_id}/responses/${randomUUID()}`);
  await expect(page.getByRole('alert')).toContainText('This survey has no such response.');
});
