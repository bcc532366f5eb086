import household from '../../../demo/surveys/household.js';
import { diffForms } from '../../../functions/contract/formDiff.js';
import { createEditor } from '../../../stores/builder/editor';
import { withList, withoutLanguage } from '../../../stores/builder/formWide';

const before = household.definition;

function changesAfter(key, edit, start = before) {
  const editor = createEditor({ definition: start });
  editor.select(key);
  edit(editor);
  return diffForms(start, editor.store.getState().draft.definition);
}
const setting = (key, fields, start) => changesAfter(key, (editor) => editor.set(fields), start);

test('a copy has no changes', () => {
  expect(diffForms(before, JSON.parse(JSON.stringify(before)))).toEqual([]);
});

test('added and removed', () => {
  expect(changesAfter('photo', (editor) => editor.add('date'))).toEqual([
    { kind: 'added', key: 'date_1' },
  ]);
  expect(changesAfter(null, (editor) => editor.remove('dwelling'))).toEqual([
    { kind: 'removed', key: 'dwelling' },
    { kind: 'removed', key: 'photo' },
  ]);
});

test.each([
  ['household', { parent: null, after: 'dwelling' }],
  ['workers', { parent: 'farming', after: null }],
  ['photo', { parent: 'household', after: 'welcome' }],
])('moving %s is one change', (key, place) => {
  expect(changesAfter(null, (editor) => editor.move(key, place))).toEqual([{ kind: 'moved', key }]);
});

test('rewording names its language, and logic its old and new text', () => {
  expect(
    setting('age', { label: { en: 'Age', th: 'อายุ (ปี)' }, constraint: '. < 99', min: null }),
  ).toEqual([
    {
      kind: 'reworded',
      key: 'age',
      field: 'label',
      language: 'en',
      from: 'Age in years',
      to: 'Age',
    },
    { kind: 'setting', key: 'age', field: 'constraint', from: '. <= 120', to: '. < 99' },
    { kind: 'setting', key: 'age', field: 'min', from: 0 },
  ]);
});

test('choices are told apart by value, and a shared list is reported once', () => {
  const [tap, well, rain] = before.children[0].children[2].choices;
  const choices = [well, { ...tap, label: { en: 'Pipe' } }, rain, { value: 'truck' }];
  expect(setting('water', { choices })).toMatchObject([
    { key: 'water', added: ['truck'], removed: ['river'], edited: ['tap'], reordered: true },
  ]);
  expect(diffForms(before, withList(before, 'yes_no', before.lists.yes_no.slice(1)))).toMatchObject(
    [{ list: 'yes_no', removed: ['yes'], reordered: false }],
  );
});

test('a removed language is one change', () => {
  expect(diffForms(before, withoutLanguage(before, 'th'))).toEqual([
    { kind: 'setting', field: 'languages', from: ['en', 'th'], to: ['en'] },
  ]);
});

describe('the meaning of collected data', () => {
  const altering = (changes) => changes.filter(({ altersData }) => altersData);

  test('is altered by a new type, of a question or a table column', () => {
    expect(setting('age', { type: 'text' })).toEqual([
      { kind: 'type', key: 'age', from: 'integer', to: 'text', altersData: true },
    ]);
    const columnsOf = (type) => ({ columns: [{ key: 'size', type }] });
    const table = {
      languages: ['en'],
      children: [{ type: 'table', key: 'plots', ...columnsOf('text') }],
    };
    expect(altering(setting('plots', columnsOf('date'), table))).toMatchObject([
      { column: 'size' },
    ]);
  });

  test('is altered by a move into or out of a repeat', () => {
    const moving = (key, parent) =>
      altering(changesAfter(null, (editor) => editor.move(key, { parent, after: null })));
    expect(moving('photo', 'people')).toMatchObject([{ key: 'photo', from: '', to: 'people' }]);
    expect(moving('name', 'members')).toMatchObject([{ key: 'name', from: 'people', to: '' }]);
    expect(moving('welcome', 'people')).toEqual([]);
  });

  test('is not altered where nothing was collected', () => {
    expect(setting('welcome', { type: 'text' })).toEqual([
      { kind: 'type', key: 'welcome', from: 'note', to: 'text' },
    ]);
    expect(altering(setting('farming', { type: 'group' }))).toEqual([]);
  });
});
