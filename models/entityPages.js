import { AppError } from '../utils/AppError';
import { parseOrNull } from './damaged';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);
const NOTHING_YET = { pages: [], cursor: null, complete: false };

export const PAGE_SIZE = 1000;

/**
 * One survey's downloaded entities. Changes go into the last page and outdate the rows of earlier
 * ones, so a change never rewrites the whole. A row is an array that starts with the entity's id.
 * Baselines are in a file beside their page, since a list needs none of them. Call one at a time.
 */
export function entityPages(files, folder) {
  const statePath = `${folder}/state`;
  const write = (name, content) => files.write(`${folder}/${name}`, format.stringify(content));
  // Each page's rows by its number, once they have been read.
  let loaded = null;

  async function clear() {
    loaded = null;
    await files.remove(statePath);
    await files.removeFolder(folder);
  }

  async function read(name) {
    const content = parseOrNull(format, await files.readText(`${folder}/${name}`));
    if (content) return content;
    // With the cursor gone, the next sync downloads them all again.
    await clear();
    throw new AppError('entities_damaged');
  }

  const state = async () => parseOrNull(format, await files.readText(statePath)) ?? NOTHING_YET;
  const rowsOf = async (page) => loaded?.get(page) ?? (await read(`${page}.rows`)).rows;
  const baselinesOf = async (page) => (await read(`${page}.baselines`)).baselines;

  async function load() {
    const { pages } = await state();
    loaded ??= new Map(await Promise.all(pages.map(async (page) => [page, await rowsOf(page)])));
    return loaded;
  }

  async function append(rows, baselines, progress) {
    const before = await state();
    const pages = new Set(before.pages);
    if (rows.length) {
      const last = before.pages.at(-1) ?? 0;
      const hasRoom = last > 0 && (await rowsOf(last)).length + rows.length <= PAGE_SIZE;
      const page = hasRoom ? last : last + 1;
      const kept = hasRoom ? (await rowsOf(page)).filter(([id]) => !(id in baselines)) : [];
      await write(`${page}.baselines`, {
        baselines: { ...(hasRoom && (await baselinesOf(page))), ...baselines },
      });
      await write(`${page}.rows`, { rows: [...kept, ...rows] });
      loaded?.set(page, [...kept, ...rows]);
      pages.add(page);
    }
    await write('state', { ...before, ...progress, pages: [...pages] });
  }

  /** Each entity's newest row, by id. */
  async function current() {
    const byId = new Map();
    for (const rows of (await load()).values()) for (const row of rows) byId.set(row[0], row);
    return byId;
  }

  return {
    state,
    append,
    current,
    clear,

    async find(id) {
      for (const [page, rows] of [...(await load())].reverse()) {
        const row = rows.find((candidate) => candidate[0] === id);
        if (row) return { row, baseline: (await baselinesOf(page))[id] };
      }
      return null;
    },

    /** Frees the pages that are mostly outdated, moving their other rows to the end. */
    async compact() {
      const byId = await current();
      for (const [page, rows] of [...loaded].slice(0, -1)) {
        const live = rows.filter((row) => byId.get(row[0]) === row);
        if (live.length * 2 > rows.length) continue;
        const baselines = await baselinesOf(page);
        await append(live, Object.fromEntries(live.map(([id]) => [id, baselines[id]])));
        const after = await state();
        await write('state', { ...after, pages: after.pages.filter((other) => other !== page) });
        loaded.delete(page);
        for (const part of ['rows', 'baselines']) await files.remove(`${folder}/${page}.${part}`);
      }
    },
  };
}
