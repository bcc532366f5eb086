import { isBaseline, listQuestions, TYPES } from '../engine/index.js';
import { kindOf, outlineOf } from './formOutline.js';

const holdsData = (type) => type === 'repeat' || TYPES[type]?.holdsAnswer;

/** What each key, and each `table/column`, means in the data: `{ type, repeat }`. */
export function shapesOf(definition) {
  const shapes = new Map();
  for (const [key, { node, repeats }] of outlineOf(definition)) {
    shapes.set(key, { type: kindOf(node), repeat: repeats.join('/') });
    for (const column of node.type === 'table' ? (node.columns ?? []) : [])
      shapes.set(`${key}/${column.key}`, { type: column.type });
  }
  return shapes;
}

/** The changes after which old and new answers under one key no longer mean the same. */
export function meaningChanges(shapesBefore, shapesAfter) {
  return [...shapesAfter].flatMap(([path, after]) => {
    const before = shapesBefore.get(path);
    if (!before || !holdsData(before.type)) return [];
    const [key, column] = path.split('/');
    return ['type', 'repeat']
      .filter((kind) => before[kind] !== after[kind])
      .map((kind) => ({
        kind,
        key,
        column,
        from: before[kind],
        to: after[kind],
        altersData: true,
      }));
  });
}

/** Whether a first version with this definition makes a monitoring survey. */
export const hasBaseline = (definition) =>
  listQuestions(definition).some(({ question }) => isBaseline(question));
