import { offered, start } from '../engine/support/forms.js';
import { TEMPLATE } from '../../../utils/xlsform/template.js';
import { definitionOf, importSheets, rows, YES_NO } from './importing';

test.each([
  ['string', { type: 'text' }],
  ['int', { type: 'integer' }],
  ['dateTime', { type: 'datetime' }],
  ['gps', { type: 'geopoint' }],
  ['trigger', { type: 'acknowledge' }],
  ['geoshape', { type: 'map_area' }],
  ['geotrace', { type: 'map_area', shape: 'line' }],
  ['range', { type: 'scale', min: 1, max: 10, step: 1 }],
  ['select_one yn', { type: 'dropdown', list: 'yn' }],
  ['Select Multiple yn', { type: 'multi', list: 'yn' }],
  ['rank yn', { type: 'rank', list: 'yn' }],
  ['image_choice yn', { type: 'image_choice', list: 'yn' }],
  ['start-geopoint', { type: 'start-geopoint' }],
  ['hidden string', { type: 'hidden' }],
  ['simserial', { type: 'hidden' }],
  ...['phone', 'email', 'signature', 'barcode', 'monitoring', 'audio'].map((type) => [
    type,
    { type },
  ]),
])('the type %s', async (type, expected) => {
  const { children } = await definitionOf({
    survey: rows('type | name | label', `${type} | q | Q`),
    choices: YES_NO,
  });
  expect(children).toEqual([{ key: 'q', label: { en: 'Q' }, ...expected }]);
});

test('an email without a label is metadata, and an audit row is skipped with a warning', async () => {
  const { definition, warnings } = await importSheets({
    survey: rows('type | name', 'email | mail', 'audit | audit'),
  });
  expect(definition.children).toEqual([{ type: 'username', key: 'mail' }]);
  expect(warnings).toEqual(['row 3: Rows of the type "audit" are skipped. (sheet survey)']);
});

test('outermost groups become sections, and repeats nest', async () => {
  const { children } = await definitionOf({
    survey: rows(
      'type | name | appearance | max_repeats | parameters',
      'begin group | home',
      'begin_repeat | people | | 5',
      'begin group | about | field-list',
      'range | mood | | | start=0, end=1; step=0.5',
      'image | mark | signature',
      'end group',
      'end repeat | people',
      'end_group',
    ),
  });
  const questions = [
    { type: 'scale', key: 'mood', min: 0, max: 1, step: 0.5 },
    { type: 'signature', key: 'mark' },
  ];
  const about = { type: 'group', key: 'about', one_page: true, children: questions };
  expect(children).toEqual([
    {
      type: 'section',
      key: 'home',
      children: [{ type: 'group', key: 'people', repeat: true, max_repeats: 5, children: [about] }],
    },
  ]);
});

test('or_other adds a choice and a question, and leaves the shared list alone', async () => {
  const interview = start(
    await definitionOf({
      survey: rows(
        'type | name | choice_filter',
        "select_one yn or_other | a | name != 'no'",
        'select_one yn | b',
      ),
      choices: YES_NO,
    }),
  );
  expect([offered(interview, ['a']), offered(interview, ['b'])]).toEqual([
    ['yes', 'other'],
    ['yes', 'no'],
  ]);
  expect(interview.isShown(['a_other'])).toBe(false);
  interview.answer(['a'], 'other');
  expect(interview.isShown(['a_other'])).toBe(true);
});

test('lists come from a CSV file or external_choices, and filters tell repeated values apart', async () => {
  const interview = start(
    await definitionOf(
      {
        survey: rows(
          'type | name | parameters | choice_filter',
          'select_one_from_file Areas.csv | area | value=Code label=title',
          'select_one_external towns | town | | Area = ${area}',
        ),
        external_choices: rows(
          'list_name | name | label | area',
          'towns | 1 | Hill | 01',
          'towns | 1 | Port | 02',
          'towns | 2 | Ford | 02',
        ),
      },
      { 'areas.csv': '\ufeffAll areas\r\n\r\ncode;title\r\n01;North, upper\r\n02;South\r\n' },
    ),
  );
  expect(offered(interview, ['area'])).toEqual(['01', '02']);
  interview.answer(['area'], '02');
  expect(interview.choicesAt(['town']).map(({ label }) => label.en)).toEqual(['Port', 'Ford']);
});

test('a column called value does not replace the stored value', async () => {
  const definition = await definitionOf({
    survey: rows('type | name | choice_filter', 'select_one goods | good | value > 5'),
    choices: rows(
      'list_name | name | label | value',
      'goods | hen | Hen | 2',
      'goods | cow | Cow | 90',
    ),
  });
  expect(offered(start(definition), ['good'])).toEqual(['cow']);
});

test('a table takes its rows and typed columns from two lists', async () => {
  const { children, lists } = await definitionOf({
    survey: rows('type | name', 'table crops facts | harvest'),
    choices: rows(
      'list_name | name | label | type | min',
      'crops | rice | Rice',
      'facts | kg | Kg | decimal | 0',
      'facts | sold | Sold | select_one yn',
      'yn | yes | Yes',
    ),
  });
  expect(children[0]).toMatchObject({
    rows: [{ key: 'rice' }],
    columns: [
      { key: 'kg', type: 'decimal', min: 0 },
      { key: 'sold', type: 'dropdown', list: 'yn' },
    ],
  });
  expect(Object.keys(lists)).toEqual(['yn']);
});

test('columns by language, settings, and baseline only for a yes', async () => {
  const { title, definition } = await importSheets({
    survey: rows(
      'type | name | label::English | label::Thai (th) | hint:th | constraint_message::Thai | required_message | constraint | required | baseline',
      'text | a | Name | ชื่อ | คำใบ้ | ผิด | ต้องตอบ | . != 0 | ${b} = 1 | Yes',
      'text | b | B | บี | | | | | no | no',
    ),
    settings: rows('form_title | default_language | instance_name', 'Wells | Thai | ${a}'),
  });
  expect([title, definition.languages, definition.instance_name]).toEqual([
    'Wells',
    ['th', 'en'],
    '${a}',
  ]);
  expect(definition.children).toEqual([
    {
      type: 'text',
      key: 'a',
      label: { en: 'Name', th: 'ชื่อ' },
      hint: { th: 'คำใบ้' },
      constraint: '. != 0',
      constraint_msg: { th: 'ผิด' },
      required: '${b} = 1',
      required_msg: { th: 'ต้องตอบ' },
      baseline: true,
    },
    { type: 'text', key: 'b', label: { en: 'B', th: 'บี' } },
  ]);
});

test('the template imports with nothing to report', async () => {
  expect(await importSheets(TEMPLATE)).toMatchObject({ errors: [], warnings: [] });
});
