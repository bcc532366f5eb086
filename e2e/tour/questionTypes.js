import { expect } from '@playwright/test';
import { TYPES } from '../../functions/engine/index.js';

const typing =
  (...texts) =>
  async ({ page }) => {
    for (const [index, typed] of texts.entries())
      await page.getByRole('textbox').nth(index).fill(typed);
  };

const ticking =
  (role, count = 1) =>
  async ({ page }) => {
    for (let index = 0; index < count; index += 1) await page.getByRole(role).nth(index).click();
  };

const captureButton = ({ page, t }, key) => page.getByRole('button', { name: t(`capture.${key}`) });

/** What the visitor does on a page of the demo's "Every question type", by the page's key. */
const ANSWERS = {
  consent: ticking('checkbox'),
  async farm(visitor) {
    await visitor.press('common.next');
    await visitor.stop('A required answer', visitor.page.getByRole('alert'));
    await typing('7/1')(visitor);
  },
  name: typing('7'),
  contact: typing('+66812345678', 'farm@example.test', '09', '30'),
  province: ticking('radio'),
  async district(visitor) {
    await visitor.page.getByRole('button', { expanded: false }).click();
    await visitor.stop('Choices with a search', visitor.dialog.getByRole('radio'));
    await visitor.dialog.getByRole('radio').first().click();
  },
  rai: typing('12.5'),
  workers: typing('4'),
  crops: ticking('checkbox', 2),
  best_paid: ticking('checkbox', 3),
  harvest: typing('40', '9.5'),
  rating: (visitor) => visitor.press('answers.higher'),
  roof: ticking('radio'),
  async gate(visitor) {
    await visitor.press('gps.record');
    await expect(visitor.button('gps.accept')).toBeEnabled();
    await visitor.stop('Recording a location', visitor.dialog);
    await visitor.press('gps.accept');
  },
  field: (visitor) => visitor.stopAtDialog('Mapping a boundary', visitor.button('boundary.begin')),
  async photo(visitor) {
    await captureButton(visitor, 'photo.start').click();
    await visitor.stop('Camera', visitor.button('capture.shutter'));
    await visitor.press('capture.shutter');
    await expect(visitor.dialog).toBeHidden();
    await captureButton(visitor, 'photo.again').waitFor();
  },
  async story(visitor) {
    await captureButton(visitor, 'audio.start').click();
    await visitor.stop('Recording audio', visitor.page.getByRole('timer').getByText(/^(?!0:00)/));
    await visitor.press('capture.stop');
    await captureButton(visitor, 'audio.again').waitFor();
  },
  pump: (visitor) => visitor.stopAtDialog('Video camera', captureButton(visitor, 'video.start')),
  seed_bag: (visitor) => visitor.stopAtDialog('Scanner', captureButton(visitor, 'scan')),
  signed: (visitor) =>
    visitor.stopAtDialog('Signature pad', captureButton(visitor, 'signature.start')),
};

const nodesOf = ({ children = [] }) => children.flatMap((node) => [node, ...nodesOf(node)]);

/** Goes through an open interview of that form, from its first page to Finalize. */
export async function tourQuestionTypes(visitor, definition) {
  const { page, t } = visitor;
  const used = nodesOf(definition).map(({ type }) => type);
  expect(used, 'the types in the form').toEqual(expect.arrayContaining(Object.keys(TYPES)));

  const pages = definition.children.flatMap(({ children = [] }) => children);
  for (const { key, type } of pages.filter((node) => node.type !== 'calculate')) {
    await ANSWERS[key]?.(visitor);
    await visitor.stop(`Form fill, ${type} ${key}`, visitor.button('common.next'));
    const bar = page.getByRole('progressbar', { name: t('fill.progress') });
    const progress = await bar.getAttribute('aria-valuenow');
    await visitor.press('common.next');
    await expect(bar).not.toHaveAttribute('aria-valuenow', progress);
  }
  await visitor.stop('Review', visitor.button('fill.finalize'));
  await visitor.stopAtDialog('Sections', visitor.button('fill.sections'));
  await visitor.press('fill.finalize');
  await expect(visitor.button('fill.finalize')).toBeHidden();
}
