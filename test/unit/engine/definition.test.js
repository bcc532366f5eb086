import {
  baselineIn,
  listQuestions,
  locationIn,
  mediaIn,
  referencesOf,
  renameKey,
} from '../../../functions/engine/index.js';
import { ask, formOf, group, photo, repeat } from './support/forms.js';

const withKey = (key) =>
  formOf(
    [
      ask('text', key, { label: {}, default: `\${last-saved#${key}}` }),
      ask('text', 'a.b2', { relevant: "${a.b2} = 'a.b' or ${aXb}" }),
      group('g', [
        ask('dropdown', 'c', {
          label: { en: `Of \${${key}}` },
          relevant: `\${${key}} = (`,
          choice_filter: `x = current()/../../${key}`,
          choices: [{ value: 'a.b', label: { en: `\${${key}}` } }],
        }),
      ]),
    ],
    { instance_name: `\${${key}}` },
  );

test('renaming a key rewrites all that refers to it, and shares the rest', () => {
  const definition = withKey('a.b');
  const renamed = renameKey(definition, 'a.b', 'name');
  expect([renamed, definition]).toEqual([withKey('name'), withKey('a.b')]);
  expect(renamed.children[1]).toBe(definition.children[1]);
});

test('references are listed by question and field', () => {
  expect(referencesOf(withKey('a.b'), 'a.b').map(({ key, field }) => `${key} ${field}`)).toEqual([
    'null instance_name',
    'a.b default',
    'c label',
    'c relevant',
    'c choice_filter',
    'c choices',
  ]);
});

const survey = formOf([
  ask('start-geopoint', 'began'),
  ask('text', 'owner', { baseline: true }),
  group('g', [
    ask('monitoring', 'well'),
    repeat('r', [ask('image', 'face', { baseline: true }), ask('geopoint', 'spot')]),
  ]),
]);

test('questions are listed with what is around them', () => {
  expect(listQuestions(survey).at(-1)).toMatchObject({
    question: { key: 'spot' },
    repeats: ['r'],
    containers: [{ key: 'g' }, { key: 'r' }],
  });
});

test('media, the location and the baseline are found inside repeats', () => {
  const [began, spot] = [
    { lat: 1, lon: 1 },
    { lat: 0, lon: 0 },
  ];
  const answers = { began, owner: 'Ann', well: 'Well 7', r: [{ spot }, { face: photo('p') }] };
  expect(mediaIn(survey, answers)).toEqual([{ ...photo('p'), question_key: 'face' }]);
  expect([locationIn(survey, answers), locationIn(survey, { began })]).toEqual([spot, began]);
  expect(baselineIn(survey, answers)).toEqual({
    label: 'Well 7',
    baseline: { owner: 'Ann', well: 'Well 7', r: [{}, { face: photo('p') }] },
  });
  expect(baselineIn(survey, { owner: 'Ann' }).label).toBe('Ann');
});

test.each([[null], [{ r: 5 }], [{ r: [null, { spot: 'here' }], began: [] }]])(
  'answers such as %j hold nothing',
  (answers) => {
    expect([
      mediaIn(survey, answers),
      locationIn(survey, answers),
      baselineIn(survey, answers),
    ]).toEqual([[], null, { label: '', baseline: {} }]);
  },
);
