import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { hashFile } from '../../device/hashFile';
import { mediaKey } from '../../functions/contract/media.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { skipUnreadable } from '../damaged';
import {
  MANIFEST,
  manifestFormat,
  mediaPath,
  recordPath,
  recordText,
  requireBackupSize,
} from './layout';
import { tablesOf } from './tables';

/** The bytes of a ZIP of `[path, content]` entries. A `{ size, read }` is never whole in memory. */
async function* zipped(entries) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const [path, content] of entries) {
    const isText = typeof content === 'string';
    const entry = isText ? new ZipDeflate(path) : new ZipPassThrough(path);
    // A ZIP holds no date before 1980, and a flat battery sets the clock to 1970.
    entry.mtime = '2000-01-01';
    zip.add(entry);
    for (let start = 0; start < content.size; start += LIMITS.fileRangeBytes) {
      entry.push(await content.read(start, LIMITS.fileRangeBytes));
      yield* ready.splice(0);
    }
    entry.push(strToU8(isText ? content : ''), true);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}

async function* entriesOf({ damaged, forms, media }, records, manifest, member) {
  const lost_files = [];
  for (const record of records) {
    yield [recordPath(record.id), recordText(record)];
    for (const file of record.media) {
      const stored = await media.open(mediaKey(record.id, file.id));
      if (stored) yield [mediaPath(file, record), stored];
      if (!stored || (await hashFile(stored)) !== file.sha256) lost_files.push(file.id);
    }
  }
  for (const id of manifest.damaged) {
    yield [`damaged/${id}/record.txt`, damaged.rawText(id)];
    for (const fileId of await media.list(id))
      yield [`damaged/${id}/${fileId}`, await media.open(mediaKey(id, fileId))];
  }
  yield* tablesOf(forms, records, member);
  yield [MANIFEST, manifestFormat.stringify({ ...manifest, lost_files })];
}

/** Submissions and damaged records as a file for saveFile. They stay on the device, still queued. */
export async function writeBackup(workspace, ids, member, now) {
  const { submissions, damaged, orgId, userId } = workspace;
  const read = await Promise.all(ids.map((id) => submissions.read(id).catch(skipUnreadable)));
  const records = read.filter(Boolean);
  const exported_at = new Date(now).toISOString();
  const name = `backup-${exported_at.slice(0, 19).replace(/[T:]/g, '-')}.zip`;
  requireBackupSize(
    records
      .flatMap((record) => [record, ...record.media])
      .reduce((sum, { bytes }) => sum + bytes, 0),
    name,
  );

  const manifest = {
    org_id: orgId,
    org_name: member.org_name,
    owner_id: userId,
    owner_name: member.name,
    exported_at,
    submissions: records.map(({ id }) => id),
    damaged: ids.filter(damaged.has),
  };
  return {
    name,
    mime: 'application/zip',
    parts: zipped(entriesOf(workspace, records, manifest, member)),
  };
}
