import { useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';

export const describeFinding = (t, { code, params }) =>
  t(`engine.${code}`, { ...params, defaults: [{ scope: `builder.warnings.${code}` }] });

/** The first problem and warning in a field of the selected node, and their words. */
export function useFinding(field) {
  const { t } = useTranslator();
  const firstOf = (kind) => (state) =>
    state.findings[kind].find(
      (found) => found.field === field && (found.key ?? null) === state.selected,
    );
  const problem = useEditorState(firstOf('problems'));
  const warning = useEditorState(firstOf('warnings'));
  return {
    problem,
    error: problem && describeFinding(t, problem),
    warning: warning && describeFinding(t, warning),
  };
}
