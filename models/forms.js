import { mediaKey } from '../functions/contract/media.js';
import { AppError } from '../utils/AppError';
import { parseOrNull } from './damaged';
import { openStateFile } from './stateFile';
import { storedFormat } from './storedFormat';

const catalogFormat = storedFormat(1);
const versionFormat = storedFormat(1);

export const openCatalog = ({ files, folder }) =>
  openStateFile(files, `${folder}/catalog`, catalogFormat, { forms: {}, last_sync: null });

/** The surveys that this device knows, and a file for each form version that it holds. */
export function formFiles({ files, folder, media, damaged, onChange }, parts) {
  const { catalog, ledger, drafts, queue } = parts;
  const pathOf = (surveyId, version) => `${folder}/forms/${surveyId}/${version}`;
  // An interview that has just opened needs its version before it has a draft to say so.
  const opened = new Set();

  const describe = ({ collected_elsewhere, ...form }) => ({
    ...form,
    collected: collected_elsewhere + ledger.total(form.survey_id),
    can_start: form.status === 'published' && form.version !== null,
  });

  const readVersion = async (path) => parseOrNull(versionFormat, await files.readText(path));

  async function update(survey_id, changes) {
    const unknown = { survey_id, version: null, languages: [], collected_elsewhere: 0 };
    const changed = await catalog.change(({ forms }) => ({
      forms: { ...forms, [survey_id]: { ...(forms[survey_id] ?? unknown), ...changes } },
    }));
    if (changed) onChange('forms');
  }

  function neededVersions(surveyId) {
    const records = [...drafts.list(), ...queue.list()];
    return [
      catalog.get().forms[surveyId].version,
      ...ledger.versions(surveyId),
      ...records.filter(({ survey_id }) => survey_id === surveyId).map(({ version }) => version),
    ];
  }

  async function imageIds(paths) {
    const versions = await Promise.all(paths.map(readVersion));
    return new Set(versions.flatMap((version) => version?.media ?? []).map(({ id }) => id));
  }

  return {
    list: () =>
      Object.values(catalog.get().forms)
        .map(describe)
        .sort((a, b) => a.title.localeCompare(b.title)),

    get(surveyId) {
      const form = catalog.get().forms[surveyId];
      return form && describe(form);
    },

    update,

    lastSync: () => catalog.get().last_sync,

    async setLastSync(last_sync) {
      await catalog.change(() => ({ last_sync }));
      onChange('lastSync');
    },

    async definition(surveyId, version) {
      const path = pathOf(surveyId, version);
      opened.add(path);
      const stored = await readVersion(path);
      if (stored) return stored.definition;
      // With a damaged file gone, Home says so and the next sync downloads it again.
      await files.remove(path);
      if (catalog.get().forms[surveyId]?.version === version)
        await update(surveyId, { version: null });
      throw new AppError('form_not_on_device', { version });
    },

    hasVersion: async (surveyId, version) => Boolean(await files.open(pathOf(surveyId, version))),

    /** Call it once the version's choice images are stored: this file means that it is whole. */
    saveVersion: (surveyId, version, content) =>
      files.write(pathOf(surveyId, version), versionFormat.stringify(content)),

    /** Removes a survey's versions that are neither current nor any local record's. */
    async prune(surveyId) {
      // A damaged record cannot say which version it needs.
      if (damaged.list().length) return;
      const toPath = (version) => pathOf(surveyId, version);
      const held = (await files.list(`${folder}/forms/${surveyId}`)).map(toPath);
      const isNeeded = (path) =>
        opened.has(path) || neededVersions(surveyId).map(toPath).includes(path);
      if (held.every(isNeeded)) return;

      const images = await imageIds(held);
      for (const path of held) if (!isNeeded(path)) await files.remove(path);
      const kept = await imageIds(held);
      for (const id of images) if (!kept.has(id)) await media.remove(mediaKey(surveyId, id));
    },
  };
}
