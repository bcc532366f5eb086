import { parse } from 'csv-parse/sync';
import { csvFile, csvLines } from '../../../functions/contract/csv.js';

const readBack = (cell) => parse(csvFile([['first', cell]]), { bom: true })[0][1];

test('a file starts with the UTF-8 byte-order mark, so that Excel shows Thai', () => {
  const bytes = Buffer.from(csvFile([['ชื่อ'], ['สมชาย']]));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.subarray(3).toString()).toBe('ชื่อ\r\nสมชาย\r\n');
});

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '\t=1', ' =1', '＝1', '-1\n+2', '+66-81', "'=1"])(
  '%j cannot run as a formula',
  (text) => expect(readBack(text)).toBe(`'${text}`),
);

test.each(['-99', '+66812345678', '007', 'a,"b"\r\nc', "'quoted'", ' padded ', 'a=b'])(
  '%j is kept as it is',
  (text) => expect(readBack(text)).toBe(text),
);

test('numbers are bare, and blanks are empty', () => {
  expect(csvLines([[-1.5, 0, null, undefined, -1e-7]])).toBe('-1.5,0,,,-1e-7\r\n');
  expect(csvLines([])).toBe('');
});
