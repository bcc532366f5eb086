import { button, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { ask, choices, formOf, receivedAnswers, startInterview } from './support/interviews.js';

test('numbers are read as they were meant, on a German phone', async ({ org, openPhone }) => {
  const form = formOf(
    ask('integer', 'age', 'Age', { constraint: '. <= 120' }),
    ask('decimal', 'point', 'With a point'),
    ask('decimal', 'comma', 'With a comma'),
    ask('decimal', 'cold', 'Degrees'),
  );
  const { page, fill, surveyId } = await startInterview({ org, openPhone }, form, {
    locale: 'de-DE',
  });

  await fill.answer('Age', '12a');
  await expect(fill.error).toContainText('Enter a whole number');
  await expect(fill.field('Age')).toHaveValue('12a');
  await fill.answer('Age', '๔๒');

  for (const [label, typed] of Object.entries({ 'With a point': '2.5', 'With a comma': '2,5' })) {
    await fill.answer(label, typed);
    await fill.back();
    await expect(fill.field(label)).toHaveValue(typed);
    await page.keyboard.press('Enter');
  }
  await fill.type('Degrees', '4');
  await button(page, 'Change the sign').click();
  await fill.finalize();
  expect(await receivedAnswers(surveyId)).toEqual({ age: 42, point: 2.5, comma: 2.5, cold: -4 });
});

test('no zone, clock change or calendar moves a date or a time', async ({ org, openPhone }) => {
  const form = formOf(
    ask('time', 'woke', 'Woke at'),
    ask('date', 'sown', 'Sown on'),
    ask('date', 'born', 'Born on'),
  );
  const { page, fill, surveyId } = await startInterview({ org, openPhone }, form);
  const devTools = await page.context().newCDPSession(page);
  async function travel(timezoneId, moment) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(moment);
    await page.reload();
  }

  await fill.question('Woke at').waitFor();
  await travel('America/Los_Angeles', '2026-03-01T20:00:00Z');
  await expect(fill.field('Hour')).toBeFocused();
  await page.keyboard.type('6:00\n');
  await expect(fill.field('Day')).toBeFocused();
  await page.keyboard.type('01/03/2026\n');
  await fill.typeAll({ Day: '4', Month: '5', Year: '1990' });
  await fill.next();

  for (const zone of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
    await travel(zone, '2026-03-10T20:00:00Z');
    await expect(text(page, /^(06:00|1 March 2026|4 May 1990)$/)).toHaveCount(3);
  }
  await button(page, 'Change: Born on').click();
  await travel('Asia/Bangkok', new Date());

  const address = page.url();
  await page.goto('/settings');
  await page.getByLabel('Interface language').selectOption('th');
  await page.getByLabel('Interface language').waitFor({ state: 'detached' });
  await page.goto(address);
  await expect(fill.field('ปี พ.ศ.')).toHaveValue('2533');
  await expect(text(page, '4 พฤษภาคม พ.ศ. 2533')).toBeVisible();
  await fill.type('ปี พ.ศ.', '2569');
  await page.reload();
  await expect(fill.field('ปี พ.ศ.')).toHaveValue('2569');
  await button(page, 'ถัดไป').click();
  await button(page, 'จบการสัมภาษณ์').click();
  expect(await receivedAnswers(surveyId)).toEqual({
    woke: '06:00',
    sown: '2026-03-01',
    born: '2026-05-04',
  });
});

test('a long page follows each answer, in any of its languages', async ({ org, openPhone }) => {
  const filler = Array.from({ length: 70 }, (_, at) => ask('text', `f${at}`, `Filler ${at}`));
  const children = [
    { type: 'text', key: 'name', label: { en: 'Name', th: 'ชื่อ', ar: 'الاسم' } },
    ask('note', 'hello', 'Hello, **${name}**', { relevant: "${name} != ''" }),
    ask('multi', 'letters', 'Letters', { choices: choices(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ') }),
    ...filler.toSpliced(35, 0, ask('text', 'needed', 'Needed', { required: true })),
  ];
  const { page, fill, surveyId } = await startInterview(
    { org, openPhone },
    {
      languages: ['en', 'th', 'ar'],
      children: [ask('section', 'all', 'All', { one_page: true, children })],
    },
  );

  await fill.type('Name', '*<b>Noi</b>*');
  await expect(text(page, 'Hello, *<b>Noi</b>*')).toBeVisible();
  await fill.search('Letters', 'z', 'Z');
  await fill.dialog.getByText('Done').click();
  await expect(fill.choice('Z')).toBeChecked();

  await fill.next();
  await expect(fill.error).toBeInViewport();
  await expect(async () => {
    await page.getByRole('textbox').last().scrollIntoViewIfNeeded();
    expect(await fill.field('Filler 69').count()).toBe(1);
  }).toPass();

  await fill.setLanguage('ไทย');
  await expect(fill.field('ชื่อ')).toHaveValue('*<b>Noi</b>*');
  await expect(fill.error).toContainText(/[ก-๙]/);
  await fill.setLanguage('العربية');
  await expect(fill.question('الاسم').locator('..')).toHaveCSS('direction', 'rtl');

  await fill.answer('Needed', 'Here');
  await fill.finalize();
  expect(await receivedAnswers(surveyId)).toEqual({
    name: '*<b>Noi</b>*',
    letters: ['z'],
    needed: 'Here',
  });
});
