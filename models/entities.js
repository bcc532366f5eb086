import pLimit from 'p-limit';
import { sortKey } from '../utils/entityOrder';
import { skipUnreadable } from './damaged';
import { entityPages } from './entityPages';

const fromRow = ([id, sort_key, label, lat, lon, visit_count, last_visit_at]) => ({
  id,
  sort_key,
  label,
  lat,
  lon,
  visit_count,
  last_visit_at,
  unsent: false,
});

/**
 * The monitored entities: those downloaded, and on top of them this device's own submissions, so
 * that one can be registered and revisited with no sync between. A downloaded row counts only the
 * visits made on other devices, so none is counted twice, whatever has reached the server.
 */
export function entityFiles({ files, folder, onChange }, { submissions, forms, ledger }) {
  const inOrder = pLimit(1);
  const bySurvey = new Map();

  function withPages(surveyId, action) {
    if (!bySurvey.has(surveyId))
      bySurvey.set(surveyId, entityPages(files, `${folder}/entities/${surveyId}`));
    return inOrder(action, bySurvey.get(surveyId));
  }

  const ownVisits = async (surveyId) =>
    (await submissions.list())
      .filter(({ survey_id }) => survey_id === surveyId)
      .sort((a, b) => a.sequence - b.sequence);

  function toRow({ id, label, lat, lon, visit_count, ledgers, last_visit_at }) {
    const elsewhere = visit_count - (ledgers[ledger.id()] ?? 0);
    return [id, sortKey(label), label, lat, lon, elsewhere, Date.parse(last_visit_at)];
  }

  async function baselineOf({ id }) {
    const record = await submissions.read(id).catch(skipUnreadable);
    if (!record) return {};
    const { baselineIn } = await import('../functions/engine/index.js');
    const definition = await forms.definition(record.survey_id, record.version);
    return baselineIn(definition, JSON.parse(record.answers)).baseline;
  }

  return {
    /** Each `{ id, sort_key, label, lat, lon, visit_count, last_visit_at, unsent }`, unsorted. */
    async list(surveyId) {
      const [rows, visits] = await Promise.all([
        withPages(surveyId, (pages) => pages.current()),
        ownVisits(surveyId),
      ]);
      const visited = new Map();
      for (const { id, entity_id, label, location, finalized_at, status } of visits) {
        if (id === entity_id && !rows.has(id))
          rows.set(id, [
            id,
            sortKey(label),
            label,
            location?.lat ?? null,
            location?.lon ?? null,
            0,
            0,
          ]);
        if (!rows.has(entity_id)) continue;
        const entity = visited.get(entity_id) ?? fromRow(rows.get(entity_id));
        entity.visit_count += 1;
        entity.last_visit_at = Math.max(entity.last_visit_at, Date.parse(finalized_at));
        entity.unsent ||= status !== 'synced';
        visited.set(entity_id, entity);
      }
      return Array.from(rows.values(), (row) => visited.get(row[0]) ?? fromRow(row));
    },

    /** `{ id, label, baseline }`, or null. A later visit adds only answers that the baseline lacks. */
    async read(surveyId, id) {
      const stored = await withPages(surveyId, (pages) => pages.find(id));
      const visits = (await ownVisits(surveyId)).filter(({ entity_id }) => entity_id === id);
      const known = stored ? fromRow(stored.row) : visits.find((visit) => visit.id === id);
      if (!known) return null;
      const added = await Promise.all(visits.map(baselineOf));
      return {
        id,
        label: known.label,
        baseline: Object.assign({}, ...added.reverse(), stored && JSON.parse(stored.baseline)),
      };
    },

    /** `{ cursor, complete }` of the survey's download. */
    progress: (surveyId) => withPages(surveyId, (pages) => pages.state()),

    /** Stores the server's documents, and only then the download's `progress`. */
    async store(surveyId, documents, progress) {
      const listed = documents.filter(({ baseline }) => baseline);
      const rows = listed.map(toRow);
      const baselines = Object.fromEntries(listed.map(({ id, baseline }) => [id, baseline]));
      await withPages(surveyId, (pages) => pages.append(rows, baselines, progress));
    },

    /** Ends a download that changed something. */
    async settle(surveyId) {
      await withPages(surveyId, (pages) => pages.compact());
      onChange('entities');
    },

    drop: (surveyId) => withPages(surveyId, (pages) => pages.clear()),
    bytesUsed: () => files.folderBytes(`${folder}/entities`),
  };
}
