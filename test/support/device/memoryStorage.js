const under = (map, prefix) => [...map.keys()].filter((key) => key.startsWith(prefix));

/** device/files and device/records, in memory. */
export function memoryStorage() {
  const stored = new Map();
  const texts = new Map();

  const files = {
    write: async (path, content) => void stored.set(path, Buffer.from(content)),
    append: (path, bytes) =>
      files.write(path, Buffer.concat([stored.get(path) ?? Buffer.alloc(0), bytes])),
    readText: async (path) => stored.get(path)?.toString() ?? null,
    readBytes: async (path) => stored.get(path) ?? null,
    async open(path) {
      const bytes = stored.get(path);
      const read = async (start, length) => bytes.subarray(start, start + length);
      return bytes ? { size: bytes.length, read } : null;
    },
    list: async (folder) =>
      under(stored, `${folder}/`)
        .map((path) => path.slice(folder.length + 1))
        .filter((name) => !name.includes('/')),
    remove: async (path) => void stored.delete(path),
    removeFolder: async (folder) =>
      under(stored, `${folder}/`).forEach((path) => stored.delete(path)),
    folderBytes: async (folder) =>
      under(stored, `${folder}/`).reduce((sum, path) => sum + stored.get(path).length, 0),
    freeBytes: async () => 1e9,
  };

  const records = {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    remove: async (key) => void texts.delete(key),
    keys: async (prefix) => under(texts, prefix),
  };

  return { files, records };
}

/** The same storage, with each call passed to `around(perform, { name, path })`. */
export function interceptStorage(storage, around) {
  const intercept = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        (path, ...rest) => around(() => method(path, ...rest), { name, path }),
      ]),
    );
  return { files: intercept(storage.files), records: intercept(storage.records) };
}
