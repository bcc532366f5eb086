import { expect, test } from '@playwright/test';
import { DESKTOP } from '../support/browser.js';
import { tourAccount } from './account.js';
import { createTranslator, ROUTES } from './app.js';
import { tourDashboard } from './dashboard.js';
import { tourField } from './field.js';
import { VILLAGE } from './project.js';
import { Visitor } from './Visitor.js';

const WALKS = { account: tourAccount, field: tourField, dashboard: tourDashboard };

/** Each route is in exactly one. */
export const AREAS = Object.keys(WALKS);
export const PHONE_AREAS = ['account', 'field'];

function areaOf({ dashboard, access }) {
  if (dashboard) return 'dashboard';
  return Array.isArray(access) ? 'field' : 'account';
}

const routeOn = (page) =>
  page.evaluate(
    (paths) => paths.find((path) => new URLPattern({ pathname: `/${path}` }).test(location.href)),
    ROUTES.map(({ path }) => path).sort((a, b) => (a === '*') - (b === '*')),
  );

/**
 * Walks through an area's screens and main dialogs, with data on them, and calls
 * `inspect(page, name)` at each. It fails if a route of the area was left out. `language` is the
 * device's, `device` holds more options for its browser, and `reword` may change each form.
 */
export async function tour(area, { org, openPhone }, { inspect, language = 'en', device, reword }) {
  test.slow();
  const page = await openPhone(null, {
    locale: language,
    geolocation: VILLAGE,
    ...(!PHONE_AREAS.includes(area) && { viewport: DESKTOP }),
    ...device,
  });

  const visited = new Set();
  const visitor = new Visitor(page, createTranslator(language), async (_, name) => {
    visited.add(await routeOn(page));
    await inspect(page, name);
  });
  await WALKS[area](visitor, org, reword);

  const missed = ROUTES.filter((route) => areaOf(route) === area && !visited.has(route.path));
  expect(
    missed.map(({ name }) => name),
    `routes that e2e/tour/${area}.js leaves out`,
  ).toEqual([]);
}
