import { lookupsIn } from '../../functions/engine/index.js';

/** The definition's `lists`: those that a question offers or an expression looks up. */
export function usedLists(placed, lists) {
  const used = new Set([
    ...placed.flatMap(({ node }) => [node, ...(node.columns ?? [])]).map(({ list }) => list),
    ...placed.flatMap(({ node, row }) =>
      lookupsIn(node).map(
        ({ call, name }) => lists.findLookedUp(row, name, call === 'instance')?.name,
      ),
    ),
  ]);
  lists.warnOfUnused();
  return Object.fromEntries(
    [...lists.built.values()]
      .filter(({ name }) => used.has(name))
      .map(({ name, choices }) => [name, choices]),
  );
}
