import { STAFF } from '../../../functions/contract/roles.js';
import { readDocs } from '../../../functions/core/database.js';
import { watchResponsePoints } from '../../../map/responsePoints.js';
import { expectOnlyRoles } from '../../support/callers.js';
import { isIndexed } from '../../support/indexes.js';
import { newOrg } from '../../support/org.js';
import { launchPlaces, submitPlaces } from '../../support/places.js';

let org;
let survey;
beforeEach(async () => {
  org = await newOrg();
  survey = await launchPlaces(org);
});

const submitMany = (length, lat) =>
  submitPlaces(
    org.enumerator,
    survey,
    Array.from({ length }, (_, lon) => ({ lat, lon })),
  );

const pointsFor = (account, input) =>
  account.call('surveys.responsePoints', { ...survey, ...input });

test("only staff get the points, and only their own org's", async () => {
  await submitMany(1, 0);
  await expectOnlyRoles(org, STAFF, 'surveys.responsePoints', () => survey);
  const other = await newOrg();
  expect(await pointsFor(other.admin, { org_id: other.org_id })).toEqual({ points: [] });
});

test('pages hold each response once, without its answers, and follow the filters', async () => {
  await submitMany(7, 0);
  const points = [];
  let after;
  do {
    const page = await pointsFor(org.viewer, { limit: 3, after });
    points.push(...page.points);
    after = page.next;
  } while (after);
  expect(points.map(({ lon }) => lon).sort()).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(Object.keys(points[0])).toEqual(['id', 'lat', 'lon', 'label', 'member_id', 'time']);
  expect(points[0].lat).toBe(0);
  for (const filter of [{ version: 2 }, { member_id: org.admin.member_id }, { before: 1000 }])
    expect(await pointsFor(org.viewer, filter)).toEqual({ points: [] });
});

test('the live map misses nothing of a burst that outruns its listener', async () => {
  const call = jest.fn(org.viewer.call);
  let listener;
  let report;
  const watchDocs = (query, onDocs) => {
    listener = { query, onDocs };
    return () => {};
  };
  watchResponsePoints(
    { watchDocs, call },
    survey,
    (points) => report(points.length),
    (error) => report(error),
  );
  const countAfterSnapshot = () =>
    new Promise((resolve) => {
      report = resolve;
      readDocs(listener.query).then(listener.onDocs);
    });
  expect(isIndexed(listener.query)).toBe(true);

  for (const [arriving, total, calls] of [
    [5, 5, 0],
    [70, 75, 1],
    [3, 78, 1],
    [45, 123, 2],
  ]) {
    await submitMany(arriving, total / 10);
    expect([await countAfterSnapshot(), call.mock.calls.length]).toEqual([total, calls]);
  }
});
