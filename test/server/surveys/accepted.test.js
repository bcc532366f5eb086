import fc from 'fast-check';
import { diffForms } from '../../../functions/contract/formDiff.js';
import { versionDocId } from '../../../functions/contract/ids.js';
import { unpackDefinition } from '../../../functions/contract/packedDefinition.js';
import { readDoc } from '../../../functions/core/database.js';
import * as engine from '../../../functions/engine/index.js';
import { newOrg } from '../../support/org.js';
import { form, newSurvey } from './publishing.js';

const RUNS = 150;

const oneOf = (values) => fc.constantFrom(...values);
const rarely = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant({}), weight: 4 });
const field = (names, values) =>
  fc.tuple(oneOf(names), values).map(([name, value]) => ({ [name]: value }));

const expression = fc
  .tuple(oneOf(['# > 1', "selected(#, 'a')", 'count(#)', '# + 1', 'today()', '# =']), fc.nat(3))
  .map(([text, number]) => text.replace('#', `\${q${number}}`));
const logic = rarely(field(engine.EXPRESSION_FIELDS, expression));
const damage = rarely(
  field(
    [
      'type',
      'key',
      'label',
      'children',
      'choices',
      'list',
      'rows',
      'columns',
      'min',
      'default',
      'repeat',
      'extra',
    ],
    fc.jsonValue({ maxDepth: 2 }),
  ),
);

const partsOf = (type) => ({
  ...(engine.TYPES[type].hasChoices && { choices: [{ value: 'a' }, { value: 2 }] }),
  ...(type === 'table' && { rows: [{ key: 'r' }], columns: [{ key: 'c', type: 'integer' }] }),
  ...(type === 'calculate' && { calculation: '1' }),
});

const { nodes } = fc.letrec((tie) => ({
  nodes: fc.array(tie('node'), { minLength: 1, maxLength: 3 }),
  node: fc.tuple(tie('sound'), logic, damage).map((parts) => Object.assign({}, ...parts)),
  sound: fc.oneof(
    { maxDepth: 2 },
    {
      weight: 3,
      arbitrary: oneOf(Object.keys(engine.TYPES)).map((type) => ({ type, ...partsOf(type) })),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constant('group'),
        repeat: fc.boolean(),
        inner: tie('nodes'),
      }),
    },
  ),
}));

function withKeys(items, counter = { next: 0 }) {
  return items.map(({ inner, ...node }) => ({
    key: `q${counter.next++}`,
    ...(inner && { children: withKeys(inner, counter) }),
    ...node,
  }));
}

function fillIn(definition) {
  const compiled = engine.compileForm(definition);
  expect(compiled.problems).toEqual([]);
  const interview = engine.openInterview(compiled.form);
  for (const { question, repeats } of engine.listQuestions(definition)) {
    const path = [repeats[0] ?? question.key];
    if (repeats.length === 0 && engine.TYPES[question.type].isAsked) interview.answer(path, '2');
    else if (repeats.length > 0 && interview.canAdd(path)) interview.addInstance(path);
  }
  return engine.openInterview(compiled.form, { saved: interview.save() }).finalize();
}

test('whatever the server accepts opens in the engine, and compares with the version before', async () => {
  const survey = await newSurvey(await newOrg());
  let current = { version: 0, definition: form() };

  await fc.assert(
    fc.asyncProperty(nodes, async (items) => {
      const result = await survey.publish(form(...withKeys(items)), current.version, {
        confirmed: true,
      });
      if (result.code) return expect(result.code).toBe('form_has_problems');
      const stored = await readDoc(
        'formVersions',
        versionDocId(survey.ids.survey_id, result.version),
      );
      const definition = unpackDefinition(stored.definition);
      const previous = current.definition;
      current = { version: result.version, definition };
      const { answers, errors } = fillIn(definition);
      expect(answers ?? errors).toBeDefined();
      expect(diffForms(previous, definition)).toBeInstanceOf(Array);
    }),
    { seed: 6, numRuns: RUNS },
  );

  expect(current.version).toBeGreaterThan(RUNS / 5);
  expect(current.version).toBeLessThan(RUNS);
});
