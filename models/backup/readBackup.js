import { strFromU8 } from 'fflate';
import { unzip } from 'unzipit';
import { hashFile } from '../../device/hashFile';
import { hashRecord } from '../../functions/contract/submissionRecord.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../../utils/AppError';
import {
  MANIFEST,
  manifestFormat,
  mediaPath,
  parseRecordText,
  recordPath,
  requireBackupSize,
} from './layout';

async function openArchive({ name, size, read }) {
  if (strFromU8(await read(0, 2), true) !== 'PK')
    throw new AppError('not_a_backup', { file: name });
  const { entries } = await unzip({ getLength: async () => size, read }).catch((cause) => {
    throw new AppError('backup_cut_short', { file: name }, { cause });
  });
  // A backup that was unpacked and zipped again has a folder around it.
  const manifestPath = Object.keys(entries).find((path) => path.split('/').at(-1) === MANIFEST);
  if (!manifestPath) throw new AppError('not_a_backup', { file: name });

  /** What `take` makes of a part's bytes. If it gives nothing, or fails, the part is broken. */
  return async function readPart(part, take) {
    const broken = (cause) => new AppError('backup_broken', { file: name, part }, { cause });
    const entry = entries[manifestPath.slice(0, -MANIFEST.length) + part];
    if (!entry || entry.size > LIMITS.fileBytes) throw broken();
    const taken = await entry
      .arrayBuffer()
      .then((buffer) => take(new Uint8Array(buffer)))
      .catch((error) => Promise.reject(error.code === 'newer_format' ? error : broken(error)));
    if (!taken) throw broken();
    return taken;
  };
}

function takeManifest(bytes) {
  const manifest = manifestFormat.parse(strFromU8(bytes));
  return (
    [manifest.submissions, manifest.damaged, manifest.lost_files].every(Array.isArray) && manifest
  );
}

/**
 * Opens a backup of the org, given as `{ name, size, read }`, and checks every hash in it, so that
 * a bad one is refused before anything is sent. Gives `{ manifest, records, openMedia }`.
 */
export async function readBackup(file, orgId) {
  requireBackupSize(file.size, file.name);
  const readPart = await openArchive(file);
  const manifest = await readPart(MANIFEST, takeManifest);
  if (manifest.org_id !== orgId)
    throw new AppError('backup_of_other_org', { file: file.name, org: String(manifest.org_name) });

  function takeRecord(bytes) {
    const record = parseRecordText(strFromU8(bytes));
    return record.org_id === orgId && hashRecord(record) === record.hash && record;
  }

  /** Null for a file that the device had already lost. */
  async function openMedia(media, record) {
    if (manifest.lost_files.includes(media.id)) return null;
    return readPart(mediaPath(media, record), async (bytes) => {
      const opened = {
        ...media,
        size: bytes.length,
        read: async (start, length) => bytes.slice(start, start + length),
      };
      return (await hashFile(opened)) === media.sha256 && opened;
    });
  }

  const records = [];
  for (const id of manifest.submissions) {
    const record = await readPart(recordPath(id), takeRecord);
    for (const media of record.media) await openMedia(media, record);
    records.push(record);
  }
  return { manifest, records, openMedia };
}
