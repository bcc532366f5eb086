import { useCallback } from 'react';
import { clearSyncedMedia, storageUse } from '../models/storageUse';
import { DOWNLOAD_STEPS } from '../sync/downloadSteps';
import { confirm, toast } from './feedback';
import { useField } from './field';
import { getTranslator } from './settings';
import { useAction } from './useAction';
import { useLoad } from './useLoad';

async function measure(workspace) {
  const parts = await Promise.all(
    DOWNLOAD_STEPS.map(async (step) => [step.name, await step.bytesUsed(workspace)]),
  );
  return { kinds: await storageUse(workspace), parts, free: await workspace.files.freeBytes() };
}

/** The workspace's use of storage, and the action that clears its synced media. */
export function useStorage() {
  const workspace = useField((state) => state.workspace);
  const use = useLoad(useCallback(() => measure(workspace), [workspace]));

  const clearing = useAction(async () => {
    const { t, formatBytes } = getTranslator();
    const size = formatBytes(use.data.kinds.syncedMedia);
    const question = {
      title: t('storage.clear'),
      body: t('storage.clearBody', { size }),
      action: t('storage.clearAction'),
    };
    if (!(await confirm(question))) return;
    await clearSyncedMedia(workspace).finally(use.retry);
    toast(t('storage.cleared'));
    useField.getState().sync?.request();
  });

  return { use, clearing };
}
