import { openUri } from '../device/files';
import { tempFiles } from '../device/tempFiles';
import { localMediaStore } from './localMediaStore';

/** A local MediaStore whose captures stay temporary files, all dropped by `clear`. */
export function scratchMediaStore() {
  const uris = new Map();

  function remove(path) {
    if (uris.has(path)) tempFiles.remove(uris.get(path));
    uris.delete(path);
  }

  const files = {
    adopt: (path, uri) => uris.set(path, uri),
    open: (path) => (uris.has(path) ? openUri(uris.get(path)) : null),
    url: (path) => uris.get(path) ?? null,
    releaseUrl() {},
    remove,
  };
  return { ...localMediaStore(files, 'scratch'), clear: () => [...uris.keys()].forEach(remove) };
}
