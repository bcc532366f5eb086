import { AppError } from '../utils/AppError';

// As a browser, Android's files, Android's SQLite and iOS each put it.
const FULL = /QuotaExceeded|ENOSPC|No space left|SQLITE_FULL|disk is full|(enough|out of) space/i;

const explained =
  (write) =>
  async (...args) => {
    try {
      return await write(...args);
    } catch (cause) {
      const isFull = FULL.test(`${cause.name} ${cause.message}`);
      throw isFull ? new AppError('storage_full', {}, { cause }) : cause;
    }
  };

/** The same storage, whose writes say in plain words when there is no room. */
export const explainFullDisk = ({ files, records }) => ({
  files: {
    ...files,
    write: explained(files.write),
    append: explained(files.append),
    adopt: explained(files.adopt),
  },
  records: { ...records, write: explained(records.write) },
});
