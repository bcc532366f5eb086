import { toNumber } from '../expression/convert.js';
import { evaluate } from '../expression/evaluate.js';
import { Flaw } from '../Flaw.js';
import { LIMITS } from '../limits.js';
import { applyDefaults } from './defaults.js';
import { copied, createScope, keep, recall } from './scope.js';
import { setRaw } from './size.js';

// An instance takes about as much memory as this many questions, however few it has.
const LEAST_WEIGHT = 10;

const weightOf = (level) => Math.max(level.nodes.length, LEAST_WEIGHT);
const mostInstances = ({ question }) => question.max_repeats || LIMITS.repeatInstances;
const hasRoom = ({ node, scope }) =>
  scope.state.weight + weightOf(node.inner) <= LIMITS.interviewQuestions;

const NO_ROOM = new Flaw('interview_too_long', { limit: LIMITS.interviewQuestions });
const tooMany = (repeat) => new Flaw('too_many_instances', { limit: mostInstances(repeat) });

/** Adds an empty instance, which is hidden until its repeat is refreshed. */
export function appendInstance({ node, scope }) {
  const instances = scope.raws[node.slot];
  instances.push(createScope(scope.state, node.inner, scope, instances.length));
  scope.state.weight += weightOf(node.inner);
  return instances.at(-1);
}

function discard(scope) {
  scope.isDiscarded = true;
  scope.state.weight -= weightOf(scope.level);
  for (const node of scope.level.nodes) {
    if (node.inner) for (const instance of scope.raws[node.slot]) discard(instance);
    else setRaw({ node, scope }, undefined);
  }
}

function setShown(instance, isShown) {
  if (instance.isShown === isShown) return;
  instance.isShown = isShown;
  instance.state.agenda.addAll(instance.level.repeat.children, instance);
}

// Hiding an instance that is gone tells whatever read its answers.
function drop(instance) {
  setShown(instance, false);
  discard(instance);
}

const ownCell = (instance) => ({ node: instance.level.repeat, scope: instance });

/** Marks the instances around an edit as worth keeping when a repeat_count falls. */
export function touch(scope) {
  for (let instance = scope; instance.parent; instance = instance.parent)
    if (instance.level.repeat.count) keep(ownCell(instance), 'touched', true);
}

const wantedCount = (cell) =>
  Math.max(Math.trunc(toNumber(evaluate(cell.node.count.tree, cell))) || 0, 0);

function fitToCount(cell) {
  const instances = cell.scope.raws[cell.node.slot];
  const count = Math.min(wantedCount(cell), mostInstances(cell.node));
  while (instances.length < count && hasRoom(cell)) applyDefaults(appendInstance(cell));
  while (instances.length > count && !recall(ownCell(instances.at(-1)), 'touched'))
    drop(instances.pop());
  return Math.min(count, instances.length);
}

/** Shows and hides a repeat's instances, and gives the number shown. */
export function showInstances(cell, isShown) {
  const instances = cell.scope.raws[cell.node.slot];
  const count = !isShown ? 0 : cell.node.count ? fitToCount(cell) : instances.length;
  for (let at = 0; at < instances.length; at++) setShown(instances[at], at < count);
  return count;
}

/** Why a repeat shows fewer instances than its repeat_count, where its max_repeats is not why. */
export function countFlaw(cell) {
  const { node, scope } = cell;
  if (!node.count) return null;
  const shown = scope.values[node.slot];
  if (shown === wantedCount(cell) || shown === node.question.max_repeats) return null;
  return shown === LIMITS.repeatInstances ? tooMany(node) : NO_ROOM;
}

/** Why there is no place for another instance, or null. */
export function fullFlaw(cell) {
  if (cell.scope.raws[cell.node.slot].length >= mostInstances(cell.node)) return tooMany(cell.node);
  return hasRoom(cell) ? null : NO_ROOM;
}

export const addFlaw = (cell) => (cell.node.count ? new Flaw('fixed_instances') : fullFlaw(cell));

export const canRemove = (cell, index) =>
  !cell.node.count && index >= copied(cell) && index < cell.scope.raws[cell.node.slot].length;

export function removeInstance({ node, scope }, index) {
  const instances = scope.raws[node.slot];
  drop(instances.splice(index, 1)[0]);
  instances.forEach((instance, at) => (instance.index = at));
}
