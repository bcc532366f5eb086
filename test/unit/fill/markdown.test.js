import fc from 'fast-check';
import { parseMarkdown, plainText } from '../../../utils/markdown.js';

const read = (text) => parseMarkdown([{ text }]);

test.each([
  ['a **b** c', [{ text: 'a ' }, { text: 'b', bold: true }, { text: ' c' }]],
  ['__b__', [{ text: 'b', bold: true }]],
  ['*i*', [{ text: 'i', italic: true }]],
  ['_i_', [{ text: 'i', italic: true }]],
  ['***both***', [{ text: 'both', bold: true, italic: true }]],
  ['## Part 2\nRead this', [{ text: 'Part 2', bold: true }, { text: '\nRead this' }]],
  ['[help](https://example.test/a_b_)', [{ text: 'help', url: 'https://example.test/a_b_' }]],
  ['<span style="color:red">Stop</span><br>now', [{ text: 'Stop\nnow' }]],
  ['\\*not\\* \\# marked', [{ text: '*not* # marked' }]],
])('reads %j', (text, spans) => expect(read(text)).toEqual(spans));

test.each([
  '2 * 3 * 4',
  'hh_head_name',
  'Name: ________ Age: ________',
  '#3 on the list',
  '[run](javascript:alert(1))',
  '<script>alert(1)</script>',
  'age < 5 and > 2',
])('leaves %j as it is', (text) => expect(read(text)).toEqual([{ text }]));

test('the author may mark an answer, which itself is never read as Markdown', () => {
  const answer = { text: '*[x](https://example.test)* $&', isAnswer: true };
  expect(parseMarkdown([{ text: '**' }, answer, { text: '**' }])).toEqual([
    { text: answer.text, bold: true },
  ]);
});

test('an answer cannot become part of a link’s address', () => {
  const parts = [
    { text: '[a](https://example.test/' },
    { text: 'x', isAnswer: true },
    { text: ')' },
  ];
  expect(parseMarkdown(parts).some(({ url }) => url)).toBe(false);
});

test('any answer survives any text around it', () => {
  const marks = fc.string({ unit: fc.constantFrom(...'*_#[]()\\<> a\n\uFFFC', '<span ') });
  fc.assert(
    fc.property(marks, marks, marks, (before, answer, after) => {
      const parts = [{ text: before }, { text: `«${answer}»`, isAnswer: true }, { text: after }];
      expect(plainText(parts)).toContain(`«${answer}»`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
