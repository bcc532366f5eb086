import household from '../../../demo/surveys/household.js';
import { createEditor } from '../../../stores/builder/editor';
import { nodeAt } from '../../../stores/builder/formTree';
import { withLanguage, withList } from '../../../stores/builder/formWide';
import { mergeForms } from '../../../stores/builder/mergeForms';

const base = household.definition;

function after(...edits) {
  const editor = createEditor({ definition: base });
  for (const edit of edits) edit(editor);
  return editor.store.getState().draft.definition;
}

const at = (key, edit) => (editor) => {
  editor.select(key);
  edit(editor, nodeAt(editor.store.getState().draft.definition, key));
};
const word = (key, texts) =>
  at(key, (editor, { label }) => editor.set({ label: { ...label, ...texts } }));
const add = (key, ...kinds) => at(key, (editor) => kinds.forEach((kind) => editor.add(kind)));
const remove = (key) => (editor) => editor.remove(key);
const move = (key, parent) => (editor) => editor.move(key, { parent, after: null });

const INDEPENDENT = [
  word('age', { en: 'Age' }),
  word('age', { th: 'อายุ' }),
  add('water', 'repeat', 'date'),
  add('hectares', 'text'),
  remove('water'),
  remove('dwelling'),
  move('age', 'household'),
  move('workers', 'farming'),
  (editor) => editor.change((form) => withLanguage(form, 'lo')),
  (editor) => editor.change((form) => withList(form, 'crops', [{ value: 'rice' }])),
  (editor) => editor.change((form) => withList(form, 'yes_no', [{ value: 'yes' }])),
];

test('changes to different things give what making both would', () => {
  for (const mine of INDEPENDENT) {
    for (const theirs of INDEPENDENT.filter((edit) => edit !== mine)) {
      const both = after(...INDEPENDENT.filter((edit) => [mine, theirs].includes(edit)));
      expect(mergeForms(base, after(mine), after(theirs))).toEqual(both);
    }
  }
});

test.each([
  ['two wordings', word('age', { en: 'Age' }), word('age', { en: 'Years' })],
  ['an edit and a removal', word('photo', { en: 'House' }), remove('dwelling')],
  ['an addition to what is removed', add('dwelling', 'text'), remove('dwelling')],
  ['two questions under one new key', add('age', 'text'), add('photo', 'text')],
  ['two moves of one question', move('age', 'household'), move('age', 'farming')],
  ['moves into each other', move('people', 'farming'), move('farming', 'people')],
])('%s cannot be merged', (_, one, other) => {
  expect(mergeForms(base, after(one), after(other))).toBeNull();
  expect(mergeForms(base, after(other), after(one))).toBeNull();
});
