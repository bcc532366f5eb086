// Turns the definition's tree into nodes. The form's top and each repeat are a level, and a node's
// slot is its place in the arrays that hold one instance of that level.
import { isBaseline, isContainer, isRepeat } from '../definition/tree.js';
import { Flaw } from '../Flaw.js';
import { isMissing, isRecord, isText } from '../json.js';
import { LIMITS } from '../limits.js';
import { TYPES } from '../types/index.js';
import { checkFields, reportBadField } from './fields.js';
import { addColumns, addValueRules, keyFlaw } from './questions.js';

/** The definition's field for each of a node's expressions. */
export const EXPRESSIONS = {
  relevant: 'relevant',
  calculation: 'calculation',
  count: 'repeat_count',
  filter: 'choice_filter',
  required: 'required',
  readOnly: 'read_only',
  constraint: 'constraint',
  initial: 'default',
  onTrigger: 'calculation',
};

export function createLevel(repeat) {
  const outer = repeat ? repeat.level.chain : [];
  const level = { repeat, depth: outer.length, chain: [], nodes: [] };
  level.chain = [...outer, level];
  return level;
}

export const createNode = (question, parent, level) => ({
  key: question.key,
  question,
  parent,
  level,
  slot: level.nodes.length,
  isBaseline: isBaseline(question),
  // A question's rules, choices and table columns.
  type: null,
  list: null,
  columns: null,
  // A container's nodes, and a repeat's own level.
  children: null,
  inner: null,
  // Expressions.
  relevant: null,
  required: null,
  readOnly: null,
  constraint: null,
  calculation: null,
  initial: null,
  filter: null,
  count: null,
  onTrigger: null,
  // The questions that name this one as their trigger.
  triggered: null,
  // False where nothing can make it read-only, which spares most answers that check.
  canLock: false,
  // The filter depends on its own answer, so it can refuse that answer but not blank it.
  isFilterCircular: false,
  rank: 0,
  // What reads this node from its own instance or outside, and what reads it from any instance.
  readers: null,
  farReaders: null,
});

function addContainer(build, node, depth) {
  const { question, key } = node;
  build.spend(1, LIMITS.formQuestions, 'too_many_groups');
  if (depth > LIMITS.formDepth) throw new Flaw('too_deep', { limit: LIMITS.formDepth });
  node.children = [];
  if (isRepeat(question)) {
    node.inner = createLevel(node);
    const [most, limit] = [question.max_repeats, LIMITS.repeatInstances];
    if (!isMissing(most) && !(Number.isInteger(most) && most >= 1 && most <= limit))
      build.report(key, 'max_repeats', new Flaw('bad_max_repeats', { limit }));
  } else if (question.repeat === true) {
    build.report(key, 'repeat', new Flaw('section_repeats'));
  }
  addChildren(build, question, node, node.inner ?? node.level, depth);
}

function addQuestion(build, node) {
  const { type } = node.question;
  build.spend(1, LIMITS.formQuestions, 'too_many_questions');
  node.type = isText(type) ? TYPES[type] : undefined;
  if (node.type === undefined) {
    build.report(node.key, 'type', new Flaw('unknown_type', { type: isText(type) ? type : '' }));
    // The rest of it, and whatever refers to it, is still checked.
    node.type = TYPES.text;
  }
  addValueRules(build, node, node.key);
  if (type === 'table') addColumns(build, node);
}

export function addChildren(build, container, parent, level, depth) {
  const { nodes, byKey } = build.form;
  if (!Array.isArray(container.children)) return;
  for (const item of container.children) {
    if (!isRecord(item)) {
      reportBadField(build, parent?.key, 'children');
      continue;
    }
    const node = createNode(item, parent, level);
    node.rank = nodes.push(node) - 1;
    level.nodes.push(node);
    parent?.children.push(node);

    const flaw = keyFlaw(node.key, byKey);
    if (flaw) build.report(node.key, 'key', flaw);
    else byKey.set(node.key, node);

    checkFields(build, item, node.key, isContainer(item));
    if (isContainer(item)) addContainer(build, node, depth + 1);
    else addQuestion(build, node);
  }
}
