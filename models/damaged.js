const UNREADABLE = ['damaged_record', 'newer_format'];

export const isUnreadable = (error) => UNREADABLE.includes(error.code);

/** Reads a record that can be made again, from the other files or from the server. */
export function parseOrNull(format, text) {
  try {
    return format.parse(text);
  } catch (error) {
    if (isUnreadable(error)) return null;
    throw error;
  }
}

// Drafts and submissions store these fields first, so they usually outlive a cut.
const salvage = (text, field) => text.match(new RegExp(`"${field}":"([^"\\\\]*)`))?.[1] ?? null;

/**
 * The drafts and submissions that cannot be read. Each stays where it is, with its media, and is
 * left out of everything else. An item is `{ id, kind, survey_id, label, code }`.
 */
export function damagedRecords({ media, onChange }) {
  const found = new Map();

  async function erase(id) {
    await found.get(id).erase();
    found.delete(id);
    onChange('damaged');
  }

  return {
    list: () => [...found.values()].map(({ item }) => item),
    has: (id) => found.has(id),
    isJustNewer: (id) => found.get(id).item.code === 'newer_format',

    /** The stored text, exactly as it was found. */
    rawText: (id) => found.get(id).text,

    /** Parses a stored record. One that is unreadable is set aside before the error is thrown. */
    parse(format, text, { id, kind, erase }) {
      try {
        return format.parse(text);
      } catch (error) {
        if (!isUnreadable(error)) throw error;
        const [survey_id, label] = ['survey_id', 'label'].map((field) => salvage(text, field));
        found.set(id, { item: { id, kind, survey_id, label, code: error.code }, text, erase });
        onChange('damaged');
        throw error;
      }
    },

    /** Removes the stored text, and leaves the media. */
    erase,

    async discard(id) {
      await erase(id);
      await media.removeAll(id);
    },
  };
}

/** For a promise's `catch`, where a record that has been set aside should not stop the others. */
export function skipUnreadable(error) {
  if (!isUnreadable(error)) throw error;
  return null;
}
