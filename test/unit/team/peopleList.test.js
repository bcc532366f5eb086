import { utils, write } from 'xlsx';
import { LIMITS } from '../../../functions/engine/limits.js';
import thai from '../../../locales/th/common.json';
import { pastedRows, readPeople, rowsOfPeople } from '../../../utils/peopleList/index.js';
import { readSheets } from '../../../utils/spreadsheet/index.js';

const setting = {
  surveys: [
    { id: 'wells', title: 'Wells' },
    { id: 'crops', title: 'Crops, dry season' },
    { id: 'pilot-1', title: 'Pilot' },
    { id: 'pilot-2', title: 'pilot' },
  ],
  roleName: (role) => thai.roles[role],
  defaults: { role: 'enumerator', survey_ids: [] },
};

const paste = (text, changes) => readPeople(pastedRows(text, 'list'), { ...setting, ...changes });
const upload = (bytes, name) => readPeople(rowsOfPeople(readSheets(bytes, name)), setting);
const csv = (text) => upload(Buffer.from(text), 'people.csv');
const unnumbered = ({ people, faults }) => ({
  people: people.map(({ row, ...person }) => person),
  faults,
});

function xlsx(sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return upload(write(book, { type: 'buffer', bookType: 'xlsx' }), 'people.xlsx');
}

const CLEAN = `name,email,role,surveys
Lead one,one@example.org,designer,"Wells; Crops, dry season"
ผู้ช่วย,two@example.org,,
`;
const EXPECTED = {
  people: [
    {
      email: 'one@example.org',
      name: 'Lead one',
      role: 'designer',
      survey_ids: ['wells', 'crops'],
    },
    { email: 'two@example.org', name: 'ผู้ช่วย', role: 'enumerator', survey_ids: [] },
  ],
  faults: [],
};

test.each(
  Object.entries({
    'nothing odd': CLEAN,
    semicolons: CLEAN.replace(/,(?! dry)/g, ';'),
    tabs: CLEAN.replace(/,(?! dry)/g, '\t'),
    'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'a title above the header': `Field team, north\nQuestions to office@example.org\n\n${CLEAN}`,
    'empty rows': CLEAN.replaceAll('\n', '\n\n,,,\n'),
    'Name <address>': `E-mail address:,Role,Surveys (optional)
Lead one <One@Example.org>, Designer ,"wells|crops, dry season"
ผู้ช่วย <mailto:two@example.org>`,
    'Thai headings and roles': `ชื่อ,นามสกุล,อีเมล,บทบาท,แบบสำรวจ
Lead,one,one@example.org,ผู้ออกแบบ,"Wells\nCrops, dry season"
ผู้ช่วย,,two@example.org`,
    'no header': CLEAN.slice(CLEAN.indexOf('\n')),
  }),
)('a list with %s reads the same, uploaded or pasted', (_, text) => {
  expect(unnumbered(csv(text))).toEqual(EXPECTED);
  expect(unnumbered(paste(text))).toEqual(EXPECTED);
});

test('a workbook is read from its one sheet of people', () => {
  const People = [
    ['Field team'],
    [],
    ['', 'No.', 'Name', 'Email', 'Role', 'Surveys'],
    ['', 1, 'Lead one', 'one@example.org', 'designer', 'Wells; Crops, dry season'],
    ['', 2, 'ผู้ช่วย', 'two@example.org'],
  ];
  const list = xlsx({ Notes: [['Ask office@example.org']], People });
  expect(unnumbered(list)).toEqual(EXPECTED);
  expect(list.ignoredColumns).toEqual(['No.']);
  expect(() => xlsx({ North: People, South: People })).toThrow('several_people_sheets');
  expect(() => xlsx({ Notes: [['Nothing']] })).toThrow('no_addresses');
});

test.each([
  '"One, Lead" <one@example.org>, Two <two@example.org>, three@example.org',
  'One, Lead <one@example.org>; Two <two@example.org>; three@example.org;',
  "One, Lead <one@example.org>,\n'Two' <two@example.org>,\n<three@example.org>",
])('addresses copied from a mail program keep their names: %s', (text) => {
  expect(paste(text)).toMatchObject({
    people: [
      { email: 'one@example.org', name: 'One, Lead' },
      { email: 'two@example.org', name: 'Two' },
      { email: 'three@example.org', name: null },
    ],
    faults: [],
  });
});

test('bare addresses may be parted by anything, and take the defaults', () => {
  const defaults = { role: 'designer', survey_ids: ['wells'] };
  const { people } = paste("a@x.org b@x.org,c@x.org; o'neil@x.org\ne@x.org, viewer", { defaults });
  expect(people).toMatchObject([...Array(4).fill(defaults), { role: 'viewer', survey_ids: [] }]);
});

test('curled quotes and long dashes still name their survey and address', () => {
  const surveys = [{ id: 'farm', title: "Farmers' plots - north" }];
  const { people } = paste('email,surveys\no’one@example.org,Farmers’ plots – north', { surveys });
  expect(people).toMatchObject([{ email: "o'one@example.org", survey_ids: ['farm'] }]);
});

test('each bad row is named by its number and its cause', () => {
  const { people, faults } = csv(`early@example.org
email,name,role,surveys
good@example.org

no-at-sign.example.org
,Only a name
a@example.org,,constructor
b@example.org,,,Wells; Roads
c@example.org,,,Pilot
d@example.org,,viewer,Wells
GOOD@example.org
e@example.org,${'n'.repeat(LIMITS.nameLength + 1)}
f@example.org,,,Wells,Roads
g@example.org h@example.org`);
  expect(people).toMatchObject([{ row: 3, email: 'good@example.org' }]);
  expect(faults.map(({ row, problem, value }) => [row, problem, value])).toEqual([
    [1, 'above_header', 'early@example.org'],
    [5, 'bad_address', 'no-at-sign.example.org'],
    [6, 'no_address', ''],
    [7, 'unknown_role', 'constructor'],
    [8, 'unknown_survey', 'Roads'],
    [9, 'ambiguous_survey', 'Pilot'],
    [10, 'viewer_with_surveys', undefined],
    [11, 'repeated', 3],
    [12, 'long_name', LIMITS.nameLength],
    [13, 'unclear_cell', 'Roads'],
    [14, 'bad_address', 'g@example.org h@example.org'],
  ]);
});

test('with no header, a cell that could be anything is not guessed at', () => {
  expect(paste('Lead one, one@example.org, desinger').faults).toEqual([
    { row: 1, problem: 'unclear_cell', value: 'desinger' },
  ]);
});

test('the limit counts people, not the header', () => {
  const list = (length) => `email\n${Array.from({ length }, (_, n) => `p${n}@x.org`).join('\n')}`;
  expect(paste(list(LIMITS.invitationRows)).people).toHaveLength(LIMITS.invitationRows);
  expect(() => paste(list(LIMITS.invitationRows + 1))).toThrow('too_many_people');
});
