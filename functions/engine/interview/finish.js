// Looks at the interview as a whole.
import { Flaw } from '../Flaw.js';
import { jsonBytes } from '../json.js';
import { LIMITS } from '../limits.js';
import { parseEntry } from '../types/values.js';
import { refreshVolatile } from './edits.js';
import { pathOf } from './paths.js';
import { shownInstances } from './scope.js';
import { isTooLarge, setRaw, TOO_LARGE } from './size.js';
import { describeAt, flawAt } from './validate.js';

/** Every cell in form order, hidden ones too. */
function forEachCell(scope, visit) {
  for (const node of scope.level.nodes) {
    visit({ node, scope });
    if (node.inner) for (const instance of scope.raws[node.slot]) forEachCell(instance, visit);
  }
}

const errorOf = (cell, flaw) => ({ path: pathOf(cell), ...describeAt(cell, flaw) });

// Where the answer that passed the limit is hidden or calculated, the longest one shown stands in.
function sizeError({ root, form }) {
  let longest = { cell: { node: form.nodes[0], scope: root }, bytes: 0 };
  forEachCell(root, (cell) => {
    const { node, scope } = cell;
    if (!node.type?.isAsked || !scope.shown[node.slot]) return;
    const bytes = jsonBytes(scope.raws[node.slot] ?? 0);
    if (bytes > longest.bytes) longest = { cell, bytes };
  });
  return errorOf(longest.cell, TOO_LARGE);
}

export function errorsIn(state) {
  const errors = [];
  forEachCell(state.root, (cell) => {
    const flaw = flawAt(cell);
    if (flaw) errors.push(errorOf(cell, flaw));
  });
  if (isTooLarge(state) && !errors.some(({ code }) => code === TOO_LARGE.code))
    errors.push(sizeError(state));
  return errors;
}

export function mediaHeld({ root }) {
  const files = [];
  forEachCell(root, ({ node, scope }) => {
    const file = node.type?.isMedia ? parseEntry(node, scope.raws[node.slot]) : null;
    if (file && !(file instanceof Flaw)) files.push(file);
  });
  return files;
}

function answersIn(scope) {
  const answers = {};
  for (const node of scope.level.nodes) {
    const value = scope.values[node.slot];
    if (node.inner && value > 0) answers[node.key] = shownInstances(node, scope).map(answersIn);
    else if (node.type?.holdsAnswer && value !== null) answers[node.key] = value;
  }
  return answers;
}

export function finalize(state) {
  forEachCell(state.root, (cell) => {
    if (cell.node.question.type !== 'end') return;
    setRaw(cell, state.now());
    state.agenda.add(cell.node, cell.scope);
  });
  refreshVolatile(state);

  const errors = errorsIn(state);
  if (errors.length > 0) return { errors };
  const answers = answersIn(state.root);
  // The running total leaves out brackets and a shape's measures, and takes keys for ASCII.
  return jsonBytes(answers) > LIMITS.answerBytes ? { errors: [sizeError(state)] } : { answers };
}
