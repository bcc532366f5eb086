import { TEXT_FIELDS } from '../engine/index.js';
import { isSame } from './canonicalForm.js';
import { meaningChanges, shapesOf } from './dataShapes.js';
import { kindOf, outlineOf } from './formOutline.js';
import { withoutTextsIn } from './formTexts.js';
import { movedKeys } from './movedKeys.js';

const ITEM_IDS = { choices: 'value', rows: 'key', columns: 'key' };
const STRUCTURE = ['key', 'type', 'repeat', 'children'];

const entriesOf = (record) => new Map(Object.entries(record ?? {}));
const absentFrom = (known, names) => [...names].filter((name) => !known.has(name));

/** `[name, from, to]` for each field in which two records differ. */
function differences(before, after, ignored = []) {
  const [from, to] = [before, after].map(entriesOf);
  return [...new Set([...to.keys(), ...from.keys()])]
    .filter((name) => !ignored.includes(name) && !isSame(from.get(name), to.get(name)))
    .map((name) => [name, from.get(name), to.get(name)]);
}

function itemChanges(idField, ...lists) {
  const byId = (items) =>
    Array.isArray(items) ? items.map((item) => [item?.[idField], item]) : [];
  const [before, after] = lists.map((items) => new Map(byId(items)));
  const kept = [...after.keys()].filter((id) => before.has(id));
  return {
    added: absentFrom(before, after.keys()),
    removed: absentFrom(after, before.keys()),
    edited: kept.filter((id) => !isSame(before.get(id), after.get(id))),
    reordered: [...before.keys()].filter((id) => after.has(id)).some((id, at) => id !== kept[at]),
  };
}

function fieldChanges(before, after) {
  return differences(before, after, STRUCTURE).flatMap(([field, from, to]) => {
    if (Object.hasOwn(ITEM_IDS, field))
      return { kind: 'items', field, ...itemChanges(ITEM_IDS[field], from, to) };
    if (!TEXT_FIELDS.includes(field)) return { kind: 'setting', field, from, to };
    return differences(from, to).map(([language, was, now]) => ({
      kind: 'reworded',
      field,
      language,
      from: was,
      to: now,
    }));
  });
}

function formWideChanges(before, after) {
  const settings = differences(before, after, ['children', 'lists']);
  const lists = differences(before.lists, after.lists);
  return [
    ...settings.map(([field, from, to]) => ({ kind: 'setting', field, from, to })),
    ...lists.map(([list, from, to]) => ({
      kind: 'items',
      field: 'choices',
      list,
      ...itemChanges(ITEM_IDS.choices, from, to),
    })),
  ];
}

/**
 * What changes from one definition to another. A change has a `kind` (added, removed, moved, type,
 * repeat, reworded, setting or items) and names its `key`, its shared `list`, or neither if it is
 * the whole form's. Those with `altersData` come first.
 */
export function diffForms(older, newer) {
  // A language that comes or goes is one change, not one for each of its texts.
  const before = withoutTextsIn(older, absentFrom(new Set(newer.languages), older.languages));
  const after = withoutTextsIn(newer, absentFrom(new Set(older.languages), newer.languages));
  const [was, now] = [before, after].map(outlineOf);
  const moved = movedKeys(was, now);
  const altering = meaningChanges(shapesOf(before), shapesOf(after));
  const retyped = new Set(altering.filter(({ kind }) => kind === 'type').map(({ key }) => key));

  function nodeChanges(key, node) {
    const old = was.get(key)?.node;
    if (!old) return [{ kind: 'added' }];
    const changes = isSame(old, node) ? [] : fieldChanges(old, node);
    if (kindOf(old) !== kindOf(node) && !retyped.has(key))
      changes.unshift({ kind: 'type', from: kindOf(old), to: kindOf(node) });
    return moved.has(key) ? [{ kind: 'moved' }, ...changes] : changes;
  }

  return [
    ...altering,
    ...formWideChanges(before, after),
    ...absentFrom(now, was.keys()).map((key) => ({ kind: 'removed', key })),
    ...[...now].flatMap(([key, { node }]) =>
      nodeChanges(key, node).map((change) => ({ ...change, key })),
    ),
  ];
}
