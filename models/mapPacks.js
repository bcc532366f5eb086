import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { localMediaStore } from './localMediaStore';
import { openStateFile } from './stateFile';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);
const NOTHING_YET = { done: 0, bytes: 0, tileset: null, fetched_at: null };
const opened = new WeakMap();

async function open({ files, folder }) {
  const root = `${folder}/maps`;
  const catalog = await openStateFile(files, `${root}/catalog`, format, { packs: [] });
  const folderOf = (id) => `${root}/${id}`;
  const tilePath = (id, address) => `${folderOf(id)}/${address.join('-')}`;
  const activity = new Map();
  const turns = new Map();
  const listeners = new Set();

  const list = () => catalog.get().packs.map((pack) => ({ ...pack, ...activity.get(pack.id) }));
  const announce = () => listeners.forEach((listener) => listener(list()));

  async function change(edit) {
    if (await catalog.change(({ packs }) => ({ packs: edit(packs) }))) announce();
  }

  const update = (id, changes) =>
    change((packs) => packs.map((pack) => (pack.id === id ? { ...pack, ...changes } : pack)));

  function inTurn(id, work) {
    if (!turns.has(id)) turns.set(id, pLimit(1));
    return turns.get(id)(work);
  }

  /** Pausing ends a download in progress, which must write no more once its folder is gone. */
  async function empty(id) {
    await update(id, { paused: true });
    await inTurn(id, async () => {
      activity.delete(id);
      await update(id, NOTHING_YET);
      await files.removeFolder(folderOf(id));
    });
  }

  return {
    ...{ list, update, inTurn, empty },
    get: (id) => list().find((pack) => pack.id === id),

    async add(plan) {
      const pack = { id: uuid(), paused: false, ...NOTHING_YET, ...plan };
      await change((packs) => [...packs, pack]);
      return pack;
    },

    async remove(id) {
      await empty(id);
      await change((packs) => packs.filter((pack) => pack.id !== id));
    },

    /** What is true of a pack only while the app runs: `downloading`, its progress, an `error`. */
    report(id, current) {
      activity.set(id, current);
      announce();
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(list());
      return () => listeners.delete(listener);
    },

    fileStore: (id) => localMediaStore(files, folderOf(id)),
    readTile: (id, address) => files.readBytes(tilePath(id, address)),
    writeTile: (id, address, bytes) =>
      bytes ? files.write(tilePath(id, address), bytes) : files.remove(tilePath(id, address)),
    bytesUsed: (id) => files.folderBytes(id ? folderOf(id) : root),
    freeBytes: () => files.freeBytes(),
  };
}

/**
 * A workspace's offline maps. A pack has a `name`, a `survey_id` unless the user added it, and
 * either a PMTiles `file` or an `area` of Mapbox tiles. `done` and `total` count the file's bytes
 * or the area's tiles, and `fetched_at` is set once it is whole.
 */
export function openMapPacks(workspace) {
  if (!opened.has(workspace)) {
    opened.set(workspace, open(workspace));
    opened.get(workspace).catch(() => opened.delete(workspace));
  }
  return opened.get(workspace);
}
