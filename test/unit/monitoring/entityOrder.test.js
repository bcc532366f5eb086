import fc from 'fast-check';
import { byLabel, firstByLabel, sortKey } from '../../../utils/entityOrder.js';

const entitiesOf = (labels) => labels.map((label, id) => ({ id, label, sort_key: sortKey(label) }));

test('numbers go by their value, whatever the case and accents', () => {
  const entities = entitiesOf(['House 10', 'Well', 'house 9', 'École']);
  expect(firstByLabel(entities, 3).map(({ label }) => label)).toEqual([
    'École',
    'house 9',
    'House 10',
  ]);
});

test('the first few are those that sorting all would give, so that none moves as more are shown', () => {
  const labels = fc.array(fc.stringMatching(/^[ab1]{0,3}$/), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(labels.map(entitiesOf), fc.integer({ min: 1, max: 20 }), (entities, count) => {
      expect(firstByLabel(entities, count)).toEqual(entities.toSorted(byLabel).slice(0, count));
    }),
    { seed: 1 },
  );
});
