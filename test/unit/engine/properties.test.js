import fc from 'fast-check';
import { codeAt, offered, seeded, start } from './support/forms.js';
import * as oracle from './support/oracle.js';
import { definitionOf, dice, pickerFrom, randomForm } from './support/randomForm.js';

const EDITS = 25;
const ENTRIES = {
  integer: ['1', '2', '3', '0', '', '2x'],
  text: ['1', 'x', ''],
  dropdown: ['1', '2', '3', '0', '5', ''],
  multi: [['1'], ['2', '1'], ['0', '3', '4'], []],
};

/** Every node of every shown instance, in form order. */
const cellsOf = (nodes, at, scope = []) =>
  nodes.flatMap((node) => {
    const path = [...scope, node.key];
    const inside =
      node.type === 'repeat'
        ? oracle
            .instances(node, at)
            .flatMap((one, index) => cellsOf(node.children, one, [...path, index]))
        : cellsOf(node.children ?? [], at, scope);
    return [{ node, at, path }, ...inside];
  });

function editBoth(pick, interview, { node, at, path }) {
  if (node.type !== 'repeat') {
    at.entries[node.key] = pick(ENTRIES[node.type]);
    interview.answer(path, at.entries[node.key]);
  } else if (pick([true, true, false])) {
    oracle.append(node, at);
    interview.addInstance(path);
  } else {
    const index = pick([0, 1]);
    oracle.stored(node, at).splice(index, 1);
    interview.removeInstance([...path, index]);
  }
}

function expectedAt({ node, at, path }) {
  const isShown = oracle.isShown(node, at);
  if (node.children)
    return [path, isShown, node.type === 'repeat' ? oracle.instances(node, at).length : 0];
  const choices = node.choice_filter ? oracle.offered(node, at) : [];
  return [path, isShown, oracle.value(node, at), oracle.errorCode(node, at), choices];
}

function actualAt(interview, { node, path }) {
  const isShown = interview.isShown(path);
  if (node.children) return [path, isShown, interview.countAt(path)];
  return [
    path,
    isShown,
    interview.valueAt(path),
    codeAt(interview, path),
    offered(interview, path),
  ];
}

// As text, since comparing objects is what would take the time.
const lines = (rows) => rows.map((row) => JSON.stringify(row)).join('\n');

test('after any edits the engine agrees with the oracle, and reopening changes nothing', () => {
  const agrees = (numbers) => {
    const pick = pickerFrom(numbers);
    const [top, root] = [randomForm(pick), { entries: {} }];
    let interview = start(definitionOf(top));

    for (let edits = 0; edits < EDITS; edits++) {
      const cells = cellsOf(top, root);
      const expected = cells.map(expectedAt);
      const reopened = interview.reopen();
      for (const one of [interview, reopened])
        expect(lines(cells.map((cell) => actualAt(one, cell)))).toBe(lines(expected));
      expect(lines(interview.errors().map(({ path }) => path))).toBe(
        lines(expected.filter(([, , , code]) => code).map(([path]) => path)),
      );
      expect(lines([reopened.save()])).toBe(lines([interview.save()]));

      if (pick([false, false, false, false, true])) interview = reopened;
      const isEditable = ({ node }) =>
        ENTRIES[node.type] || (node.type === 'repeat' && !node.repeat_count);
      const editable = cells.filter(isEditable);
      // Questions soon outnumber repeats, whose edits move the most.
      const repeats = editable.filter(({ node }) => node.children);
      editBoth(pick, interview, pick(pick([editable, editable, repeats])) ?? pick(editable));
    }
    expect(interview.reopen().finalize()).toEqual(interview.finalize());
  };
  fc.assert(fc.property(dice, agrees), { ...seeded(150), endOnFailure: true });
});
