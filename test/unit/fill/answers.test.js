import { sheetRows } from '../../../components/fill/sheetRows.js';
import { createTranslator } from '../../../locales/translator.js';
import { answerText } from '../../../questions/answerText.js';
import { stopsOf } from '../../../questions/scale/stops.js';
import { createChoiceSearch } from '../../../utils/choiceSearch.js';
import { chooseLanguage, directionOf, languageName } from '../../../utils/languages.js';
import { plainText } from '../../../utils/markdown.js';

const label = (en, th) => ({ en, ...(th && { th }) });

describe('an answer in words', () => {
  const choices = [
    { value: 'a', label: label('Tap', 'ประปา') },
    { value: 'b', label: label('Well') },
    { value: 'twice', label: label('North') },
    { value: 'twice', label: label('South') },
  ];
  const inWords = (question, value, language = 'en') =>
    answerText(
      { question, value, definition: { languages: ['en', 'th'] }, language },
      createTranslator(language),
    );

  test.each([
    [{ type: 'integer' }, 0, '0'],
    [{ type: 'decimal' }, 1234.5678, '1234.5678'],
    [{ type: 'text' }, 'two\nlines', 'two lines'],
    [{ type: 'text' }, undefined, ''],
    [{ type: 'rank', choices }, ['b', 'a'], '1. Well, 2. Tap'],
    [{ type: 'dropdown', choices }, 'gone', 'gone'],
    [{ type: 'dropdown', choices }, 'twice', 'twice'],
    [{ type: 'date' }, '1990-05-04', '4 May 1990'],
    [{ type: 'datetime' }, '2026-03-01T06:00:00+07:00', '1 March 2026 06:00 (UTC+07:00)'],
    [{ type: 'geopoint' }, { lat: 1, lon: -2, accuracy_m: 4.2 }, '1.00000, -2.00000 (±5 m)'],
  ])('%j with %j is %j', (question, value, words) => expect(inWords(question, value)).toBe(words));

  test('Thai has Buddhist years, and a missing translation falls back', () => {
    expect(inWords({ type: 'date' }, '1990-05-04', 'th')).toBe('4 พฤษภาคม พ.ศ. 2533');
    expect(inWords({ type: 'multi', choices }, ['a', 'b'], 'th')).toBe('ประปา, Well');
  });

  test('a table lists its filled cells, whatever their keys', () => {
    const rows = [{ key: 'constructor' }, { key: 'wet', label: label('Wet') }];
    const columns = [
      { key: 'toString', type: 'text' },
      { key: 'source', type: 'dropdown', label: label('Source'), choices },
    ];
    expect(inWords({ type: 'table', rows, columns }, { wet: { source: 'b' } })).toBe(
      'Wet: Source Well',
    );
  });
});

test('a sheet lists answers by instance, and no blank that skip logic may have hidden', () => {
  const definition = {
    languages: ['en'],
    children: [
      { type: 'note', key: 'hello' },
      { type: 'text', key: 'constructor' },
      { type: 'text', key: 'maybe', relevant: 'false()' },
      {
        type: 'group',
        key: 'people',
        repeat: true,
        label: label('People'),
        children: [
          { type: 'text', key: 'name' },
          { type: 'integer', key: 'age', label: label('Age of **${name}**') },
        ],
      },
    ],
  };
  const rows = sheetRows(definition, { people: [{ name: '*A*', age: 0 }, { name: 'B' }] }, 'en');
  expect(rows.map((row) => [row.trail, plainText(row.label), row.value])).toEqual([
    ['', 'constructor', null],
    ['People 1', 'name', '*A*'],
    ['People 1', 'Age of *A*', 0],
    ['People 2', 'name', 'B'],
    ['People 2', 'Age of B', null],
  ]);
});

test('choices of one value are told apart by the answer that filtered them', () => {
  const choices = ['coast', 'hills'].map((county) => ({
    value: '4',
    label: { en: `In the ${county}` },
    county,
  }));
  const definition = {
    languages: ['en'],
    children: [
      { type: 'text', key: 'county' },
      { type: 'dropdown', key: 'district', choices, choice_filter: 'county = ${county}' },
    ],
  };
  const districtIn = (answers) =>
    answerText({ ...sheetRows(definition, answers, 'en')[1], definition, language: 'en' });
  expect(districtIn({ county: 'hills', district: '4' })).toBe('In the hills');
  expect(districtIn({ district: '4' })).toBe('4');
});

test('a search ignores case and accents, puts the best first and reads inside Thai words', () => {
  const labels = ['Upper São Tomé', 'São Tomé Norte', 'SAO TOME', 'บ้านหนองบัว', 'บานเย็น'];
  const find = (query, limit = 9) => createChoiceSearch(labels)(query, limit);
  expect(find(' sao tomé ')).toEqual([2, 1, 0]);
  expect(find('sao tome', 1)).toEqual([2]);
  expect(find('norte sao')).toEqual([1]);
  expect(find('หนอง')).toEqual([3]);
  expect(find('บ้าน')).toEqual([3]);
  expect(find('.*')).toEqual([]);
});

test('a scale offers exact values, and none beyond its ends', () => {
  const { last, valueAt, stopOf } = stopsOf({ min: 0, max: 0.7, step: 0.1 });
  expect([last, valueAt(3), valueAt(-Infinity), valueAt(99), stopOf(0.3)]).toEqual([
    7, 0.3, 0, 0.7, 3,
  ]);
  expect(stopsOf({ min: 1, max: 10, step: 2 }).valueAt(Infinity)).toBe(9);
});

test('a form opens in the first wished language that it has', () => {
  expect(chooseLanguage(['en', 'th'], ['th', 'en'])).toBe('th');
  expect(chooseLanguage(['en', 'th'], [null, 'th'])).toBe('th');
  expect(chooseLanguage(['en', 'pt-BR'], ['fr', 'pt'])).toBe('pt-BR');
  expect(chooseLanguage(['default', 'Thai'], ['th'])).toBe('Thai');
  expect(chooseLanguage(['sw', 'default'], ['nonesuch'])).toBe('sw');
  expect(['th', 'default'].map(languageName)).toEqual(['ไทย', 'default']);
  expect(['ar', 'ar-EG', 'th', 'default'].map(directionOf)).toEqual(['rtl', 'rtl', 'ltr', 'ltr']);
});
