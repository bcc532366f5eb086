import { hasBaseline } from '../../functions/contract/dataShapes.js';
import { compileForm, formWarnings } from '../../functions/engine/index.js';
import { listUsers } from './formWide';

const PAUSE_MS = 400;

// Whether a survey follows entities is fixed by its first version.
function monitoringWarnings(definition, { current_version, is_monitoring }) {
  if (current_version === 0 || hasBaseline(definition) === is_monitoring) return [];
  return [{ code: is_monitoring ? 'baseline_gone' : 'baseline_unused' }];
}

// A shared list is edited through a question that uses it, so its problems lead there.
function problemsIn(definition) {
  const users = listUsers(definition);
  return compileForm(definition).problems.map((problem) => {
    const [key] = (problem.field === 'lists' && users.get(problem.params?.list)) || [];
    return key ? { ...problem, key, field: 'list' } : problem;
  });
}

/**
 * Keeps the editor's `findings`, `{ definition, problems, warnings }`, in step with its draft
 * whenever typing pauses. `check` finds the problems at once.
 */
export function watchFindings({ store }) {
  let timer;

  function warn() {
    const { findings, survey } = store.getState();
    const { definition } = findings;
    const warnings = [...monitoringWarnings(definition, survey), ...formWarnings(definition)];
    store.setState({ findings: { ...findings, warnings } });
  }

  function check() {
    clearTimeout(timer);
    const { draft, findings = { warnings: [] } } = store.getState();
    const { definition } = draft;
    if (findings.definition !== definition)
      store.setState({ findings: { ...findings, definition, problems: problemsIn(definition) } });
    // In a task of its own, so that a keystroke never waits for both.
    timer = setTimeout(warn);
  }

  const stopWatching = store.subscribe(({ draft }, before) => {
    if (draft === before.draft) return;
    clearTimeout(timer);
    timer = setTimeout(check, PAUSE_MS);
  });
  check();

  return {
    check,
    stop() {
      clearTimeout(timer);
      stopWatching();
    },
  };
}
