import { parseOrNull } from './damaged';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);
const indexFormat = storedFormat(1);

// Below this many receipts outside the index, reading them costs less than rewriting it.
const REINDEX_AFTER = 50;

const newestFirst = (a, b) => b.sequence - a.sequence;

/**
 * The server's receipts, a file each: a submission's summary with its `hash` and `synced_at`.
 * A damaged one counts as none, and `onLost(id)` is called to have it fetched again.
 */
export function receiptFiles({ files, folder, onError }, onLost) {
  const pathOf = (id) => `${folder}/receipts/${id}`;
  const indexPath = `${folder}/receipt-index`;
  const ids = () => files.list(`${folder}/receipts`);
  const known = new Map();
  let loading;

  async function read(id) {
    const text = await files.readText(pathOf(id));
    const receipt = parseOrNull(format, text);
    if (text !== null && !receipt) {
      known.delete(id);
      await files.remove(pathOf(id));
      await onLost(id);
    }
    return receipt;
  }

  // The index is only a cache, which saves opening thousands of files.
  async function loadAll() {
    const index = parseOrNull(indexFormat, await files.readText(indexPath));
    const indexed = new Map(index?.receipts.map((receipt) => [receipt.id, receipt]));
    const found = await Promise.all((await ids()).map((id) => indexed.get(id) ?? read(id)));
    const receipts = found.filter(Boolean);
    for (const receipt of receipts) known.set(receipt.id, receipt);
    if (receipts.length - indexed.size >= REINDEX_AFTER)
      await files.write(indexPath, indexFormat.stringify({ receipts })).catch(onError);
  }

  return {
    ids,
    read,

    async write(receipt) {
      await files.write(pathOf(receipt.id), format.stringify(receipt));
      known.set(receipt.id, receipt);
    },

    /** Reads them all, once. From then on `list` is complete. */
    load: () => (loading = loading?.catch(loadAll) ?? loadAll()),
    list: () => [...known.values()].sort(newestFirst),
  };
}
