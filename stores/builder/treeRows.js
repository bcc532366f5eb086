import { outlineOf } from '../../functions/contract/formOutline.js';
import { isContainer } from '../../functions/engine/definition/tree.js';
import { keysWithin, placeAfter } from './formTree';

/** The outline's entries that no `collapsed` container hides. */
export function visibleRows(definition, collapsed) {
  const rows = [];
  let hiddenBelow = Infinity;
  for (const entry of outlineOf(definition).values()) {
    if (entry.depth > hiddenBelow) continue;
    hiddenBelow = collapsed.has(entry.node.key) ? entry.depth : Infinity;
    rows.push(entry);
  }
  return rows;
}

export function ancestorsOf(definition, key) {
  const parent = outlineOf(definition).get(key)?.parent ?? null;
  return parent === null ? [] : [...ancestorsOf(definition, parent), parent];
}

const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

/**
 * Where the row at `from` lands when dragged to a `position`, counted in rows, and `inward` by some
 * levels: its `place`, and for drawing, the `gap` between rows and the `depth`.
 */
export function dropTarget(definition, rows, from, { position, inward }) {
  const carried = new Set(keysWithin(rows[from].node));
  const stays = ({ node }) => !carried.has(node.key);
  const gap = clamp(Math.round(position), 0, rows.length);
  const above = rows.slice(0, gap).findLast(stays);
  if (!above) return { gap, depth: 0, place: { parent: null, after: null } };

  const { key } = above.node;
  const shallowest = rows.slice(gap).find(stays)?.depth ?? 0;
  const deepest = above.depth + (isContainer(above.node) ? 1 : 0);
  const depth = clamp(rows[from].depth + Math.round(inward), shallowest, deepest);
  const place =
    depth > above.depth
      ? { parent: key, after: null }
      : placeAfter(definition, [...ancestorsOf(definition, key), key][depth]);
  return { gap, depth, place };
}
