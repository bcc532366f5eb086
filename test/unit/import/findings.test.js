import { importSheets, rows, YES_NO } from './importing';

const HEADER =
  'type | name | label | relevant | appearance | trigger | choice_filter | media::image | min | required | repeat_count';
const importRows = (...lines) =>
  importSheets({
    survey: rows(HEADER, 'select_one yn | first | First', ...lines),
    choices: YES_NO,
  });

test.each([
  ['texte | a | A', 'Unknown type "texte"'],
  ['file | a | A', 'Use image instead'],
  ['text | first | A', 'used more than once. Rename it here or in row 2'],
  ['text | two words | A', 'cannot be a key'],
  ['text | | A', 'has no name'],
  [' | a | A', 'no type'],
  ['select_one | a | A', 'select_one LIST_NAME'],
  ['select_one colours | a | A', 'no choice list "colours"'],
  ['select_one ${first} | a | A', 'cannot come from the answers'],
  ['select_one_from_file towns.csv | a | A', 'towns.csv is missing'],
  ['text | a | A | ${first} =', 'stops too soon'],
  ['text | a | A | ${nobody} = 1', 'nobody'],
  ['text | a | A | shout(${first})', 'no function shout()'],
  ["text | a | A | pulldata('f', 'a', 'b', 1)", 'f.csv is missing'],
  ["text | a | A | pulldata('yn', 'a', 'b', 1)", 'yn.csv is missing'],
  ['text | a | A | /data/first = 1', 'Write ${first} instead'],
  ["select_one yn | a | A | | search('towns')", 'towns.csv is missing'],
  ['select_one yn | a | A | | search(${first})', 'names in quotes'],
  ["select_one yn | a | A | | search('towns', 'like', 'a', 1)", "'matches'"],
  ['text | a | A | | | first', 'A trigger names questions'],
  ['text | a | A | | | | | | | oui', 'yes, no or a condition under required'],
  ['date | a | A | | | | | | 01/02/2026', 'as YYYY-MM-DD'],
  ['end_group', 'no begin_group'],
])('an error: %s', async (line, reason) => {
  const { errors } = await importRows(line);
  expect(errors).toEqual([expect.stringContaining(reason)]);
  expect(errors[0]).toMatch(/^row 3: .*\(sheet survey/);
});

test.each([
  ['text | a | A | | sparkly', '"sparkly" is ignored'],
  ['text | a | A | | | | | well.png', '"well.png" is missing'],
  ['select_one yn | a | A | | | | region = 1', 'no column “region”'],
  ['text | a | A | | | | | | | | 3', 'repeat_count has no effect'],
  ['select_one yn | a | A | | | | name > 1', '“yes” is not one'],
  [' | | Ask politely', 'read as a comment'],
])('a warning: %s', async (line, reason) => {
  expect(await importRows(line)).toMatchObject({
    errors: [],
    warnings: [expect.stringContaining(reason)],
  });
});

test('all errors come at once, under the row numbers that Excel shows', async () => {
  const { errors } = await importSheets({
    survey: rows(
      'My questionnaire',
      '',
      'type | name | label | relevant',
      'begin group | g | G',
      '',
      'wibble | a | A',
      'text | b | B | ${a} = 1 and ${c} = 1',
      'text | c | C | ${b} = 1',
      'select_one yn | d | D',
    ),
    choices: rows(
      'list_name | name | label',
      'yn | yes | Yes',
      '',
      'yn | yes | Again',
      'yn | | Nameless',
    ),
  });
  expect(errors).toEqual([
    expect.stringMatching(/^row 4: This group is never closed/),
    expect.stringMatching(/^row 6: Unknown type/),
    expect.stringMatching(/^row 7: This logic is circular/),
    expect.stringMatching(/^row 4: .*“yes” is used more than once.*sheet choices/),
    expect.stringMatching(/^row 5: This choice has no name/),
  ]);
});

test('the settings can allow repeated choice values', async () => {
  const { errors } = await importSheets({
    survey: rows('type | name', 'select_one yn | a'),
    choices: [...YES_NO, ['yn', 'no', 'Never']],
    settings: rows('allow_choice_duplicates', 'yes'),
  });
  expect(errors).toEqual([]);
});

test('a cell with no single value is an error, never a blank', async () => {
  const { errors } = await importSheets({
    survey: [
      ['type', 'name', 'relevant', 'relevance'],
      ['text', 'a', { t: 'e', v: 0x17, f: 'Z1' }],
      ['text', 'b', '${a} = 1', '${a} = 2'],
    ],
  });
  expect(errors).toEqual([
    expect.stringMatching(/^row 2: The formula/),
    expect.stringMatching(/^row 3: Two columns/),
  ]);
});

test('whatever is left out is named', async () => {
  const { warnings } = await importSheets({
    survey: rows(
      'type | name | label | disabled | theme',
      'text | a | A | | health | stray',
      'text | b | B | yes',
    ),
    choices: YES_NO,
  });
  expect(warnings).toEqual(
    ['not read: theme', 'Column 6 has no title', 'is disabled', 'left out: yn'].map((words) =>
      expect.stringContaining(words),
    ),
  );
});

test('a missing file is asked for once, and the rows that depend on it are not blamed', async () => {
  const { errors, warnings } = await importRows(
    'select_one_from_file towns.csv | town | Town',
    "text | a | A | pulldata('towns', 'size', 'name', ${town}) > 1 | | ${town}",
    "text | b | B | jr:choice-name(${town}, '${town}') = 'Hill'",
  );
  expect(errors).toEqual([expect.stringMatching(/^row 3: The list towns.csv is missing/)]);
  expect(warnings).toEqual([]);
});

test('a total below a list is not taken for a choice in silence', async () => {
  const { warnings } = await importSheets(
    { survey: rows('type | name | label', 'select_one_from_file towns.csv | town | Town') },
    { 'towns.csv': 'name,label,people\nhill,Hill,800\nTotal,,800\n' },
  );
  expect(warnings).toEqual([expect.stringMatching(/^row 3: .* has no label.*towns.csv/)]);
});
