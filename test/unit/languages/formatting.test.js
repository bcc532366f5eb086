import { createTranslator } from '../../../locales/translator';
import { answerText } from '../../../questions/answerText';
import { allLanguages } from '../../../utils/languageTable.js';

const DAY = new Date(2026, 2, 28, 9, 5);

test('Intl takes the code of every language that an org can add', () => {
  expect(() => Intl.getCanonicalLocales(allLanguages().map(({ code }) => code))).not.toThrow();
});

test.each(['ar', 'fa', 'prs', 'ps', 'ckb', 'my', 'ne', 'zh-Hant'])(
  '%s shows Gregorian dates and Western digits',
  (code) => {
    const { formatDay, formatNumber } = createTranslator(code);
    expect(formatDay(DAY).match(/\d+/g)).toEqual(expect.arrayContaining(['28', '2026']));
    expect(formatNumber(12345.5)).toMatch(/^12.345.5$/);
  },
);

test('Thai shows Buddhist years', () => {
  expect(createTranslator('th').formatDay(DAY)).toBe('28 มี.ค. 2569');
});

test.each(['kxm', 'qqq-Zzzz'])('%s, which Intl lacks, formats as English', (code) => {
  expect(createTranslator(code).formatMoment(DAY)).toBe(createTranslator('en').formatMoment(DAY));
});

test.each([
  ['fa', '28 مارس 2026'],
  ['ar', '28 مارس 2026'],
  ['es', '28 de marzo de 2026'],
])('a date answer names its own month in %s', (code, words) => {
  const answer = { question: { type: 'date' }, value: '2026-03-28' };
  expect(answerText(answer, createTranslator(code))).toBe(words);
});
