import { parseOrNull } from './damaged';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

const UNTRIED = { attempts: 0, error: null, next_try_at: null };

/**
 * The submissions that have no receipt, in the order of their `sequence`. Memory changes first,
 * so that they can still be sent from a full disk. An entry that is lost is made again from its file.
 */
export async function openQueue({ records, folder, onChange }) {
  const prefix = queuePrefix(folder);
  const stored = await Promise.all((await records.keys(prefix)).map(records.read));
  const readable = stored.map((text) => parseOrNull(format, text)).filter(Boolean);
  const entries = new Map(readable.map((entry) => [entry.id, entry]));

  function put(entry) {
    entries.set(entry.id, entry);
    onChange('queue');
    return records.write(prefix + entry.id, format.stringify(entry));
  }

  return {
    list: () => [...entries.values()].sort((a, b) => a.sequence - b.sequence),
    has: (id) => entries.has(id),
    add: (summary) => put({ ...summary, ...UNTRIED, files_sent: 0 }),

    async update(id, getChanges) {
      const entry = entries.get(id);
      if (entry) await put({ ...entry, ...getChanges(entry) });
    },

    /** Gives the failed entries that pass the test a fresh set of tries. */
    retry: (test) =>
      Promise.all(
        [...entries.values()]
          .filter((entry) => entry.error && test(entry))
          .map((entry) => put({ ...entry, ...UNTRIED })),
      ),

    remove(...ids) {
      for (const id of ids) entries.delete(id);
      if (ids.length) onChange('queue');
      return Promise.all(ids.map((id) => records.remove(prefix + id)));
    },
  };
}

export const queuePrefix = (folder) => `${folder}/queue/`;
