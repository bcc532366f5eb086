import { own } from '../json.js';
import { appendInstance } from './instances.js';
import { setRaw } from './size.js';

const FORMAT = 1;

function saveScope({ level, raws, notes }) {
  const entries = {};
  for (let slot = 0; slot < raws.length; slot++) {
    if (raws[slot] === undefined) continue;
    const { key, inner } = level.nodes[slot];
    entries[key] = inner ? raws[slot].map(saveScope) : raws[slot];
  }
  return notes && Object.keys(notes).length > 0 ? { entries, notes: { ...notes } } : { entries };
}

function restoreScope(scope, { entries, notes }) {
  if (notes) scope.notes = { ...notes };
  for (const node of scope.level.nodes) {
    const entry = own(entries, node.key);
    if (entry === undefined) continue;
    if (node.inner) for (const saved of entry) restoreScope(appendInstance({ node, scope }), saved);
    else setRaw({ node, scope }, entry);
  }
}

/** All that was entered, hidden or not, as it was typed. Values are worked out again from it. */
export const save = ({ root, language }) => ({ format: FORMAT, language, ...saveScope(root) });

export function restore(root, saved) {
  // Opening it as an empty interview would let the next save overwrite it.
  if (saved.format !== FORMAT || !saved.entries)
    throw new TypeError(`This is not a saved interview of format ${FORMAT}.`);
  restoreScope(root, saved);
}
