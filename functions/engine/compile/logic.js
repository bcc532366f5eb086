// Parses every expression, and points each key in it at its node.
import { isComputedDefault } from '../definition/fields.js';
import { REFERENCE } from '../definition/references.js';
import { hasWords } from '../definition/translate.js';
import { FUNCTIONS } from '../expression/functions/index.js';
import { parse, partsOf } from '../expression/parse.js';
import { compilePattern } from '../expression/patterns.js';
import { Flaw } from '../Flaw.js';
import { isMissing, isText } from '../json.js';
import { LIMITS } from '../limits.js';
import { listNamed } from './lists.js';
import { createNode } from './nodes.js';

function callFlaw(build, { name, args, position }) {
  if (name === 'regex' && args[1].kind === 'literal') {
    const { flaw, steps } = compilePattern(String(args[1].value));
    build.spend(steps, LIMITS.formPatternSteps, 'too_many_patterns');
    return flaw && new Flaw(flaw.code, flaw.params, { position });
  }
  if (name !== 'indexed-repeat') return null;
  const [{ key, target }, ...others] = args;
  const stray = others.find(
    (arg) => arg.kind === 'key' && !target.level.chain.includes(arg.target.inner),
  );
  return stray && new Flaw('not_in_repeat', { key, repeat: stray.key }, { position });
}

/** Gives `{ tree, parts, isVolatile }`, or `{ flaws }`. */
function link(build, text, isFilter) {
  const tree = parse(text, isFilter);
  if (tree instanceof Flaw) return { flaws: [tree] };
  const parts = partsOf(tree);
  const flaws = [];
  let isVolatile = false;

  // Backwards, so that a call is checked after its arguments have their nodes.
  for (let at = parts.length - 1; at >= 0; at--) {
    const part = parts[at];
    const { kind, key, position } = part;
    if (key !== undefined) {
      part.target = build.form.byKey.get(key);
      if (!part.target) flaws.unshift(new Flaw('unknown_key', { key }, { position }));
      else if (kind === 'last-saved') build.form.lastSaved.add(part.target);
    } else if (kind === 'call') {
      const flaw = flaws.length === 0 && callFlaw(build, part);
      if (flaw) flaws.push(flaw);
      isVolatile ||= FUNCTIONS.get(part.name).isVolatile === true;
    } else if (kind === 'position') {
      isVolatile = true;
    } else if (kind === 'list') {
      part.target = listNamed(build, part.name);
      if (!part.target) flaws.unshift(new Flaw('unknown_list', { list: part.name }, { position }));
    } else if (kind === 'column' && part.list) {
      part.name = listNamed(build, part.list.name)?.columnNamed(part.name);
      isVolatile ||= part.name === 'label';
    }
  }
  return flaws.length > 0 ? { flaws } : { tree, parts, isVolatile };
}

function expressionIn(build, node, field) {
  const given = node.question[field];
  const text = given === true ? 'true()' : typeof given === 'number' ? String(given) : given;
  if (!hasWords(text)) return null;
  // An expression past its own limit is refused unread, and by name.
  const length = Math.min(text.length, LIMITS.expressionLength);
  build.spend(length, LIMITS.formLogicLength, 'too_much_logic');

  // A tree means the same wherever it stands, so questions share it. A filter reads differently.
  const isFilter = field === 'choice_filter';
  const known = isFilter ? build.filters : build.expressions;
  let expression = known.get(text);
  if (!expression) known.set(text, (expression = link(build, text, isFilter)));
  if (!expression.flaws) return expression;
  for (const flaw of expression.flaws) build.report(node.key, field, flaw);
  return null;
}

function compileTrigger(build, node) {
  const { trigger } = node.question;
  const report = (...flaw) => build.report(node.key, 'trigger', new Flaw(...flaw));
  node.onTrigger = expressionIn(build, node, 'calculation');
  if (/[^\s,]/.test(trigger.replace(REFERENCE, ''))) return report('bad_trigger');
  for (const [, isLastSaved, key] of trigger.matchAll(REFERENCE)) {
    const source = build.form.byKey.get(key);
    if (!source) report('unknown_key', { key });
    else if (isLastSaved || !source.type?.isAsked) report('bad_trigger', { key });
    else (source.triggered ??= []).push(node);
  }
}

function compileNode(build, node) {
  const { question } = node;
  if (question.relevant) node.relevant = expressionIn(build, node, 'relevant');
  if (question.read_only) node.readOnly = expressionIn(build, node, 'read_only');
  if (node.inner) node.count = expressionIn(build, node, 'repeat_count');
  if (node.children) return;

  if (question.required) node.required = expressionIn(build, node, 'required');
  if (question.constraint) node.constraint = expressionIn(build, node, 'constraint');
  if (hasWords(question.trigger)) compileTrigger(build, node);
  else if (question.calculation) node.calculation = expressionIn(build, node, 'calculation');
  if (node.type.hasChoices) node.filter = expressionIn(build, node, 'choice_filter');
  if (isText(question.default) && isComputedDefault(question.default))
    node.initial = expressionIn(build, node, 'default');
  if (
    question.type === 'calculate' &&
    !hasWords(question.calculation) &&
    !hasWords(question.trigger) &&
    isMissing(question.default)
  )
    build.report(node.key, 'calculation', new Flaw('no_calculation'));
}

export function compileLogic(build) {
  const { form, definition } = build;
  form.nodes.forEach((node) => {
    compileNode(build, node);
    const { readOnly, calculation, isBaseline, parent } = node;
    node.canLock = Boolean(readOnly || calculation || isBaseline || parent?.canLock);
  });

  const name = createNode({ instance_name: definition.instance_name }, null, form.top);
  name.calculation = expressionIn(build, name, 'instance_name');
  if (name.calculation) form.instanceName = name;

  for (const { key, field, text } of build.textsWithKeys) {
    for (const [, isLastSaved, named] of text.matchAll(REFERENCE)) {
      if (!form.byKey.has(named)) build.report(key, field, new Flaw('unknown_key', { key: named }));
      else if (isLastSaved) form.lastSaved.add(form.byKey.get(named));
    }
  }
}
