import { useMemo } from 'react';
import { toast } from '../feedback';
import { getTranslator } from '../settings';
import { usePublish } from '../usePublish';
import { compare, useVersion } from '../versions';
import { useEditor, useEditorState } from './useEditor';

/** Exactly what is on screen. If something in it has to be fixed first, says so and gives null. */
export function soundDraft({ store, findings, showPane }) {
  findings.check();
  const { draft, badKey, findings: found } = store.getState();
  if (!badKey && found.problems.length === 0) return draft;
  showPane(badKey ? 'panel' : 'review');
  toast(getTranslator().t(badKey ? 'builder.fixKey' : 'builder.fixProblems'), 'danger');
  return null;
}

/** The builder's Publish, as usePublish gives it. It waits for choice images that are going up. */
export function useRelease(surveyId) {
  const editor = useEditor();
  const getDraft = () => Promise.all(editor.uploads).then(() => soundDraft(editor));
  return usePublish(surveyId, getDraft, editor.rebase);
}

/** How the draft differs from the current version, as a loading state. */
export function useComingChanges({ id, current_version }) {
  const published = useVersion(id, current_version);
  const definition = useEditorState(({ findings }) => findings.definition);
  const data = useMemo(
    () => published.data !== undefined && compare(published.data?.definition, definition),
    [published.data, definition],
  );
  return { ...published, data };
}
