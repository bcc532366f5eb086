import { worksheetWriter } from '../../../functions/exports/worksheet.js';

const writer = (width = 1) =>
  worksheetWriter({ name: 'people', columns: Array(width).fill({ name: 'age' }) });

test('a sheet takes as many columns as Excel does, and refuses one more', () => {
  expect(writer(16_384).rows([Array(16_384).fill(1)])).toContain('r="XFD1"');
  expect(() => writer(16_385)).toThrow('“people” needs more than the 16384 columns');
});

test('a sheet takes as many rows as Excel does, and refuses one more', () => {
  const sheet = writer();
  for (let batch = 0; batch < 1024; batch += 1) sheet.rows(Array(1024).fill([]));
  expect(() => sheet.rows([[]])).toThrow('“people” needs more than the 1048576 rows');
});

test('links past Excel’s limit stay as text', () => {
  const sheet = writer();
  const xml = sheet.rows(Array(65_531).fill([new URL('http://localhost/photo')]));
  expect(xml.match(/localhost\/photo/g)).toHaveLength(65_531);
  expect(sheet.end().match(/<hyperlink /g)).toHaveLength(65_530);
});
