import everyType from '../demo/surveys/everyType.js';
import { unpackDefinition } from '../functions/contract/packedDefinition.js';
import { versionDocId } from '../functions/contract/ids.js';
import { readDoc } from '../functions/core/database.js';
import { listQuestions, TYPES } from '../functions/engine/index.js';
import { CapturePage } from './pages/CapturePage.js';
import { FillPage } from './pages/FillPage.js';
import { HomePage } from './pages/HomePage.js';
import { MapPage, recordLocation } from './pages/MapPage.js';
import { ResponsesPage } from './pages/ResponsesPage.js';
import { button, goOffline, goOnline, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const ROAD = { latitude: 18.78, longitude: 100.77, accuracy: 9 };
const GATE = { lat: 18.79, lon: 100.78 };
const MOMENT = /\d{4} \d\d:\d\d/;

/** What the dashboard shows for each key: words, or the element that holds its file. */
const SHOWN = {
  consent: 'Confirmed',
  farm: 'Hill farm',
  name: 'มาลี <b>',
  born: '4 May 1990',
  phone: '0812345678',
  email: 'farm@example.test',
  call_at: '06:00',
  province: 'Nan',
  district: 'Wiang Sa',
  rai: '12.5',
  hectares: /Hectares2$/,
  workers: '42',
  crops: 'Rice, Cassava',
  best_paid: '1. Maize, 2. Cassava, 3. Rice',
  harvest: /Wet seasonSacks: 30\sBaht a kilo: 9\.5Dry seasonSacks: 8$/,
  rating: /year\?5$/,
  roof: 'Tile',
  gate: '18.790000, 100.780000',
  field: 'Corners: 3',
  photo: { element: 'img' },
  story: { element: 'audio' },
  pump: { element: 'video' },
  seed_bag: '0012345',
  next_visit: '1 March 2031 14:30',
  signed: { element: 'img' },
  start: MOMENT,
  end: MOMENT,
  today: /\d+ \w+ \d{4}$/,
  device: /[\da-f-]{36}$/,
  visitor: '@example.test',
  start_point: /18\.780+, 100\.770+/,
  round: 'baseline',
};

async function answerFarmer(fill) {
  await fill.next();
  await fill.choose('Confirmed');
  await fill.next();
  await fill.answer('Name of the farm', 'Hill farm');
  await fill.answer('Name of the farmer', 'มาลี <b>');
  await expect(fill.question('When was มาลี <b> born?')).toBeVisible();
  await fill.typeAll({ Day: '4', Month: '5', Year: '1990' });
  await fill.next();
  await fill.typeAll({ 'Phone number': '0812345678', 'Email address': 'farm@example.test' });
  await fill.typeAll({ Hour: '6', Minute: '00' });
  await fill.next();
}

async function answerFarming(fill) {
  await fill.choose('Nan');
  await fill.next();
  await fill.search('District', 'wia', 'Wiang Sa');
  await fill.next();
  await fill.answer('Size of the farm in rai', '12,5');
  await fill.answer('How many people work here?', '๔๒');
  await fill.choose('Rice', 'Cassava');
  await fill.next();
  await fill.choose('Maize', 'Cassava', 'Rice');
  await fill.next();
  await fill.typeAll({ 'Wet season: Sacks': '30', 'Wet season: Baht a kilo': '9.5' });
  await fill.answer('Dry season: Sacks', '8');
  await fill.page.getByRole('slider').press('End');
  await fill.next();
}

async function mapField(page) {
  await button(page, 'Map the boundary').click();
  const map = new MapPage(page);
  await map.drawn();
  for (const [index, x] of [-60, 0, 60].entries()) {
    await map.tap([x, x ? 40 : -40]);
    await expect(text(page, `Corners: ${index + 1}`)).toBeVisible();
  }
  await button(page, 'Done').click();
}

async function answerOnSite(fill) {
  const capture = new CapturePage(fill.page);
  const steps = [
    () => fill.choose('Tile'),
    () => recordLocation(fill.page, GATE),
    () => mapField(fill.page),
    () => capture.takePhoto(),
    () => capture.recordAudio(),
    () => capture.recordVideo(),
    () => fill.type('Code on the seed bag', '0012345'),
    () => fill.typeAll({ Day: '1', Month: '3', Year: '2031', Hour: '14', Minute: '30' }),
    () => capture.sign(),
  ];
  for (const answer of steps) {
    await answer();
    await fill.next();
  }
}

test('every type is answered offline, and each answer shows on the dashboard', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const surveyId = await org.launch(everyType.definition);
  const { definition } = await readDoc('formVersions', versionDocId(surveyId, 1));
  const questions = listQuestions(unpackDefinition(definition)).map(({ question }) => question);
  expect(new Set(questions.map(({ type }) => type))).toEqual(new Set(Object.keys(TYPES)));

  const phone = await openPhone(org.enumerator, { geolocation: ROAD });
  const [home, fill] = [new HomePage(phone), new FillPage(phone)];
  await home.expectReady();
  await goOffline(phone);
  await home.start();
  await button(phone, 'New entity').click();
  for (const answerSection of [answerFarmer, answerFarming, answerOnSite])
    await answerSection(fill);
  await fill.finalize();
  await home.expectUnsent(1);
  await goOnline(phone);
  await home.expectUnsent(0);

  const desk = await openDesktop(org.viewer);
  await (await new ResponsesPage(desk).goto(surveyId)).openResponse();
  for (const { key, label } of questions.filter(({ type }) => TYPES[type].holdsAnswer)) {
    const name = label.en.replace('${name}', SHOWN.name);
    const row = desk.getByRole('article', { name, exact: true });
    const { element } = SHOWN[key];
    if (element) await expect(row.locator(element), key).toHaveAttribute('src', /^blob:/);
    else await expect(row, key).toContainText(SHOWN[key]);
  }
});
