import { pastedChoices } from '../../../utils/pastedChoices.js';

const read = (text, existing) => pastedChoices(text, ['en', 'th'], existing);

test('typed lines are labels, commas and all, and get values that are free', () => {
  expect(read('Yes, often\n\n No \nไม่ทราบ\n', [{ value: 'no' }])).toEqual([
    { value: 'yes_often', label: { en: 'Yes, often' } },
    { value: '3', label: { en: 'No' } },
    { value: '4', label: { en: 'ไม่ทราบ' } },
  ]);
});

test.each([
  ['cells', '01\tHill\tเขา\n02\tRiver\t'],
  ['Windows lines and empty margins', '\t01\tHill\tเขา\t\r\n\t\t\r\n\t02\tRiver\r\n'],
  ['XLSForm headings', 'label::Thai (th)\tname\tlabel::English\nเขา\t01\tHill\n\t02\tRiver'],
  ['a title over CSV', 'Places\n\nValue,Label,Label::th\n01,"Hill",เขา\n02,River'],
  ['semicolons after a byte order mark', '\ufeffvalue; label; label th\n01; Hill; เขา\n02; River;'],
])('%s read the same', (_, text) => {
  expect(read(text)).toEqual([
    { value: '01', label: { en: 'Hill', th: 'เขา' } },
    { value: '02', label: { en: 'River' } },
  ]);
});

test('other headings are filter columns', () => {
  expect(read('value\tlabel\tdistrict\nv1\tHill\td1')).toEqual([
    { value: 'v1', label: { en: 'Hill' }, district: 'd1' },
  ]);
});

test.each([
  ['v1\tHill\tเขา\td1', 'paste_stray_cell'],
  ['value\tlabel::French\nv1\tColline', 'paste_language'],
  ['v1\t"Hill\nv2\tRiver', 'paste_quotes'],
])('%j is refused', (text, code) => {
  expect(() => read(text)).toThrow(code);
});
