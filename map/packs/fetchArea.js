import { millisecondsInDay } from 'date-fns/constants';
import { requirePackSize, tilesCovering } from '../../functions/contract/region.js';
import { AppError } from '../../utils/AppError';
import { requireRoom } from './room';

const REFRESH_AFTER_MS = 30 * millisecondsInDay;
const TILES_AT_ONCE = 6;
const LARGEST_TILE_BYTES = 500_000;
const SAMPLED_TILES = 8;
const WAIT_STEP_MS = 500;

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** The area's number of tiles and, from a sample of them, about how many bytes they take. */
export async function estimateArea(mapbox, { bounds, mapbox: choice }) {
  requirePackSize(bounds, choice);
  const { count, at } = tilesCovering(bounds, choice.max_zoom);
  const sample = await Promise.all(
    times(SAMPLED_TILES, (index) =>
      mapbox.tile(choice.style, ...at(Math.floor(((index + 0.5) * count) / SAMPLED_TILES))),
    ),
  );
  const sampledBytes = sample.reduce((sum, tile) => sum + (tile?.length ?? 0), 0);
  return { tiles: count, bytes: Math.round((sampledBytes * count) / SAMPLED_TILES) };
}

export const isDueForRefresh = ({ area, fetched_at }, clock) =>
  Boolean(area) && Math.abs(clock.now() - Date.parse(fetched_at)) >= REFRESH_AFTER_MS;

/** Fetches an area's tiles from Mapbox. A refresh replaces them one by one, so the map stays whole. */
export async function fetchArea({ id, area }, { packs, mapbox, clock, shouldPause, onProgress }) {
  if (!mapbox) throw new AppError('mapbox_not_set_up');
  const { style, max_zoom } = area.mapbox;
  const { count, at } = tilesCovering(area.bounds, max_zoom);
  let done = packs.get(id).done % count;

  async function fetchNextTiles() {
    await requireRoom(packs, TILES_AT_ONCE * LARGEST_TILE_BYTES);
    if (done === 0) {
      const tileset = { ...(await mapbox.tileset(style)), bounds: area.bounds, max_zoom };
      await packs.update(id, { tileset });
    }
    const addresses = times(Math.min(TILES_AT_ONCE, count - done), (index) => at(done + index));
    const tiles = await Promise.all(addresses.map((address) => mapbox.tile(style, ...address)));
    for (const [index, tile] of tiles.entries()) await packs.writeTile(id, addresses[index], tile);
    done += tiles.length;
    const finished = done === count && { fetched_at: new Date(clock.now()).toISOString() };
    await packs.update(id, { done, ...finished });
    onProgress(done, count);
  }

  try {
    while (done < count && !shouldPause()) {
      if (mapbox.isBusy()) await new Promise((resolve) => clock.after(WAIT_STEP_MS, resolve));
      else
        await fetchNextTiles().catch(
          (error) => error.code === 'mapbox_busy' || Promise.reject(error),
        );
    }
  } finally {
    await packs.update(id, { bytes: await packs.bytesUsed(id) });
  }
}
