import { AppError } from '../utils/AppError';

/** Reads and writes one kind of record as JSON that carries the version of its format. */
export const storedFormat = (version) => ({
  stringify: (record) => JSON.stringify({ ...record, format: version }),

  /** Null stays null: nothing was stored. */
  parse(text) {
    if (text === null) return null;
    let stored;
    try {
      stored = JSON.parse(text);
    } catch (cause) {
      throw new AppError('damaged_record', {}, { cause });
    }
    const { format, ...record } = stored ?? {};
    if (format !== version)
      throw new AppError(format > version ? 'newer_format' : 'damaged_record');
    return record;
  },
});
