// Brings an interview up to date after a change, touching only what depends on it.
import { holds } from '../expression/evaluate.js';
import { unlessFlawed } from '../types/values.js';
import { applyComputedDefault } from './defaults.js';
import { showInstances } from './instances.js';
import { withinSize } from './size.js';
import { parsedAt } from './value.js';

export function refresh(node, scope) {
  const { slot, parent, relevant } = node;
  const cell = { node, scope };
  const isInside = parent === null || parent.inner ? scope.isShown : scope.shown[parent.slot];
  const isShown = isInside && (relevant === null || holds(relevant.tree, cell));

  let value = null;
  if (node.inner) value = showInstances(cell, isShown);
  else if (isShown && node.type) value = unlessFlawed(parsedAt(cell));
  if (node.calculation) value = withinSize(cell, value);

  const hasFlipped = isShown !== scope.shown[slot];
  if (!hasFlipped && value === scope.values[slot]) return;
  scope.shown[slot] = isShown;
  scope.values[slot] = value;

  const { agenda, root } = scope.state;
  if (hasFlipped && node.children && !node.inner) agenda.addAll(node.children, scope);
  if (node.readers) agenda.addAll(node.readers, scope);
  if (node.farReaders) agenda.addAll(node.farReaders, root);
}

// A scope can be listed many times, and inside another that is listed. `visit` marks it as done.
function refreshWithin(node, scope, visit) {
  if (scope.visit === visit) return;
  scope.visit = visit;
  if (scope.level === node.level) return refresh(node, scope);
  const { slot } = node.level.chain[scope.level.depth + 1].repeat;
  for (let at = 0; at < scope.values[slot]; at++) refreshWithin(node, scope.raws[slot][at], visit);
}

function refreshDue(node, scopes) {
  if (scopes.length === 1 && scopes[0].level === node.level) return refresh(node, scopes[0]);
  const visit = ++scopes[0].state.visits;
  for (let at = 0; at < scopes.length; at++) refreshWithin(node, scopes[at], visit);
}

export function settle(state) {
  const { agenda, dueDefaults, starved } = state;
  if (starved.length > 0) for (const { node, scope } of starved.splice(0)) agenda.add(node, scope);
  agenda.drain(refreshDue);
  if (dueDefaults.length === 0) return;
  // One at a time, so that each sees those before it. New instances add theirs to the list.
  for (const cell of dueDefaults) {
    applyComputedDefault(cell);
    agenda.drain(refreshDue);
  }
  dueDefaults.length = 0;
}
