import { assignmentDocId, entityDocId, versionDocId } from '../contract/ids.js';
import { db } from '../core/database.js';
import { incompleteFiles } from '../media/files.js';
import { readVersion } from './versionCache.js';

function pathsOf({ record, credit }) {
  const { id, survey_id, entity_id } = record;
  return {
    stored: `submissions/${id}`,
    survey: `surveys/${survey_id}`,
    assignment: `assignments/${assignmentDocId(survey_id, credit.member_id)}`,
    ...(entity_id && { entity: `entities/${entityDocId(survey_id, entity_id)}` }),
  };
}

async function readSnapshots(items) {
  const paths = [...new Set(items.flatMap((item) => Object.values(pathsOf(item))))];
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  return new Map(paths.map((path, index) => [path, snapshots[index]]));
}

const incompleteMediaOf = ({ id, org_id, survey_id, owner_id, media }) =>
  incompleteFiles(media, { org_id, survey_id, owner_id, kind: 'answer', parent_id: id });

/** What the database says about each record, read in one round trip. */
export async function readFacts(items) {
  const forEachRecord = (read) => Promise.all(items.map(({ record }) => read(record)));
  const [snapshots, versions, incompleteMedia] = await Promise.all([
    readSnapshots(items),
    forEachRecord(({ survey_id, version }) => readVersion(versionDocId(survey_id, version))),
    forEachRecord(incompleteMediaOf),
  ]);

  return items.map((item, index) => {
    const paths = pathsOf(item);
    const snapshot = (name) => snapshots.get(paths[name]);
    const survey = snapshot('survey').data();
    return {
      stored: snapshot('stored').data(),
      storedAt: snapshot('stored').updateTime,
      survey: survey?.org_id === item.record.org_id ? survey : undefined,
      assignment: snapshot('assignment').data(),
      entitySnapshot: snapshot('entity'),
      version: versions[index],
      incompleteMedia: incompleteMedia[index],
    };
  });
}
