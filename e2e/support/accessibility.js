import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything serious or critical that axe finds on the page as it is now. */
export async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, name).toEqual([]);
}

// Runs in the page. axe checks the label of whatever has a role, and takes the rest for plain text.
function findMouseOnlyControls() {
  const CONTROLS =
    'a[href], button, input, select, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=tab]';
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isMouseOnly = (element) =>
    element.matches(CONTROLS)
      ? element.tabIndex < 0 && !element.ariaDisabled && !element.disabled
      : getComputedStyle(element).cursor === 'pointer' && !element.closest(CONTROLS);
  return [...front.querySelectorAll('*')]
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && isMouseOnly(element),
    )
    .map((element) => element.outerHTML.slice(0, 300));
}

/** Fails on anything that can be clicked, but has no role or is out of the Tab key's reach. */
export async function expectOperable(page, name) {
  expect.soft(await page.evaluate(findMouseOnlyControls), name).toEqual([]);
}
