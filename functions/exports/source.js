import { versionDocId } from '../contract/ids.js';
import { unpackDefinition } from '../contract/packedDefinition.js';
import { responsesToExport } from '../contract/queries/responses.js';
import { membersOf } from '../contract/queries/team.js';
import { buildQuery, db, docRef, readDocs } from '../core/database.js';

const FIELDS = [
  'id',
  'version',
  'label',
  'member_id',
  'entity_id',
  'started_at',
  'finalized_at',
  'synced_at',
  'flags',
  'recovered_by',
  'answers',
];

export async function readVersions({ survey_id, from_version, to_version }) {
  const refs = Array.from({ length: to_version - from_version + 1 }, (_, offset) =>
    docRef('formVersions', versionDocId(survey_id, from_version + offset)),
  );
  return (await db.getAll(...refs)).map((doc) => ({
    version: doc.get('version'),
    definition: unpackDefinition(doc.get('definition')),
  }));
}

// One stream is one snapshot: the SDK resumes a broken one at the same read time. So whatever
// arrives meanwhile, no record is missed or met twice.
export const streamSubmissions = (selection) =>
  buildQuery(responsesToExport(selection))
    .select(...FIELDS)
    .stream();

const BATCH_WEIGHT = 500_000;

/**
 * The selected submissions, their answers still as text, in lists that stay small in memory however
 * long the answers are, and however many blanks a row of `width` cells has.
 */
export async function* readSubmissions(selection, width) {
  const members = await readDocs(membersOf(selection.org_id));
  const names = new Map(members.map(({ id, name }) => [id, name]));
  let batch = [];
  let weight = 0;
  for await (const doc of streamSubmissions(selection)) {
    const submission = doc.data();
    weight += submission.answers.length + width;
    batch.push(
      Object.assign(submission, {
        enumerator: names.get(submission.member_id),
        received_at: submission.synced_at.toDate().toISOString(),
      }),
    );
    if (weight < BATCH_WEIGHT) continue;
    yield batch;
    batch = [];
    weight = 0;
  }
  yield batch;
}
