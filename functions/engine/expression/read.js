// How an expression sees the interview.
import { translate } from '../definition/translate.js';
import { commonScope, recall, shownInstances } from '../interview/scope.js';
import { toText } from './convert.js';

/** A stored value as expressions see it: lists and places become ODK's text for them. */
export function toOperand(node, value) {
  if (value === null || value === undefined) return '';
  return typeof value === 'object' ? node.type.toText(value, node) : value;
}

function collect(target, scope, list) {
  if (scope.level === target.level) {
    if (target.inner) for (let left = scope.values[target.slot]; left > 0; left--) list.push('');
    else if (scope.shown[target.slot]) list.push(toOperand(target, scope.values[target.slot]));
  } else {
    const { repeat } = target.level.chain[scope.level.depth + 1];
    for (const instance of shownInstances(repeat, scope)) collect(target, instance, list);
  }
  return list;
}

/** The answer in the same instance or one around it; from outside its repeat, a list. */
export function read(target, from) {
  const scope = from.level === target.level ? from : commonScope(target, from);
  if (scope.level !== target.level || target.inner) return collect(target, scope, []);
  return toOperand(target, scope.values[target.slot]);
}

/** The answer in chosen instances, counted from 1. A repeat not named gives its own or first. */
export function readIndexed(target, numberByRepeat, from) {
  const ownScopes = [];
  for (let around = from; around; around = around.parent) ownScopes[around.level.depth] = around;

  let scope = from.state.root;
  for (const level of target.level.chain.slice(1)) {
    const own = ownScopes[level.depth];
    const usual = own?.level === level && own.parent === scope ? own.index + 1 : 1;
    scope = scope.raws[level.repeat.slot][(numberByRepeat.get(level.repeat) ?? usual) - 1];
    if (!scope) return '';
  }
  return read(target, scope);
}

/** The number of the instance around the container that is so many levels up. */
export function positionOf({ node, scope }, levels) {
  let container = node;
  for (let up = 0; up < levels && container; up++) container = container.parent;
  if (!container) return 1;
  let instance = scope;
  while (instance.level !== (container.inner ?? container.level)) instance = instance.parent;
  return instance.index + 1;
}

export const readLastSaved = (node, state) => recall({ node, scope: state.root }, 'last') ?? '';

/** The columns that every choice has. */
export const OWN_COLUMNS = ['value', 'name', 'label'];

/** A column of a choice, as text. XLSForm calls the value `name`. */
export function readColumn(choice, name, state) {
  const cell = choice[name];
  if (typeof cell === 'string') return cell;
  if (typeof cell === 'number' || typeof cell === 'boolean') return toText(cell);
  if (name === 'label') return translate(choice.label, state.language, state.form.languages);
  return name === 'name' ? choice.value : '';
}
