import { useCallback } from 'react';
import { areaPlan } from '../../map/packs/downloads';
import { openMapPacks } from '../../models/mapPacks';
import { refreshDownloads, useField } from '../field';
import { useSubscription } from '../useLoad';

/** The device's offline maps, kept current. Its `data` is `{ packs, list }`. */
export function usePacks() {
  const workspace = useField((state) => state.workspace);
  return useSubscription(
    useCallback(
      (onData, onError) => {
        if (!workspace) return void onData({ list: [] });
        const subscribing = openMapPacks(workspace).then(
          (packs) => packs.subscribe((list) => onData({ packs, list })),
          (error) => void onError(error),
        );
        return () => subscribing.then((unsubscribe) => unsubscribe?.());
      },
      [workspace],
    ),
  );
}

async function changePacks(change) {
  await change(await openMapPacks(useField.getState().workspace));
  refreshDownloads();
}

export const addPack = (name, area) =>
  changePacks((packs) => packs.add({ name, ...areaPlan(area) }));

export const setPackPaused = ({ id }, paused) =>
  changePacks((packs) => packs.update(id, { paused }));

/** A survey's pack stays listed, empty and paused, or the next sync would fetch it again. */
export const deletePack = ({ id, survey_id }) =>
  changePacks((packs) => (survey_id ? packs.empty(id) : packs.remove(id)));
