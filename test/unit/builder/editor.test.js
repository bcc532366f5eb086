import fc from 'fast-check';
import household from '../../../demo/surveys/household.js';
import { canonicalText } from '../../../functions/contract/canonicalForm.js';
import { diffForms } from '../../../functions/contract/formDiff.js';
import { outlineOf } from '../../../functions/contract/formOutline.js';
import { compileForm, TYPES } from '../../../functions/engine/index.js';
import { createEditor } from '../../../stores/builder/editor';
import { brokenByRemoving, nodeAt } from '../../../stores/builder/formTree';
import { withoutLanguage } from '../../../stores/builder/formWide';
import { changeOfKind } from '../../../stores/builder/kinds';
import { dropTarget, visibleRows } from '../../../stores/builder/treeRows';

function open(definition = household.definition) {
  const editor = createEditor({ definition, base_version: 1 });
  const state = editor.store.getState;
  const form = () => state().draft.definition;
  return { ...editor, state, form, node: (key) => nodeAt(form(), key) };
}

const sketch = ({ children }) =>
  children.map((node) => node.key + (node.children ? `(${sketch(node)})` : '')).join(' ');
const text = (key) => ({ type: 'text', key });
const group = (key, ...children) => ({ type: 'group', key, children });
const small = {
  languages: ['en'],
  children: [text('a'), group('g', text('b'), group('h')), text('c')],
};

test('a new question goes inside a container or after a question, and a section at the top', () => {
  const editor = open({ languages: ['en'], children: [] });
  ['section', 'text', 'repeat', 'integer', 'integer', 'section'].forEach((kind) =>
    editor.add(kind),
  );
  expect(sketch(editor.form())).toBe('section_1(text_1 repeat_1(integer_1 integer_2)) section_2()');
});

test('every type but calculate starts without problems, also when changed from another', () => {
  const types = Object.keys(TYPES).filter((type) => type !== 'calculate');
  for (const type of types) {
    const editor = open();
    editor.add(type);
    for (const key of ['workers', 'water']) {
      editor.select(key);
      editor.set(changeOfKind(editor.node(key), type));
    }
    expect([type, compileForm(editor.form()).problems]).toEqual([type, []]);
  }
});

test('a new type keeps its range only if that measures the same', () => {
  const age = nodeAt(household.definition, 'age');
  expect(changeOfKind(age, 'decimal')).toEqual({ type: 'decimal' });
  expect(changeOfKind(age, 'text')).toEqual({ type: 'text', min: null });
});

test('steps reach every position, and lead back the same way', () => {
  const editor = open(small);
  const walk = (direction) =>
    Array.from({ length: 7 }, () => {
      const seen = sketch(editor.form());
      editor.step('a', direction);
      return seen;
    });
  const down = walk(1);
  expect(down).toEqual([
    ...['a g(b h()) c', 'g(a b h()) c', 'g(b a h()) c', 'g(b h(a)) c'],
    ...['g(b h() a) c', 'g(b h()) a c', 'g(b h()) c a'],
  ]);
  expect(walk(-1)).toEqual(down.toReversed());
});

test.each([
  [0, { position: 2.2, inward: 0 }, 'g(a b h()) c'],
  [0, { position: 4, inward: 0 }, 'g(b h()) a c'],
  [0, { position: 4, inward: 1 }, 'g(b h() a) c'],
  [0, { position: 4, inward: 9 }, 'g(b h(a)) c'],
  [1, { position: 3, inward: 9 }, 'a g(b h()) c'],
  [1, { position: 99, inward: 0 }, 'a c g(b h())'],
  [2, { position: -3, inward: 0 }, 'b a g(h()) c'],
])('row %i dropped at %j gives %s', (from, pointer, expected) => {
  const editor = open(small);
  const rows = visibleRows(small, new Set());
  editor.move(rows[from].node.key, dropTarget(small, rows, from, pointer).place);
  expect(sketch(editor.form())).toBe(expected);
});

test('selecting a question opens the containers around it', () => {
  const editor = open(small);
  const shown = () => visibleRows(small, editor.state().collapsed).map(({ node }) => node.key);
  editor.toggle('g');
  expect(shown()).toEqual(['a', 'g', 'c']);
  editor.select('b');
  expect(shown()).toContain('b');
});

test('a duplicate refers to its own questions', () => {
  const editor = open();
  editor.duplicate('farming');
  expect(editor.node('workers_2').relevant).toBe('${hectares_2} > 5');
  expect(editor.node('workers').relevant).toBe('${hectares} > 5');
  expect(compileForm(editor.form()).problems).toEqual([]);
});

test('deleting lists what would break outside the deleted part', () => {
  expect(brokenByRemoving(household.definition, 'farms')).toEqual([
    { key: 'hectares', field: 'relevant' },
  ]);
  expect(brokenByRemoving(household.definition, 'farming')).toEqual([]);
  expect(brokenByRemoving(household.definition, 'household')).toEqual([
    { key: null, field: 'instance_name' },
  ]);
});

test('a key typed letter by letter rewrites its own references and no others', () => {
  const editor = open();
  editor.remove('age');
  editor.select('hectares');
  const faults = ['', 'name', 'age', 'age_of_farm'].map((typed) => {
    editor.rename(typed);
    return editor.state().badKey?.fault;
  });
  expect(faults).toEqual(['invalid_key', 'key_taken', undefined, undefined]);
  expect(editor.node('workers').relevant).toBe('${age_of_farm} > 5');
  expect(editor.node('in_school').relevant).toBe('${age} >= 5 and ${age} < 18');
  editor.undo();
  expect(editor.state().selected).toBe('hectares');
});

test('a removed language leaves none of its texts', () => {
  expect(JSON.stringify(withoutLanguage(household.definition, 'th'))).not.toMatch(/"th"|[ก-๛]/);
});

test('undo after a publish builds on that version, but not after taking another’s draft', () => {
  const editor = open();
  editor.remove('photo');
  editor.rebase(1, 2);
  editor.replaceDraft({ definition: small, base_version: 5 });
  editor.undo();
  editor.undo();
  expect(editor.state().draft).toEqual({ definition: household.definition, base_version: 2 });
});

test('any edits keep keys unique, show in the diff, and can be undone and redone', () => {
  const EDITS = [
    (editor) => editor.add('repeat'),
    (editor) => editor.add('dropdown'),
    (editor, key) => editor.duplicate(key),
    (editor, key) => editor.remove(key),
    (editor, key, number) => editor.step(key, number % 2 ? 1 : -1),
    (editor, key, number) => editor.rename(['constructor', 'age', '1', '__proto__'][number % 4]),
    (editor, key, number) => editor.set({ required: number % 2 === 0 }, 'required'),
    (editor, key, position) => {
      const rows = visibleRows(editor.form(), new Set());
      const from = rows.findIndex(({ node }) => node.key === key);
      editor.move(
        key,
        dropTarget(editor.form(), rows, from, { position, inward: (position % 5) - 2 }).place,
      );
    },
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(30), fc.nat(20)), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(steps, (chosen) => {
      const editor = open();
      for (const [edit, at, number] of chosen) {
        const keys = [...outlineOf(editor.form()).keys()];
        editor.select(keys[at % keys.length]);
        if (keys.length) edit(editor, editor.state().selected, number);
      }
      const edited = editor.form();
      expect(compileForm(edited).problems.map(({ code }) => code)).not.toContain('duplicate_key');
      expect(diffForms(household.definition, edited).length === 0).toBe(
        canonicalText(household.definition) === canonicalText(edited),
      );
      chosen.forEach(editor.undo);
      expect(editor.form()).toBe(household.definition);
      chosen.forEach(editor.redo);
      expect(editor.form()).toBe(edited);
    }),
    { seed: 6, numRuns: 300 },
  );
});
