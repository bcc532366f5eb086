import { tilesCovering } from '../../functions/contract/region.js';
import { openMapPacks } from '../../models/mapPacks';
import { fetchArea, isDueForRefresh } from './fetchArea';
import { fetchFile } from './fetchFile';

const PROGRESS_STEPS = 100;

export const areaPlan = (area) => ({
  area,
  total: tilesCovering(area.bounds, area.mapbox.max_zoom).count,
});

const plansOf = ({ region: { area, file } }) =>
  [file && { file, total: file.bytes }, area?.mapbox && areaPlan(area)].filter(Boolean);

const contentOf = ({ file, area }) =>
  file ? file.id : `${area.bounds} ${area.mapbox.style} ${area.mapbox.max_zoom}`;

const packsOf = (packs, form) =>
  packs.list().filter(({ survey_id }) => survey_id === form.survey_id);

const packFor = (packs, form, plan) =>
  packsOf(packs, form).find((pack) => contentOf(pack) === contentOf(plan));

/** The sync's download step for maps. `mapbox` is map/mapboxApi, or null without a token. */
export function packDownloads({ mapbox, clock }) {
  async function fetchPack(id, { packs, server, shouldPause, onProgress }) {
    const pack = packs.get(id);
    if (!pack || pack.paused || (pack.fetched_at && !isDueForRefresh(pack, clock))) return;
    let reportedStep;
    packs.report(id, { downloading: true });
    try {
      await (pack.file ? fetchFile : fetchArea)(pack, {
        ...{ packs, mapbox, clock, media: server.media },
        shouldPause: () => shouldPause() || packs.get(id).paused,
        onProgress(done, total) {
          const step = Math.floor((done / total) * PROGRESS_STEPS);
          if (step === reportedStep) return;
          reportedStep = step;
          packs.report(id, { downloading: true, done });
          if (!pack.fetched_at) onProgress?.(done, total);
        },
      });
      packs.report(id, {});
    } catch (error) {
      packs.report(id, { error });
      throw error;
    }
  }

  /** One pack's failure spares the others. */
  async function fetchAll(ids, context) {
    let failure;
    for (const id of ids)
      await context.packs
        .inTurn(id, () => fetchPack(id, context))
        .catch((error) => (failure ??= error));
    if (failure) throw failure;
  }

  async function isReady({ workspace, form }) {
    const packs = await openMapPacks(workspace);
    return plansOf(form).every((plan) => packFor(packs, form, plan)?.fetched_at);
  }

  async function drop({ workspace, form }, keptIds = []) {
    const packs = await openMapPacks(workspace);
    for (const { id } of packsOf(packs, form)) if (!keptIds.includes(id)) await packs.remove(id);
  }

  return {
    name: 'map',
    appliesTo: ({ region }) => Boolean(region?.file || region?.area?.mapbox),
    isReady,
    drop,

    /** A survey's earlier map stays until the one that replaces it is whole. */
    async download({ workspace, form, ...context }) {
      const packs = await openMapPacks(workspace);
      const ids = [];
      for (const plan of plansOf(form)) {
        const owner = { survey_id: form.survey_id, name: form.title };
        const { id } = packFor(packs, form, plan) ?? (await packs.add({ ...plan, ...owner }));
        await packs.update(id, owner);
        ids.push(id);
      }
      await fetchAll(ids, { packs, ...context });
      if (await isReady({ workspace, form })) await drop({ workspace, form }, ids);
    },

    /** The areas that the user added come after the surveys' maps. */
    async finish({ workspace, server, shouldPause }) {
      const packs = await openMapPacks(workspace);
      const ids = packs.list().flatMap(({ id, survey_id }) => (survey_id ? [] : [id]));
      await fetchAll(ids, { packs, server, shouldPause });
    },

    bytesUsed: async (workspace) => (await openMapPacks(workspace)).bytesUsed(),
  };
}
