// Values that are fine in a list as such, but not for the question that uses it.
import { readColumn } from '../expression/read.js';
import { Flaw } from '../Flaw.js';
import { memoize } from '../memoize.js';

/** The positions that repeat an earlier value, and the columns that tell such choices apart. */
function findTwins({ choices }) {
  const lastOfValue = new Map();
  const rows = new Set();
  const twins = { all: [], identical: [], columns: new Set() };
  choices.forEach((choice, index) => {
    const { label, image_key, ...cells } = choice;
    const names = Object.keys(cells).filter((name) => readColumn(choice, name) !== '');
    const row = JSON.stringify(names.sort().map((name) => [name, readColumn(choice, name)]));
    const last = lastOfValue.get(choice.value);
    if (rows.has(row)) twins.identical.push(index);
    rows.add(row);
    lastOfValue.set(choice.value, { choice, names });
    if (!last) return;
    twins.all.push(index);
    for (const name of [...names, ...last.names])
      if (readColumn(choice, name) !== readColumn(last.choice, name)) twins.columns.add(name);
  });
  return twins;
}

const findSpaces = ({ choices }) =>
  choices.flatMap(({ value }, index) => (/\s/.test(value) ? index : []));

export function checkChoiceValues(build) {
  const twinsIn = memoize(findTwins);
  const spacesIn = memoize(findSpaces);
  const reported = new Set();

  // A shared list's faults go to the first question that meets them.
  function report(code, positions, { list, question }, key) {
    if (reported.has(positions)) return;
    reported.add(positions);
    for (const index of positions) {
      const params = { value: list.choices[index].value, list: question.list, index };
      build.report(key, question.list ? 'list' : 'choices', new Flaw(code, params));
    }
  }

  function check(asked, key) {
    const { list, type, filter } = asked;
    if (type.takesSeveral) report('choice_with_space', spacesIn(list), asked, key);
    if (!list.hasTwins || build.definition.allow_choice_duplicates === true) return;
    const { all, identical, columns } = twinsIn(list);
    const tellsApart = filter?.parts.some(
      (part) => part.kind === 'column' && !part.list && columns.has(part.name),
    );
    report('duplicate_choice', tellsApart ? identical : all, asked, key);
  }

  for (const node of build.form.nodes) {
    if (node.list) check(node, node.key);
    if (node.columns) for (const column of node.columns) if (column.list) check(column, node.key);
  }
}
