// Edits of a definition's tree. Each gives a new definition that shares what it did not touch.
// A place is `{ parent, after }`: two keys, of which null means the top and the first position.
import { isUnset } from '../../functions/contract/canonicalForm.js';
import { outlineOf } from '../../functions/contract/formOutline.js';
import { isContainer } from '../../functions/engine/definition/tree.js';
import { referencesOf, renameKey } from '../../functions/engine/index.js';

export const nodeAt = (definition, key) => outlineOf(definition).get(key)?.node;

export const keysWithin = (node) => [...outlineOf({ children: [node] }).keys()];

const childrenOf = (definition, parent) =>
  (parent === null ? definition : nodeAt(definition, parent)).children;

/** The record with `fields` set, or left out where they are empty. */
export function withFields(record, fields) {
  const changed = { ...record, ...fields };
  for (const [name, value] of Object.entries(fields)) if (isUnset(value)) delete changed[name];
  return changed;
}

function changeChildren(definition, parent, change) {
  const children = [...childrenOf(definition, parent)];
  change(children);
  if (parent === null) return { ...definition, children };
  return replaceNode(definition, parent, { ...nodeAt(definition, parent), children });
}

export function replaceNode(definition, key, ...replacements) {
  const { parent, index } = outlineOf(definition).get(key);
  return changeChildren(definition, parent, (nodes) => nodes.splice(index, 1, ...replacements));
}

export const removeNode = (definition, key) => replaceNode(definition, key);

/** Each `{ key, field }` that would be left referring to the node, or to something inside it. */
export function brokenByRemoving(definition, key) {
  const rest = removeNode(definition, key);
  // Searching the text first spares a walk of the form for most keys of a large section.
  const text = JSON.stringify(rest);
  return keysWithin(nodeAt(definition, key))
    .filter((gone) => text.includes(gone))
    .flatMap((gone) => referencesOf(rest, gone));
}

export function insertNode(definition, node, { parent, after }) {
  const index = after === null ? 0 : outlineOf(definition).get(after).index + 1;
  return changeChildren(definition, parent, (nodes) => nodes.splice(index, 0, node));
}

export const moveNode = (definition, key, place) =>
  insertNode(removeNode(definition, key), nodeAt(definition, key), place);

export const placeAfter = (definition, key) => ({
  parent: outlineOf(definition).get(key).parent,
  after: key,
});

export function placeBefore(definition, key) {
  const { parent, index } = outlineOf(definition).get(key);
  return { parent, after: childrenOf(definition, parent)[index - 1]?.key ?? null };
}

const placeAtEnd = (definition, parent) => ({
  parent,
  after: childrenOf(definition, parent).at(-1)?.key ?? null,
});

/** Inside the selected container, or after the selected question. Sections go at the top level. */
export function placeForNew(definition, node, selected) {
  const entry = outlineOf(definition).get(selected);
  if (!entry) return placeAtEnd(definition, null);
  if (node.type === 'section' && entry.parent !== null)
    return placeForNew(definition, node, entry.parent);
  const goesInside = isContainer(entry.node) && node.type !== 'section';
  return (goesInside ? placeAtEnd : placeAfter)(definition, selected);
}

/** One step up (-1) or down (1), entering and leaving containers on the way. Null at the ends. */
export function placeOneStep(definition, key, step) {
  const { parent, index } = outlineOf(definition).get(key);
  const neighbour = childrenOf(definition, parent)[index + step];
  if (neighbour && isContainer(neighbour))
    return step < 0
      ? placeAtEnd(definition, neighbour.key)
      : { parent: neighbour.key, after: null };
  const passed = neighbour?.key ?? parent;
  return passed === null ? null : (step < 0 ? placeBefore : placeAfter)(definition, passed);
}

/** `stem_1`, `stem_2` and so on: the first that `taken` does not have. */
export function freeName(stem, taken, first = 1) {
  let number = first;
  while (taken.has(`${stem}_${number}`)) number += 1;
  return `${stem}_${number}`;
}

/** A copy with new keys, whose logic refers to the copies of its own questions. */
export function copyOfNode(definition, key) {
  const taken = new Set(outlineOf(definition).keys());
  let alone = { languages: definition.languages, children: [nodeAt(definition, key)] };
  for (const original of keysWithin(alone.children[0])) {
    const fresh = freeName(original.replace(/_\d+$/, ''), taken, 2);
    taken.add(fresh);
    alone = renameKey(alone, original, fresh);
  }
  return alone.children[0];
}
