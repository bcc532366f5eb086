import { randomUUID } from 'node:crypto';
import { publishVersion } from '../../../demo/client.js';
import { assignmentDocId, memberDocId, versionDocId } from '../../../functions/contract/ids.js';
import { db, docRef, readDoc } from '../../../functions/core/database.js';
import { photoForm } from '../../support/device/fieldTrip.js';
import { emulatorDatabase } from '../../support/device/simulatedPhone.js';
import { newOrg } from '../../support/org.js';

/** A member, and a plain and a monitoring survey assigned to them, made by the real functions. */
export async function makePattern() {
  const org = await newOrg();
  const { id, member_id } = org.enumerator;
  const surveys = [];
  for (const baseline of [false, true]) {
    const surveyId = await org.launch(photoForm({ baseline }));
    surveys.push({
      survey: await readDoc('surveys', surveyId),
      version: await readDoc('formVersions', versionDocId(surveyId, 1)),
      assignment: await readDoc('assignments', assignmentDocId(surveyId, member_id)),
    });
  }
  return { org, surveys, member: await readDoc('members', memberDocId(org.org_id, id)) };
}

export const readAll = async (collection, ids) =>
  ids.length
    ? (await db.getAll(...ids.map((id) => docRef(collection, id)))).map((doc) => doc.data())
    : [];

/** Two users and two surveys for one schedule, copied from the pattern in a single commit. */
export async function newWorld(pattern) {
  const { org_id, admin } = pattern.org;
  const batch = db.batch();
  const put = (collection, id, fields) => batch.create(docRef(collection, id), fields);
  const users = [0, 1].map(() => ({ id: randomUUID(), member_id: randomUUID() }));
  const assignments = [];

  for (const { id, member_id } of users)
    put('members', memberDocId(org_id, id), { ...pattern.member, id: member_id, user_id: id });
  const surveys = pattern.surveys.map(({ survey, version, assignment }) => {
    const survey_id = randomUUID();
    put('surveys', survey_id, { ...survey, id: survey_id });
    put('formVersions', versionDocId(survey_id, 1), { ...version, survey_id });
    for (const { member_id } of users) {
      assignments.push({ ...assignment, survey_id, member_id });
      put('assignments', assignmentDocId(survey_id, member_id), assignments.at(-1));
    }
    return { id: survey_id, is_monitoring: survey.is_monitoring, version: 1, isClosed: false };
  });
  await batch.commit();

  // The emulator is the slow part, and answers a query by scanning. So a document is read by its
  // id, and only once until it changes.
  const readings = new Map();
  const database = {
    readDoc(collection, id) {
      if (!readings.has(id)) readings.set(id, emulatorDatabase.readDoc(collection, id));
      return readings.get(id);
    },
    async readDocs({ collection, where }) {
      const matches = (doc) => doc && where.every(([field, , value]) => doc[field] === value);
      if (collection === 'assignments') return assignments.filter(matches);
      if (!readings.has(collection)) readings.set(collection, readCounts());
      return (await readings.get(collection)).filter(matches);
    },
  };
  const countIds = assignments.map((each) => assignmentDocId(each.survey_id, each.member_id));
  const readCounts = () => readAll('counts', countIds);

  return {
    ...{ org_id, users, surveys, database, readCounts },
    countsMayChange: () => readings.delete('counts'),

    async publish(survey) {
      const definition = photoForm({ baseline: survey.is_monitoring, extra: `q${survey.version}` });
      const base_version = survey.version;
      await publishVersion(admin, { org_id, survey_id: survey.id, definition, base_version });
      survey.version += 1;
      readings.delete(survey.id);
    },

    async closeOrReopen(survey) {
      const action = survey.isClosed ? 'surveys.reopen' : 'surveys.close';
      await admin.call(action, { org_id, survey_id: survey.id });
      survey.isClosed = !survey.isClosed;
      readings.delete(survey.id);
    },
  };
}
