import { text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { ask, choices, formOf, receivedAnswers, startInterview } from '../support/interviews.js';

const form = formOf(
  ask('dropdown', 'q1', 'Q1', { choices: choices('Yes', 'No') }),
  ask('integer', 'q2', 'Q2', { relevant: "${q1} = 'yes'" }),
  ask('text', 'q3', 'Q3', { relevant: '${q2} > 5' }),
);

test('Q1 = no hides Q2 and Q3, and Finalize clears their values', async ({ org, openPhone }) => {
  const { page, fill, surveyId } = await startInterview({ org, openPhone }, form);
  async function answerQ1(choice) {
    await fill.jumpTo('Q1');
    await fill.choose(choice);
    await fill.next();
  }

  await answerQ1('Yes');
  await fill.answer('Q2', '9');
  await fill.answer('Q3', 'Nested');

  await answerQ1('No');
  await expect(fill.finalizeButton).toBeEnabled();
  await expect(text(page, /Q2|Q3|Nested/)).toHaveCount(0);

  // Until Finalize, a hidden answer comes back with its question.
  await answerQ1('Yes');
  await expect(fill.field('Q2')).toHaveValue('9');
  await fill.next();
  await expect(fill.field('Q3')).toHaveValue('Nested');

  await answerQ1('No');
  await fill.finalize();
  expect(await receivedAnswers(surveyId)).toEqual({ q1: 'no' });
});
