// Which choices a question offers.
import { toList } from '../expression/convert.js';
import { holds } from '../expression/evaluate.js';
import { bindFilter, choicesMatching } from './filter.js';
import { commonScope, keep, recall } from './scope.js';

const areSame = (a, b) =>
  Array.isArray(a) && Array.isArray(b)
    ? a.length === b.length && a.every((member, at) => areSame(member, b[at]))
    : Object.is(a, b);

/** It stays the same array for as long as it has the same choices. */
export function offeredAt({ node, scope }) {
  if (!node.filter) return node.list.choices;
  const cell = { node, scope, choice: null };
  const inputs = [];
  const test = bindFilter(node.filter.tree, cell, inputs);
  inputs.push(scope.state.language);

  const last = (scope.offers ??= new Map()).get(node);
  if (areSame(last?.inputs, inputs)) return last.choices;
  const matching = choicesMatching(test, cell);
  const choices = areSame(last?.choices, matching) ? last.choices : matching;
  scope.offers.set(node, { inputs, choices });
  return choices;
}

/** Tests only the choices of one value, however long the list is. */
const offeredPositions = ({ node, scope }, value) =>
  node.list
    .positionsOf('value', value)
    .filter((at) => holds(node.filter.tree, { node, scope, choice: node.list.choices[at] }));

/** Village 1 of one district must not turn into village 1 of the next. */
export function noteChosenTwins(cell, chosen) {
  const positions = toList(chosen ?? []).flatMap((value) => offeredPositions(cell, value));
  keep(cell, 'chosen', positions.length > 0 ? positions : undefined);
}

/** A value, or an array of them, less what the filter does not offer. */
export function keepOffered(cell, chosen) {
  const meant = cell.node.list.hasTwins && recall(cell, 'chosen');
  const offered = toList(chosen).filter((value) =>
    offeredPositions(cell, value).some((position) => !meant || meant.includes(position)),
  );
  if (offered.length === 0) return null;
  return Array.isArray(chosen) ? offered : chosen;
}

/** The choice of that value. Among several, it is the one that the question offers. */
export function findChoice(node, value, from) {
  const { list, filter } = node;
  const scope = commonScope(node, from.scope);
  // A filter that asked other filters could end up asking itself.
  const canTell = list.hasTwins && filter && scope.level === node.level && !('choice' in from);
  const offered = canTell ? offeredPositions({ node, scope }, value)[0] : undefined;
  return list.choices[offered ?? list.positionsOf('value', value)[0]];
}
