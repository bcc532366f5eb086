import { expect } from '@playwright/test';

// Runs in the page.
function findMisfits() {
  const SMALLEST_TARGET = 44;
  const CONTROLS =
    'button, input, select, textarea, [role=checkbox], [role=radio], [role=slider], [role=tab]';
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...front.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const misfits = [];
  const report = (fault, element) =>
    misfits.push(`${fault}: ${element.ariaLabel ?? element.textContent}`);

  for (const element of shown(`${CONTROLS}, [dir=auto]`)) {
    const { left, right } = element.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) report('off the side', element);
    const endsInDots = getComputedStyle(element).textOverflow === 'ellipsis';
    const scrollsItself = element.matches('input, select, textarea');
    const isTooWide = element.scrollWidth > element.clientWidth + 1;
    const isTooTall = element.matches(CONTROLS) && element.scrollHeight > element.clientHeight + 1;
    if ((isTooWide || isTooTall) && !endsInDots && !scrollsItself) report('clipped', element);
  }

  const scrolled = shown('*').map((element) => [element, element.scrollTop]);
  for (const control of shown(CONTROLS)) {
    control.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < SMALLEST_TARGET) report('too small', control);
    const hit = document.elementFromPoint(x + width / 2, y + height / 2);
    if (!control.contains(hit) && !control.ariaDisabled) report('out of reach', control);
  }
  for (const [element, top] of scrolled) {
    // A script can scroll what a finger cannot.
    if (Math.abs(element.scrollTop - top) > 1 && getComputedStyle(element).overflowY === 'hidden')
      report('cannot be scrolled', element);
    element.scrollTop = top;
  }
  return misfits;
}

/** Fails on sideways overflow, clipped text, and a control that a thumb could not hit. */
export const expectToFit = (page, name) =>
  expect
    .configure({ soft: true, timeout: 3000 })
    .poll(() => page.evaluate(findMisfits), name)
    .toEqual([]);
