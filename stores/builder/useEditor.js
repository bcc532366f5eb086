import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSubscription } from '../useLoad';
import { autosave } from './autosave';
import { keeperOf, openDraft } from './drafts';
import { createEditor, selectedIn } from './editor';
import { watchFindings } from './findings';

export const EditorContext = createContext(null);

async function openEditor(survey) {
  const keeper = keeperOf(survey.id);
  const editor = createEditor(await openDraft(keeper, survey));
  editor.store.setState({ survey });
  const findings = watchFindings(editor);
  return { ...editor, findings, saver: autosave(editor, keeper), uploads: new Set() };
}

function closeEditor({ findings, saver }) {
  findings.stop();
  return saver.stop();
}

/** The user's draft of a survey in an editor, which saves and checks it until the screen closes. */
export function useOpenEditor(survey) {
  const [surveyOnArrival] = useState(survey);
  const state = useSubscription(
    useCallback(
      (onData, onError) => {
        const opening = openEditor(surveyOnArrival);
        opening.then(onData, onError);
        return () => opening.then(closeEditor, onError);
      },
      [surveyOnArrival],
    ),
  );
  useEffect(() => state.data?.store.setState({ survey }), [state.data, survey]);
  return state;
}

export const useEditor = () => useContext(EditorContext);
export const useEditorState = (selector) => useStore(useEditor().store, selector);
export const useDefinition = (field) => useEditorState(({ draft }) => draft.definition[field]);
export const useSelected = (field) => useEditorState((state) => selectedIn(state)[field]);

/** `[value, set]` for a field of the selected node. Edits in a row are one step of undo. */
export function useNodeField(field) {
  const editor = useEditor();
  return [useSelected(field), (value, run = field) => editor.set({ [field]: value }, run)];
}
