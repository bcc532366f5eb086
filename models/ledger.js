import { v4 as uuid } from 'uuid';
import { openStateFile } from './stateFile';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

/**
 * Counts what has been finalized here, by survey and version, without reading the submissions.
 * The server counts by the ledger's `id` too, which tells this device's work from another's.
 */
export async function openLedger({ files, folder, onChange }) {
  const empty = { id: null, sequence: 0, counts: {}, latest: {} };
  const file = await openStateFile(files, `${folder}/ledger`, format, empty);
  const countsOf = (surveyId) => file.get().counts[surveyId] ?? {};

  return {
    id: () => file.get().id,
    latestId: (surveyId) => file.get().latest[surveyId],
    total: (surveyId) => Object.values(countsOf(surveyId)).reduce((sum, count) => sum + count, 0),
    versions: (surveyId) => Object.keys(countsOf(surveyId)).map(Number),

    /** What to stamp on a new submission, which comes after the one numbered `previous`. */
    async nextStamp(previous) {
      await file.change(({ id }) => ({ id: id ?? uuid() }));
      const { id, sequence } = file.get();
      return { ledger_id: id, sequence: Math.max(sequence, previous) + 1 };
    },

    /** Counts a submission once, however often it is given. They must come in order. */
    async count({ id, ledger_id, sequence, survey_id, version }) {
      const changed = await file.change((ledger) => {
        if (ledger_id !== ledger.id || sequence <= ledger.sequence) return {};
        // A record that a flat battery turned back into a draft has been counted before.
        if (ledger.latest[survey_id] === id) return { sequence };
        const before = countsOf(survey_id);
        const after = { ...before, [version]: (before[version] ?? 0) + 1 };
        return {
          sequence,
          counts: { ...ledger.counts, [survey_id]: after },
          latest: { ...ledger.latest, [survey_id]: id },
        };
      });
      if (changed) onChange('forms');
    },
  };
}
