import { ROLES } from '../../../functions/contract/roles.js';
import { TYPES } from '../../../functions/engine/types/index.js';
import { INTERFACE_LANGUAGES, shippedStrings } from '../../../locales';
import { flatten, hasSamePlaceholders } from '../../../locales/strings';
import { inCode, isForEnumerators, isUsed, stemOf } from './stringUse.js';

const english = shippedStrings('en');
const keys = Object.keys(english);
const stems = new Set(keys.map(stemOf));

const withoutWords = (names, prefixes = ['']) =>
  names.filter((name) => !prefixes.some((prefix) => stems.has(prefix + name)));

/** The texts that the code passes first to a function, also as either side of a `? :`. */
const firstArguments = (callee) =>
  inCode(
    new RegExp(`(?<=\\b${callee}\\(\\s*(?:[^?;,\\n]+ \\? (?:"[\\w.]+" : )?)?)"([\\w.]+)"`, 'g'),
  );

describe('English', () => {
  test('has every key that the code asks for', () => {
    const areas = new Set(keys.map((key) => key.split('.')[0]));
    // Outside a call of t(), "team.invite" and "surveys.close" are actions of the server.
    const areasOnly = [...areas].filter((area) => !['team', 'surveys'].includes(area));
    const asked = [
      ...firstArguments('t\\d*').filter((text) => text.includes('.')),
      ...inCode(new RegExp(`"((?:${areasOnly.join('|')})\\.(?!json"|csv")[\\w.]+)"`, 'g')),
      ...ROLES.map((role) => `roles.${role}`),
      ...Object.keys(TYPES).map((type) => `questionTypes.${type}.name`),
    ];
    expect(asked).toEqual(expect.arrayContaining(['surveys.emptyForViewer', 'outbox.title']));
    expect(withoutWords(asked)).toEqual([]);
  });

  test.each([
    ['AppError', ['errors.', 'refusals.'], 'microphone_failed'],
    ['Refusal', ['refusals.'], 'survey_closed'],
    ['Flaw', ['engine.'], 'not_a_phone'],
  ])('has words for every %s', (kind, prefixes, example) => {
    const codes = firstArguments(`new ${kind}\\d*`);
    expect(codes).toContain(example);
    expect(withoutWords(codes, prefixes)).toEqual([]);
  });

  test('has no key that nothing uses', () => {
    const dead = ['common.farewell', 'errors.never_raised', 'outbox.status.mislaid'];
    expect([...keys, ...dead].filter((key) => !isUsed(key))).toEqual(dead);
  });

  test("has no error under a refusal's code, whose words would be shown in its place", () => {
    const hidden = keys.filter(
      (key) => key.startsWith('refusals.') && key.replace('refusals', 'errors') in english,
    );
    expect(hidden).toEqual([]);
  });
});

test("the enumerator's strings include refusals and checks of answers, and not the dashboard", () => {
  const met = ['fill.finalize', 'org.leave', 'refusals.code_expired', 'engine.required'];
  const unmet = ['builder.undo', 'errors.not_a_workbook', 'refusals.excel_rows', 'engine.cycle'];
  expect([...met, ...unmet].filter(isForEnumerators)).toEqual(met);
});

describe.each(INTERFACE_LANGUAGES)('$code', ({ code, read }) => {
  const strings = shippedStrings(code);
  const needed = ['en', 'th'].includes(code) ? keys : keys.filter(isForEnumerators);

  test('has every string of its screens once, and no other', () => {
    const listed = read().flatMap((file) => Object.keys(flatten([file])));
    expect({
      missing: needed.filter((key) => !strings[key]),
      extra: listed.filter((key) => !needed.includes(key)),
      twice: listed.filter((key, index) => listed.indexOf(key) < index),
    }).toEqual({ missing: [], extra: [], twice: [] });
  });

  test('keeps the placeholders', () => {
    const changed = needed.filter(
      (key) => strings[key] && !hasSamePlaceholders(key, english[key], strings[key]),
    );
    expect(changed).toEqual([]);
  });
});
