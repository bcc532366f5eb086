import pLimit from 'p-limit';
import { AppError } from '../utils/AppError';
import { skipUnreadable } from './damaged';
import { openDraftTexts } from './draftTexts';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

const summaryOf = ({ saved, ...summary }) => summary;
const newestFirst = (a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at);

/** Unfinished interviews. Reads and writes happen in the order in which they were asked for. */
export async function openDrafts(context, isFinalized) {
  const { clock, damaged, media, onChange } = context;
  const texts = await openDraftTexts(context);
  const inOrder = pLimit(1);
  const summaries = new Map();
  const waitingSaves = new Map();
  const finalized = new Set();

  async function read(id) {
    if (finalized.has(id)) return null;
    const erase = () => texts.remove(id);
    return damaged.parse(format, await texts.read(id), { id, kind: 'draft', erase });
  }

  async function requireUnfinalized(id) {
    if (await isFinalized(id)) throw new AppError('already_finalized');
  }

  async function write({ id, survey_id, label, ...rest }) {
    if (!summaries.has(id)) await requireUnfinalized(id);
    if (damaged.has(id)) throw new AppError('damaged_record');
    const updated_at = new Date(clock.now()).toISOString();
    const draft = { id, survey_id, label, ...rest, updated_at };
    await texts.write(id, format.stringify(draft));
    summaries.set(id, summaryOf(draft));
    onChange('drafts');
  }

  async function enlist(id) {
    const draft = await read(id).catch(skipUnreadable);
    if (draft) summaries.set(id, summaryOf(draft));
    return Boolean(draft);
  }

  function unlist(id) {
    if (summaries.delete(id)) onChange('drafts');
  }

  await Promise.all(
    texts.ids().map(async (id) => {
      if (await isFinalized(id)) finalized.add(id);
      else await enlist(id);
    }),
  );

  return {
    list: () => [...summaries.values()].sort(newestFirst),

    read: (id) => inOrder(read, id).finally(() => damaged.has(id) && unlist(id)),

    /** Resolves once this state or a later one is stored. Saves that pile up become one write. */
    save(draft) {
      const { id } = draft;
      const waiting = waitingSaves.get(id) ?? {};
      waitingSaves.set(id, waiting);
      waiting.draft = draft;
      waiting.written ??= inOrder(() => {
        waitingSaves.delete(id);
        return write(waiting.draft);
      });
      return waiting.written;
    },

    remove: (id) =>
      inOrder(async () => {
        // From Finalize on, the media under this id is the submission's.
        await requireUnfinalized(id);
        await texts.remove(id);
        unlist(id);
        await media.removeAll(id);
      }),

    /** Ends a draft, if `writeSubmission` succeeds. No save can come between the two. */
    supersede: (id, writeSubmission) =>
      inOrder(async () => {
        await writeSubmission();
        finalized.add(id);
        unlist(id);
      }),

    /** The superseded drafts that are still stored. */
    leftoverIds: () => texts.ids().filter((id) => finalized.has(id)),
    removeLeftover: texts.remove,

    /** Makes a leftover a draft again, and resolves to whether it can be read. */
    reinstate(id) {
      finalized.delete(id);
      return enlist(id);
    },

    allSaved: () => inOrder(() => {}),

    async bytesUsed() {
      const stored = await Promise.all(texts.ids().map(texts.read));
      return new TextEncoder().encode(stored.join('')).length;
    },
  };
}
