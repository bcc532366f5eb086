import fc from 'fast-check';
import { changedEntities } from '../../../functions/contract/queries/entities.js';
import { entityPages, PAGE_SIZE } from '../../../models/entityPages';
import { interceptStorage, memoryStorage } from '../../support/device/memoryStorage.js';
import { isIndexed } from '../../support/indexes.js';

const change = fc.record({
  from: fc.nat(1500),
  count: fc.integer({ min: 1, max: PAGE_SIZE }),
  diesAtWrite: fc.nat(12),
});

async function apply(pages, { from, count }, stamp) {
  const rows = Array.from({ length: count }, (_, index) => [`e${from + index}`, stamp]);
  await pages.append(rows, Object.fromEntries(rows), { cursor: stamp });
  await pages.compact();
  return rows;
}

test('each entity keeps its newest row and baseline, wherever the app dies', async () => {
  const property = fc.asyncProperty(
    fc.array(change, { minLength: 1, maxLength: 10 }),
    async (changes) => {
      const disk = memoryStorage();
      const expected = new Map();
      for (const [stamp, next] of changes.entries()) {
        let writes = 0;
        const dying = interceptStorage(disk, (perform, { name }) =>
          name !== 'readText' && writes++ >= next.diesAtWrite
            ? Promise.reject(new Error('died'))
            : perform(),
        );
        await apply(entityPages(dying.files, 'e'), next, stamp).catch(({ message }) =>
          expect(message).toBe('died'),
        );
        for (const row of await apply(entityPages(disk.files, 'e'), next, stamp))
          expected.set(row[0], row);
      }

      const pages = entityPages(disk.files, 'e');
      expect([...(await pages.current()).values()].sort()).toEqual([...expected.values()].sort());
      for (const { from } of changes)
        expect((await pages.find(`e${from}`)).baseline).toBe(expected.get(`e${from}`)[1]);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

test('revisiting every entity does not make the store grow', async () => {
  const { files } = memoryStorage();
  const pages = entityPages(files, 'e');
  for (const stamp of [1, 2, 3]) await apply(pages, { from: 0, count: PAGE_SIZE }, stamp);
  expect((await files.list('e')).sort()).toEqual(['3.baselines', '3.rows', 'state']);
});

test('a damaged page is reported, and resets the download', async () => {
  const { files } = memoryStorage();
  await apply(entityPages(files, 'e'), { from: 0, count: 3 }, 1);
  await files.write('e/1.rows', '{"rows":[["e0"');
  const pages = entityPages(files, 'e');
  await expect(pages.current()).rejects.toThrow('entities_damaged');
  expect(await pages.state()).toMatchObject({ cursor: null, complete: false });
});

test('the query for changed entities has its index', () => {
  expect(isIndexed(changedEntities('org', 'survey'))).toBe(true);
});
