import { expect, test } from '../support/fixtures.js';
import { ask, formOf, startInterview } from '../support/interviews.js';

const form = formOf(
  ask('integer', 'age', 'Age', { constraint: '. <= 120', constraint_msg: { en: 'At most 120' } }),
  ask('text', 'job', 'Job'),
);

test('130 against ". <= 120" shows the message and blocks Next', async ({ org, openPhone }) => {
  const { page, fill } = await startInterview({ org, openPhone }, form);

  await fill.type('Age', '130');
  await expect(fill.error).toContainText('At most 120');
  await fill.next();
  await expect(fill.field('Age')).toHaveValue('130');
  await expect(fill.field('Job')).toHaveCount(0);

  // Going round by the jump list leads to a review that links back.
  await fill.review();
  await expect(fill.finalizeButton).toBeDisabled();
  await page.getByRole('button', { name: 'At most 120' }).click();

  await fill.type('Age', '120');
  await expect(fill.error).toHaveCount(0);
  await fill.next();
  await expect(fill.field('Job')).toBeFocused();
});
