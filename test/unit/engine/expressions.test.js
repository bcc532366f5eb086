import { checkExpression, parseExpression } from '../../../functions/engine/index.js';
import { ask, calculate, choices, fill, range, repeat, start } from './support/forms.js';

const QUESTIONS = [
  ask('integer', 'n'),
  ask('integer', 'blank'),
  ask('text', 'hh.head-name'),
  ask('dropdown', 'one', { choices: choices('01', '2') }),
  ask('multi', 'many', { choices: choices('a', 'ab', 'c') }),
  ask('date', 'born'),
  ask('time', 'woke'),
  ask('map_area', 'plot'),
  repeat('people', [ask('integer', 'age'), ask('geopoint', 'spot')]),
  repeat('none', [ask('integer', 'absent')]),
];
const CORNERS = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.001 },
  { lat: 0.001, lon: 0.001 },
];
const ANSWERS = {
  n: 7,
  'hh.head-name': 'Ann',
  one: '01',
  many: ['c', 'ab'],
  born: '2024-02-28',
  woke: '06:00',
  plot: { points: CORNERS },
  people: [30, '', 4].map((age, at) => ({ age, spot: CORNERS[at] })),
};
const now = () => new Date(2026, 2, 1, 18, 5, 9, 20);

const resultOf = (text) =>
  fill(start([...QUESTIONS, calculate('result', text)], { now }), ANSWERS).valueAt(['result']);

test.each([
  ['1 + 2 * 3 - 4 - -1', 4],
  ['(1 + 2) * ${n} div 2 mod 4', 2.5],
  ['-${n} mod 3', -1],
  ['1 div 0', null],
  ['1 = 1 or 1 = 2 and 1 = 2', true],
  ['${n}>1and${n}<9 and${n}div7=1', true],
  ['0.1 + 0.2 = 0.3', true],
  ['${one} = 1', true],
  ["${one} = '1'", false],
  ["'10' > '9'", true],
  ['${ hh.head-name } = "Ann"', true],
  ['${blank} < 1 or ${blank} >= 0 or ${blank} = 0', false],
  ["${blank} = '' and ${blank} != 0 and ${n} != ''", true],
  ['${blank} + 1', null],
  ["(1 > 2) = 'false'", true],
  ["${age} = 4 and ${absent} = ''", true],
  ["if(${blank}, 'a', if(${n}, 'b', 'c'))", 'b'],
  ["not(false()) and true() and boolean('0') and not(boolean(0))", true],
  ["boolean-from-string('yes')", false],
  ['coalesce(${blank}, 0)', 0],
  ['coalesce(${blank} * 2, ${n})', 7],
  ['random() >= 0 and random() < 1 and random() != random()', true],
  ['concat(string-length(uuid()), string-length(uuid(50)))', '3650'],
  ["selected(${many}, 'ab') and not(selected(${many}, 'a'))", true],
  ['concat(selected-at(${many}, 1), selected-at(${many}, 2))', 'ab'],
  ['count-selected(${many}) + count-selected(${blank})', 2],
  ["jr:choice-name(selected-at(${many}, 0), ' ${many} ')", 'The c'],
  ['jr:choice-name(2, ${one})', 'The 2'],
  ['concat(count(${people}), count(${age}), count-non-empty(${age}), count(${none}))', '3320'],
  ["join('/', sum(${age}), min(${age}), max(${age}, 31), sum(${absent}))", '34/4/31/0'],
  ['concat(count(${n}), count(${blank}))', '10'],
  ['max(${absent})', null],
  ["join(',', ${age})", '30,,4'],
  ['indexed-repeat(${age}, ${people}, 3)', 4],
  ['indexed-repeat(${age}, ${people}, 0)', null],
  ["concat(${age}, '-', 1.50, true())", '304-1.5true'],
  ["concat(string(1 div 10000000), ' ', pow(10, 21))", '0.0000001 1000000000000000000000'],
  ["concat(substr('a😀cde', 1, 3), substr('abc', 2))", '😀cc'],
  ["concat(substring-before('a-b-c', '-'), substring-after('a-b-c', '-'))", 'ab-c'],
  ["concat(substring-before('a', '-'), substring-after('a', '-'))", null],
  ["contains('abc', 'b') and starts-with('abc', 'ab') and not(ends-with('abc', 'b'))", true],
  ["translate('a-b-c', 'aba-', 'ABZ')", 'ABc'],
  ["normalize-space('  a \n b ')", 'a b'],
  ["regex('123', '[0-9]{3}') and not(regex('1234', '[0-9]{3}'))", true],
  ["regex('ไทย', '^[\\u0E00-\\u0E7F]+$') and regex('é', '\\p{L}')", true],
  [`regex('${'a'.repeat(60)}!', '(a+)+')`, false],
  ["number('๔๒') + number(true())", 43],
  ["number('12a')", null],
  [
    "join(' ', int(-2.7), abs(-2), sqrt(9), floor(-2.5), ceiling(2.1), log10(100))",
    '-2 2 3 -3 3 2',
  ],
  ["join(' ', round(2.5), round(-2.5), round(1.005, 2), round(1250, -2))", '3 -2 1.01 1300'],
  ["join(' ', round(area(${plot})), round(area(${spot})))", '6182 6182'],
  ["join(' ', round(distance(${plot})), round(distance(${spot})))", '380 222'],
  ["round(distance('0 0 0 0', '0 0.001'))", 111],
  ["distance('0 0', ${blank})", null],
  ['selected-at(indexed-repeat(${spot}, ${people}, 2), 1)', '0.001'],
  ['today()', '2026-03-01'],
  ['today() - ${born}', 732],
  ["${born} < today() and ${born} >= date('2024-02-28') and ${born} = '2024-02-28'", true],
  ['date(${born} + 2)', '2024-03-01'],
  ["date('2026-3-1')", '2026-03-01'],
  ['date(-1)', '1969-12-31'],
  ['date(${blank})', null],
  ["decimal-date-time('1970-01-03')", 2],
  ["decimal-date-time('2026-03-01T18:00:00+06:00') - decimal-date-time('2026-03-01T00:00Z')", 0.5],
  ["decimal-time(${woke}) + number(${woke} < '07:30')", 1.25],
  ["format-date(${born}, '%a %e %b %Y, %d/%m/%y %n')", 'Wed 28 Feb 2024, 28/02/24 2'],
  ["format-date-time(now(), '%H %h:%M:%S.%3')", '18 18:05:09.020'],
  ["format-date-time('2026-03-01T06:00-05:00', '%h:%M:%S')", '6:00:00'],
  ["format-date(${blank}, '%Y')", null],
])('%s gives %j', (text, result) => expect(resultOf(text)).toBe(result));

test.each([
  ['1 +', 3, 'stops too soon'],
  ['(1', 2, 'stops too soon'],
  ['1 2', 2, '“2”'],
  ["${a} = 'x", 7, 'not closed'],
  ['${a} == 1', 5, 'Write = in'],
  ['${a} / 2', 5, 'Write div in'],
  ['${a} AND 1', 5, 'Write and in'],
  ['${a} = ‘x’', 7, "Write ' in"],
  ['${a} = true', 7, 'Write true() in'],
  ['IF(1, 2, 3)', 0, 'Write if() in'],
  ['$a', 0, 'as in ${age}'],
  ['${a} = yes', 7, "'yes' for text"],
  ['/data/house/age > 5', 0, 'Write ${age}'],
  ['1 + ../age', 4, 'Write ${age}'],
  ['count(${r}[${a} > 1])', 10, 'Use if()'],
  ['constructor(1)', 0, 'no function constructor()'],
  ['trim(${a})', 0, 'Write normalize-space() in'],
  ["pulldata(${a}, 'b', 'c', 1)", 0, 'name in quotes'],
  ["instance('a')/item/b", 13, 'Look up a value as in'],
  ["instance('a')/root/item[2]/b", 24, 'Look up a value as in'],
  ['if(1, 2)', 0, 'takes 3.'],
  ['indexed-repeat(${a}, ${r}, 1, ${s})', 0, 'takes 3, 5, 7'],
  ['indexed-repeat(1, ${r}, 1)', 0, 'Argument 1'],
  ['position(1)', 9, 'position(..)'],
])('%s has a problem at %i: %s', (text, position, words) => {
  expect(checkExpression(text)).toMatchObject({
    position,
    message: expect.stringContaining(words),
  });
});

test('an expression can be 10,000 characters long and 200 deep', () => {
  const nested = (depth) => `${'not('.repeat(depth)}1${')'.repeat(depth)}`;
  const sum = `${range(5000).fill(1).join('+')} `;
  expect([resultOf(nested(200)), resultOf(sum)]).toEqual([true, 5000]);
  expect(checkExpression(`${sum} `).message).toMatch('10,000 characters');
  for (const text of [nested(201), '('.repeat(9000), '-'.repeat(9000)])
    expect(checkExpression(text).message).toMatch('200 deep');
});

test('operators of one precedence make one node of the tree', () => {
  expect(parseExpression("(${a} > -5) and selected(., 'x') and 1").tree).toMatchObject({
    kind: 'and',
    args: [
      {
        kind: 'operation',
        operators: ['>'],
        args: [{ kind: 'reference', key: 'a' }, { value: -5 }],
      },
      { kind: 'call', name: 'selected', args: [{ kind: 'self' }, { value: 'x' }] },
      { kind: 'literal', value: 1 },
    ],
  });
});
