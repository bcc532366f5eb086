import { useCallback } from 'react';
import { AppError } from '../utils/AppError';
import { useField } from './field';
import { useLoad, useSubscription } from './useLoad';

/** The summary of every submission on the device, synced ones too, kept current. */
export function useSubmissions() {
  const workspace = useField((state) => state.workspace);
  return useSubscription(
    useCallback(
      (onData, onError) => {
        const load = () => workspace.submissions.list().then(onData, onError);
        load();
        return useField.subscribe((state, before) => state.outbox !== before.outbox && load());
      },
      [workspace],
    ),
  );
}

/** One submission as `{ record, definition, answers }`. */
export function useSubmission(id) {
  const workspace = useField((state) => state.workspace);
  return useLoad(
    useCallback(async () => {
      const record = await workspace.submissions.read(id);
      if (!record) throw new AppError('record_missing');
      const definition = await workspace.forms.definition(record.survey_id, record.version);
      return { record, definition, answers: JSON.parse(record.answers) };
    }, [workspace, id]),
  );
}
