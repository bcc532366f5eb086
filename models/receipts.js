import { parseOrNull } from './damaged';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);
const indexFormat = storedFormat(1);

// Below this many receipts outside the index, reading them costs less than rewriting it.
const REINDEX_AFTER = 50;

const newestFirst = (a, b) => b.sequence - a.sequence;

/** The server's receipts, a file each: a submission's summary with its `hash` and `synced_at`. */
export function receiptFiles({ files, folder, onError }) {
  const pathOf = (id) => `${folder}/receipts/${id}`;
  const indexPath = `${folder}/receipt-index`;
  const ids = () => files.list(`${folder}/receipts`);
  const known = new Map();
  let loading;

  // Without its receipt a submission is sent again, which brings a new one.
  async function read(id) {
    const text = await files.readText(pathOf(id));
    const receipt = parseOrNull(format, text);
    if (text !== null && !receipt) await files.remove(pathOf(id));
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

    async list() {
      loading = loading?.catch(loadAll) ?? loadAll();
      await loading;
      return [...known.values()].sort(newestFirst);
    },
  };
}
