import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../AppError.js';

/** Refuses a file by its size alone, before it is read into memory. */
export function checkFileSize({ name, size }) {
  if (size > LIMITS.workbookBytes)
    throw new AppError('workbook_too_large', { file: name, limit: LIMITS.workbookBytes / 1e6 });
}
