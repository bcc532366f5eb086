import { choicesOf, translate, TYPES } from '../../engine/index.js';
import { CODEBOOK } from './layout.js';
import { uniqueNamer } from './names.js';

const FIELDS = ['sheet', 'column', 'key', 'type', 'list', 'value'];

function* describeLevel({ sheet, questions, repeats }, listOf) {
  for (const [key, { label, cells }] of questions) {
    for (const { column, type, asked, moreLabels = [] } of cells) {
      yield {
        place: [sheet.index, column.index],
        sheet: sheet.name,
        column: column.name,
        key,
        type,
        list: asked && TYPES[type].hasChoices ? listOf(asked, key) : undefined,
        labels: [label, ...moreLabels],
      };
    }
  }
  for (const [key, plan] of repeats) {
    const { name, index } = plan.sheet;
    yield { place: [index, -1], sheet: name, key, type: 'repeat', labels: [plan.label] };
    yield* describeLevel(plan, listOf);
  }
}

/** A shared list keeps its name. A question's own choices are named after it. */
function listNamer() {
  const unique = uniqueNamer();
  const known = new Map();
  return (asked, key) => {
    const owner = asked.list || [...new Set([key, asked.key])];
    const id = JSON.stringify(owner);
    if (!known.has(id))
      known.set(id, { name: unique([owner].flat().join('_')), index: known.size });
    return known.get(id);
  };
}

function* describeVersion(definition, plan, nameList, afterSheets) {
  const used = new Map();
  yield* describeLevel(plan, (asked, key) => {
    const list = nameList(asked, key);
    used.set(list, asked);
    return list.name;
  });
  for (const [{ name, index }, asked] of used) {
    for (const { value, label } of choicesOf(definition, asked))
      yield { place: [afterSheets, index], type: 'choice', list: name, value, labels: [label] };
  }
}

/** A row for each repeat, column and choice, and another wherever a version changed it. */
export function codebookOf(versions, { sheets, plans }) {
  const languages = [...new Set(versions.flatMap(({ definition }) => definition.languages))];
  const nameList = listNamer();
  const entries = [];
  let previous = new Map();

  for (const { version, definition } of versions) {
    const labelIn = (language, labels) =>
      (definition.languages.includes(language) ? labels : [])
        .map((label) => translate(label, language, definition.languages))
        .filter(Boolean)
        .join(' / ');
    const current = new Map();
    for (const item of describeVersion(definition, plans.get(version), nameList, sheets.length)) {
      const cells = [
        ...FIELDS.map((field) => item[field]),
        ...languages.map((language) => labelIn(language, item.labels)),
      ];
      const id = JSON.stringify(cells);
      const entry = previous.get(id) ?? { place: item.place, cells, from: version };
      if (!previous.has(id)) entries.push(entry);
      current.set(id, Object.assign(entry, { to: version }));
    }
    previous = current;
  }

  const labels = languages.map((language) => `label_${language}`);
  return {
    name: CODEBOOK,
    columns: [...FIELDS, ...labels, 'from_version', 'to_version'].map((name) => ({ name })),
    rows: entries
      .sort(({ place: a }, { place: b }) => a[0] - b[0] || a[1] - b[1])
      .map(({ cells, from, to }) => [...cells, from, to]),
  };
}
