import { ask, form, repeat } from '../../test/support/responses.js';
import { ExportPage } from '../pages/ExportPage.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { expect, test } from '../support/fixtures.js';

const NAMES = ['Anan', 'มาลี', 'Chai'];

test('three instances of a repeat are three rows of a child sheet, linked by submission id', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const roster = repeat('people', ask('text', 'name', { label: { en: 'Name' } }));
  const surveyId = await org.launch(form(roster), { title: 'Roster' });

  const phone = await openPhone(org.enumerator);
  const home = new HomePage(phone);
  await home.expectReady('Roster');
  await home.start('Roster');
  const fill = new FillPage(phone);
  for (const name of NAMES) {
    await fill.addEntry();
    await fill.answer('Name', name);
  }
  await fill.finalize();

  const desktop = await openDesktop(org.viewer);
  const responses = await new ResponsesPage(desktop).goto(surveyId);
  await responses.openResponse();
  const _submission_id = await responses.fact('Submission ID').textContent();
  await desktop.getByRole('tab', { name: 'Export' }).click();

  for (const [format, extension] of Object.entries({ xlsx: 'xlsx', csv: 'zip' })) {
    const { name, sheets } = await new ExportPage(desktop).download(format);
    expect(name).toMatch(new RegExp(`^Roster \\d{4}-\\d\\d-\\d\\d\\.${extension}$`));
    expect(Object.keys(sheets)).toEqual(['responses', 'people', 'codebook']);
    expect(sheets.responses.rows).toMatchObject([{ _submission_id }]);
    expect(sheets.people.rows).toMatchObject(NAMES.map((name) => ({ _submission_id, name })));
    expect(sheets.people.rows.map(({ _index }) => Number(_index))).toEqual([1, 2, 3]);
  }
});
