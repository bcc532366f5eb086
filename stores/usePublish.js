import { useState } from 'react';
import { packDefinition, requireStorable } from '../functions/contract/packedDefinition.js';
import { toBase64 } from '../utils/base64';
import { callOrg } from './callOrg';
import { toast } from './feedback';
import { useTranslator } from './settings';
import { useAction } from './useAction';

/**
 * An action that publishes `getDraft()`, a `{ definition, base_version }`, if it gives one. Where that
 * would alter the meaning of collected data, it stops with those changes in `toConfirm`.
 */
export function usePublish(survey_id, getDraft, onPublished) {
  const { t } = useTranslator();
  const [waiting, setWaiting] = useState(null);

  const action = useAction(async (confirmedDraft) => {
    setWaiting(null);
    const draft = confirmedDraft ?? (await getDraft());
    if (!draft) return;
    try {
      const { version } = await callOrg('surveys.publish', {
        survey_id,
        definition: toBase64(requireStorable(packDefinition(draft.definition))),
        base_version: draft.base_version,
        confirmed: Boolean(confirmedDraft),
      });
      if (version === draft.base_version) toast(t('publish.unchanged', { version }), 'info');
      else toast(t('publish.done', { version }));
      onPublished?.(draft.base_version, version);
    } catch (error) {
      if (error.code !== 'meaning_changes') throw error;
      setWaiting({ draft, changes: error.params.changes });
    }
  });

  return {
    ...action,
    toConfirm: waiting && { changes: waiting.changes, after: waiting.draft.definition },
    confirm: () => action.run(waiting.draft),
    cancel: () => setWaiting(null),
  };
}
