import { isSame } from '../../functions/contract/canonicalForm.js';
import { outlineOf } from '../../functions/contract/formOutline.js';
import { movedKeys } from '../../functions/contract/movedKeys.js';
import { isRecord, own } from '../../functions/engine/json.js';
import * as tree from './formTree';

/** Both sides changed the same thing, in different ways. */
class Clash extends Error {}

const ownFields = ({ children, ...fields }) => fields;

function mergeValues(base, mine, theirs) {
  if (isSame(mine, base) || isSame(mine, theirs)) return theirs;
  if (isSame(theirs, base)) return mine;
  if (!isRecord(mine) || !isRecord(theirs)) throw new Clash();
  const merged = Object.keys({ ...mine, ...theirs }).map((name) => [
    name,
    mergeValues(...[base, mine, theirs].map((record) => own(record, name))),
  ]);
  return tree.withFields({}, Object.fromEntries(merged));
}

/** Their node or form, with my changes to its own fields. */
function mergeFields(base, mine, theirs) {
  if (Boolean(mine.children) !== Boolean(theirs.children)) throw new Clash();
  const fields = mergeValues(...[base, mine, theirs].map(ownFields));
  return tree.withFields(fields, { children: theirs.children });
}

/** The place in `merged` that is nearest to where `mine` has the key. */
function placeIn(merged, mine, key) {
  const { parent, after } = tree.placeBefore(mine, key);
  if (parent !== null && !tree.nodeAt(merged, parent)?.children) throw new Clash();
  const isThere = after === null || outlineOf(merged).get(after)?.parent === parent;
  return isThere ? { parent, after } : placeIn(merged, mine, after);
}

function replay(base, mine, theirs) {
  const [was, now] = [base, mine].map(outlineOf);
  const [movedByMe, movedByThem] = [now, outlineOf(theirs)].map((side) => movedKeys(was, side));
  let merged = mergeFields(base, mine, theirs);
  const insert = (into, node) => tree.insertNode(into, node, placeIn(into, mine, node.key));

  for (const [key, { node }] of now) {
    const old = was.get(key)?.node;
    if (old && !movedByMe.has(key) && isSame(ownFields(old), ownFields(node))) continue;
    const their = tree.nodeAt(merged, key);
    // They removed what I changed, or we both added this key.
    if (Boolean(old) !== Boolean(their)) throw new Clash();
    if (!old) merged = insert(merged, node.children ? { ...node, children: [] } : node);
    else if (!movedByMe.has(key))
      merged = tree.replaceNode(merged, key, mergeFields(old, node, their));
    else if (movedByThem.has(key)) throw new Clash();
    else merged = insert(tree.removeNode(merged, key), mergeFields(old, node, their));
  }

  for (const [key, { node: old }] of [...was].reverse()) {
    const their = !now.has(key) && tree.nodeAt(merged, key);
    if (!their) continue;
    if (their.children?.length || !isSame(ownFields(old), ownFields(their))) throw new Clash();
    merged = tree.removeNode(merged, key);
  }
  return merged;
}

/** A definition with both my changes to `base` and theirs, or null if any two of them clash. */
export function mergeForms(base, mine, theirs) {
  try {
    return replay(base, mine, theirs);
  } catch (error) {
    if (error instanceof Clash) return null;
    throw error;
  }
}
