import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../../functions/engine/limits.js';
import { newOrg } from '../../support/org.js';
import { form, newSurvey, question } from './publishing.js';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const dropdown = (choices) => form(question('pick', { type: 'dropdown', choices }));
const shownWhen = (relevant) => form(question('name', { relevant }));
const nested = (depth) =>
  depth
    ? { type: 'group', key: `group_${depth}`, children: [nested(depth - 1)] }
    : question('name');

const FORMS_OF_SIZE = {
  formQuestions: (count) => form(...times(count, (at) => question(`q${at}`))),
  formChoices: (count) => dropdown(times(count, (at) => ({ value: `c${at}` }))),
  formDepth: (depth) => form(nested(depth)),
  expressionLength: (length) => shownWhen(`'${'x'.repeat(length - 2)}'`),
  expressionDepth: (depth) => shownWhen(`${'('.repeat(depth)}1${')'.repeat(depth)}`),
  repeatInstances: (max_repeats) => form({ ...nested(1), repeat: true, max_repeats }),
};

let org;
let survey;
beforeAll(async () => {
  org = await newOrg();
});
beforeEach(async () => {
  survey = await newSurvey(org);
});

test.each(Object.entries(FORMS_OF_SIZE))(
  '%s: the limit passes, and one more is named',
  async (name, make) => {
    const limit = LIMITS[name];
    const { code, message } = await survey.publish(make(limit + 1));
    expect({ code, message }).toEqual({
      code: 'form_has_problems',
      message: expect.stringContaining(limit.toLocaleString('en')),
    });
    expect(await survey.publish(make(limit))).toEqual({ version: 1, created: true });
  },
);

test('a chain of skip logic may run through the whole form', async () => {
  const link = (at) => question(`q${at}`, at > 0 && { relevant: `\${q${at - 1}} != ''` });
  expect(await survey.publish(form(...times(LIMITS.formQuestions, link)))).toMatchObject({
    created: true,
  });
});

test('the compressed size has a limit', async () => {
  const packingTo = (bytes) =>
    form(question('name', { label: { en: randomBytes(bytes).toString('base64') } }));
  expect(await survey.publish(packingTo(LIMITS.formPackedBytes))).toMatchObject({
    code: 'form_too_large',
    message: expect.stringContaining('900 KB'),
  });
  expect(await survey.publish(packingTo(0.95 * LIMITS.formPackedBytes))).toMatchObject({
    created: true,
  });
});

test('so has the size before compression', async () => {
  const padded = gzipSync(Buffer.alloc(LIMITS.formUnpackedBytes + 1, ' '));
  expect(await survey.publishBytes(padded)).toMatchObject({ code: 'form_unpacks_too_large' });
});

test('so has the number of choice images', async () => {
  const choices = times(LIMITS.formImages + 1, (at) => ({
    value: `c${at}`,
    image_key: randomUUID(),
  }));
  expect(await survey.publish(dropdown(choices))).toMatchObject({ code: 'form_too_many_images' });
});

test.each([
  ['nothing', Buffer.alloc(0)],
  ['plain text', Buffer.from(JSON.stringify(shownWhen('1')))],
  ['a cut file', gzipSync(JSON.stringify(shownWhen('1'))).subarray(0, 40)],
  ['broken JSON', gzipSync('{"languages":')],
])('%s is refused as unreadable', async (_, bytes) => {
  expect(await survey.publishBytes(bytes)).toMatchObject({ code: 'form_unreadable' });
});
