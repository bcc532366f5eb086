import {
  countWaiting,
  PAGE_SIZE,
  withNewest,
  withOlder,
} from '../../../stores/responses/responseList';

/** The page whose newest submission is the `top`th, which arrived at `top` milliseconds. */
const pageFrom = (top) =>
  Array.from({ length: Math.min(top, PAGE_SIZE) }, (_, age) => ({
    id: top - age,
    synced_at: { toMillis: () => top - age },
  }));

const ids = ({ rows }) => rows.map(({ id }) => id);
const downFrom = (top) => Array.from({ length: top }, (_, age) => top - age);

test('arrivals and older pages join into one list, with no row twice and none skipped', () => {
  const first = withNewest(null, pageFrom(70));
  const grown = withNewest(first, pageFrom(100));
  const whole = withOlder(grown, first.rows.at(-1), pageFrom(20));
  expect(countWaiting(grown, first)).toBe(30);
  expect(ids(whole)).toEqual(downFrom(100));
  expect(whole).toMatchObject({ hasMore: false, wholeSince: 71 });
});

test('a short list that outgrows a page stays whole', () => {
  const list = withNewest(withNewest(null, pageFrom(40)), pageFrom(60));
  expect(ids(list)).toEqual(downFrom(60));
  expect(list).toMatchObject({ hasMore: false, wholeSince: 0 });
});

test('after more than a page of arrivals the list starts afresh, and ignores a late page', () => {
  const first = withNewest(null, pageFrom(70));
  const fresh = withNewest(first, pageFrom(200));
  expect(ids(fresh)).toEqual(downFrom(200).slice(0, PAGE_SIZE));
  expect(fresh).toMatchObject({ hasMore: true, wholeSince: 201 });
  expect(withOlder(fresh, first.rows.at(-1), pageFrom(20))).toBe(fresh);
});
