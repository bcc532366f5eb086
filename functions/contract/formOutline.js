import { isContainer, isRepeat } from '../engine/definition/tree.js';
import { TYPES } from '../engine/index.js';

const outlines = new WeakMap();

/** A repeat is a group in the definition, but a kind of its own to a designer and in the data. */
export const kindOf = (node) => (isRepeat(node) ? 'repeat' : node.type);

/**
 * Every section, group and question by key, in form order: `{ node, parent, index, depth, repeats }`.
 * `parent` is a key, or null at the top. Definitions are never changed in place, so it is cached.
 */
export function outlineOf({ children }) {
  if (outlines.has(children)) return outlines.get(children);
  const outline = new Map();
  const visit = (nodes, parent, depth, repeats) =>
    nodes.forEach((node, index) => {
      outline.set(node.key, { node, parent, index, depth, repeats });
      if (!isContainer(node)) return;
      visit(node.children, node.key, depth + 1, isRepeat(node) ? [...repeats, node.key] : repeats);
    });
  visit(children, null, 0, []);
  outlines.set(children, outline);
  return outline;
}

/** Each question and table column that has choices, as `{ key, asker }` with its question's key. */
export const choiceAskers = (definition) =>
  [...outlineOf(definition)].flatMap(([key, { node }]) =>
    (node.type === 'table' ? (node.columns ?? []) : [node])
      .filter(({ type }) => TYPES[type]?.hasChoices)
      .map((asker) => ({ key, asker })),
  );
