import { openDB } from 'idb';

const STORE = 'files';
let opening;

function database() {
  opening ??= openDB('offline-data-collection', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    terminated: () => (opening = undefined),
  });
  return opening;
}

// Unasked, a browser may evict the data when the disk runs low.
navigator.storage.persist();

// A file is a run of parts under the keys [path, offset], so that appending rewrites nothing.
const partsOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const partsUnder = (folder) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

const readParts = async (range) => (await database()).getAll(STORE, range);

async function change(apply) {
  const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
  await Promise.all([apply(transaction.store), transaction.done]);
}

async function blobAt(path, type) {
  const parts = await readParts(partsOf(path));
  return parts.length ? new Blob(parts, { type }) : null;
}

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const fetchBlob = async (uri) => (await fetch(uri)).blob();

export const readerOf = (blob) => ({
  size: blob.size,
  read: (start, length) => bytesOf(blob.slice(start, start + length)),
});

export const openUri = async (uri) => ({ uri, ...readerOf(await fetchBlob(uri)) });

export const files = {
  write(path, content) {
    // A stored Blob stays on disk until a range of it is read.
    const part = typeof content === 'string' ? content : new Blob([content]);
    return change((store) =>
      Promise.all([store.delete(partsOf(path)), store.put(part, [path, 0])]),
    );
  },

  append: (path, bytes) =>
    change(async (store) => {
      const last = await store.openCursor(partsOf(path), 'prev');
      const end = last ? last.key[1] + new Blob([last.value]).size : 0;
      await store.put(new Blob([bytes]), [path, end]);
    }),

  async adopt(path, uri) {
    await files.write(path, await fetchBlob(uri));
    URL.revokeObjectURL(uri);
  },

  async readText(path) {
    const parts = await readParts(partsOf(path));
    if (parts.length === 1 && typeof parts[0] === 'string') return parts[0];
    return parts.length ? new Blob(parts).text() : null;
  },

  async readBytes(path) {
    const blob = await blobAt(path);
    return blob && bytesOf(blob);
  },

  async open(path) {
    const blob = await blobAt(path);
    return blob && readerOf(blob);
  },

  async url(path, mime) {
    const blob = await blobAt(path, mime);
    return blob && URL.createObjectURL(blob);
  },

  releaseUrl: (url) => URL.revokeObjectURL(url),

  async list(folder) {
    const keys = await (await database()).getAllKeys(STORE, partsUnder(folder));
    const names = keys.map(([path]) => path.slice(folder.length + 1));
    return [...new Set(names.filter((name) => !name.includes('/')))];
  },

  remove: (path) => change((store) => store.delete(partsOf(path))),

  removeFolder: (folder) => change((store) => store.delete(partsUnder(folder))),

  folderBytes: async (folder) => new Blob(await readParts(partsUnder(folder))).size,

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
