import pLimit from 'p-limit';
import { parseOrNull } from './damaged';

/** A small file that is also held in memory. A change shows only once it is stored. */
export async function openStateFile(files, path, format, initial) {
  let state = parseOrNull(format, await files.readText(path)) ?? initial;
  const inOrder = pLimit(1);

  return {
    get: () => state,

    /** Merges in what `getChanges(state)` gives, and resolves to whether that changed anything. */
    change: (getChanges) =>
      inOrder(async () => {
        const next = { ...state, ...getChanges(state) };
        const text = format.stringify(next);
        if (text === format.stringify(state)) return false;
        await files.write(path, text);
        state = next;
        return true;
      }),
  };
}
