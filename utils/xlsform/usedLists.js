import { EXPRESSION_FIELDS } from '../../functions/engine/index.js';

const LOOKUP = /\b(pulldata|instance)\s*\(\s*(['"])(.*?)\2/g;

/** Each lookup's function and list, with the first row that has it. */
function lookupsIn(placed) {
  const lookups = new Map();
  for (const { node, row } of placed) {
    const logic = [...EXPRESSION_FIELDS, 'instance_name'].map((field) => node[field]).join(' ');
    for (const [written, call, , name] of logic.matchAll(LOOKUP))
      if (!lookups.has(written)) lookups.set(written, { row, name, call });
  }
  return [...lookups.values()];
}

/** The definition's `lists`: those that a question offers or an expression looks up. */
export function usedLists(placed, lists) {
  const used = new Set([
    ...placed.flatMap(({ node }) => [node, ...(node.columns ?? [])]).map(({ list }) => list),
    ...lookupsIn(placed).map(
      ({ row, name, call }) => lists.findLookedUp(row, name, call === 'instance')?.name,
    ),
  ]);
  lists.warnOfUnused();
  return Object.fromEntries(
    [...lists.built.values()]
      .filter(({ name }) => used.has(name))
      .map(({ name, choices }) => [name, choices]),
  );
}
