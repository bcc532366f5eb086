import { isContainer, isRepeat } from '../../engine/definition/tree.js';
import { TYPES } from '../../engine/index.js';
import { sheetNamer, uniqueNamer } from './names.js';
import { INSTANCE_COLUMNS, SUBMISSION_COLUMNS, UNEXPECTED_COLUMN } from './ownColumns.js';
import { questionColumns } from './questionColumns.js';

export const CODEBOOK = 'codebook';
const MAIN_SHEET = 'responses';

const newSheet = (name, own) => ({ name, own, byId: new Map(), order: [], repeats: new Map() });

/** The questions and repeats that are answered side by side, whatever sections they are in. */
const sameLevel = (nodes) =>
  (nodes ?? []).flatMap((node) =>
    isContainer(node) && !isRepeat(node) ? sameLevel(node.children) : node,
  );

/** The newer order, with each column that it dropped still after the one that it followed. */
function mergeOrders(older, newer) {
  const followers = new Map([null, ...newer].map((column) => [column, []]));
  let kept = null;
  for (const column of older) {
    if (followers.has(column)) kept = column;
    else followers.get(kept).push(column);
  }
  return [...followers].flat(2).slice(1);
}

function placeColumn(sheet, key, { part }) {
  const id = JSON.stringify([key, ...part]);
  if (!sheet.byId.has(id)) sheet.byId.set(id, { key, name: [key, ...part].join('_') });
  return sheet.byId.get(id);
}

function settleColumns({ own, order }) {
  const unique = uniqueNamer();
  const first = Object.keys(own).map((name) => ({ name }));
  const last = { name: UNEXPECTED_COLUMN };
  // A question called gps_lat has a better claim to that name than the latitude of gps.
  const keys = order.filter(({ name, key }) => name === key);
  const derived = order.filter(({ name, key }) => name !== key);
  for (const column of [...first, last, ...keys, ...derived]) column.name = unique(column.name);
  return [...first, ...order, last].map((column, index) => Object.assign(column, { index }));
}

/**
 * Lays out `versions`, each `{ version, definition }` and oldest first, as `sheets` whose columns
 * are the union of theirs. `plans` has, by version, where each answer goes: a plan is
 * `{ sheet, questions, repeats }`, and both are maps by key, the second of plans again.
 */
export function layOut(versions) {
  const nameSheet = sheetNamer();
  const sheets = [newSheet(nameSheet(MAIN_SHEET), SUBMISSION_COLUMNS)];
  nameSheet(CODEBOOK);

  function sheetOfRepeat(parent, key) {
    if (!parent.repeats.has(key)) {
      sheets.push(newSheet(nameSheet(key), INSTANCE_COLUMNS));
      parent.repeats.set(key, sheets.at(-1));
    }
    return parent.repeats.get(key);
  }

  function planLevel(sheet, nodes) {
    const plan = { sheet, questions: new Map(), repeats: new Map() };
    for (const node of sameLevel(nodes)) {
      const { key, label } = node;
      if (isRepeat(node)) {
        plan.repeats.set(key, { ...planLevel(sheetOfRepeat(sheet, key), node.children), label });
      } else if (TYPES[node.type].holdsAnswer) {
        const { fits, columns } = questionColumns(node);
        const cells = columns.map((cell) => ({ ...cell, column: placeColumn(sheet, key, cell) }));
        plan.questions.set(key, { label, fits, cells });
      }
    }
    const cells = [...plan.questions.values()].flatMap((question) => question.cells);
    const order = cells.map(({ column }) => column);
    sheet.order = mergeOrders(sheet.order, order);
    return plan;
  }

  const plans = new Map(
    versions.map(({ version, definition }) => [version, planLevel(sheets[0], definition.children)]),
  );
  sheets.forEach((sheet, index) => Object.assign(sheet, { index, columns: settleColumns(sheet) }));
  return { sheets, plans };
}
