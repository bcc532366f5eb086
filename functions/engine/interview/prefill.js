// Answers that a new interview takes from earlier ones, perhaps of another version of the form.
import { answersTo } from '../definition/answers.js';
import { toOperand } from '../expression/read.js';
import { isRecord, own } from '../json.js';
import { parseEntry, unlessFlawed } from '../types/values.js';
import { applyDefaults } from './defaults.js';
import { appendInstance, fullFlaw, touch } from './instances.js';
import { keep } from './scope.js';
import { setRaw } from './size.js';

// A choice may have left the list since. It is still what was answered.
const ANY_CHOICE = { has: () => true };

const withAnyChoice = (asked) => ({
  ...asked,
  list: ANY_CHOICE,
  columns: asked.columns?.map(withAnyChoice),
});

const fitting = (node, answer) =>
  node.type ? unlessFlawed(parseEntry(withAnyChoice(node), answer)) : null;

const hasBaseline = (node) => (node.children ? node.children.some(hasBaseline) : node.isBaseline);

function copyInstances(cell, instances) {
  for (const answers of instances.filter(isRecord)) {
    if (fullFlaw(cell)) return;
    const instance = appendInstance(cell);
    applyDefaults(instance);
    copyBaseline(instance, answers);
    touch(instance);
    keep(cell, 'copied', instance.index + 1);
  }
}

/** An answer that no longer fits its question is left out, so that the question is asked. */
export function copyBaseline(scope, baseline) {
  for (const node of scope.level.nodes) {
    const answer = own(baseline, node.key);
    if (answer === undefined || !hasBaseline(node)) continue;
    if (node.inner && Array.isArray(answer)) copyInstances({ node, scope }, answer);
    const value = fitting(node, answer);
    if (value === null) continue;
    setRaw({ node, scope }, value);
    keep({ node, scope }, 'copied', 1);
  }
}

/** Keeps what `${last-saved#key}` reads, so that later interviews do not alter this one. */
export function copyLastSaved(root, answers) {
  for (const node of root.state.form.lastSaved) {
    const repeats = node.level.chain.slice(1).map(({ repeat }) => repeat.key);
    const value = fitting(node, answersTo(answers, repeats, node.key)[0]);
    if (value !== null) keep({ node, scope: root }, 'last', toOperand(node, value));
  }
}
