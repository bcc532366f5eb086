import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../../utils/AppError';
import { extensionOf } from '../../utils/extensionOf';
import { storedFormat } from '../storedFormat';

/** `{ org_id, org_name, owner_id, owner_name, exported_at, submissions, damaged, lost_files }` */
export const MANIFEST = 'backup.json';
export const manifestFormat = storedFormat(1);

export const recordPath = (id) => `submissions/${id}.json`;
export const mediaPath = (file, record) =>
  `media/${record.id}/${file.id}.${extensionOf(file.mime)}`;

// The answers are spread out for a person to read, and fold back into the text that was hashed.
export const recordText = (record) =>
  JSON.stringify({ ...record, answers: JSON.parse(record.answers) }, null, 2);

export function parseRecordText(text) {
  const record = JSON.parse(text);
  return { ...record, answers: JSON.stringify(record.answers) };
}

export function requireBackupSize(bytes, file) {
  if (bytes > LIMITS.backupBytes)
    throw new AppError('backup_too_large', { file, limit: LIMITS.backupBytes / 1e9 });
}
