import fc from 'fast-check';
import { compileForm, openInterview } from '../../../functions/engine/index.js';
import { conditionOf, conditionText } from '../../../stores/builder/conditions';

test.each([
  '',
  '. <= 120',
  "${a} = 'yes' and ${b} > -5 and ${c} != ''",
  "selected(${a}, 'x') or not(selected(${a}, \"it's\")) or ${b} = ''",
])('%j reads as rules, and is written back the same', (text) => {
  expect(conditionText(conditionOf(text))).toBe(text);
});

test.each([
  '${a} = 1 and (${b} = 1 or ${c} = 1)',
  '${a} + 1',
  '${a} = ${b}',
  '${a} = 1 = 1',
  'not(${a} = 1)',
  "regex(., 'a')",
  '${last-saved#a} = 1',
  'today()',
  '${a} >',
])('%j is left as text', (text) => {
  expect(conditionOf(text)).toBeNull();
});

test('a rule holds for exactly the value that was typed into it', () => {
  const typed = fc
    .string({ unit: fc.constantFrom(...`a'"()\${}, ก`), maxLength: 8 })
    .map((text) => `x${text}x`);
  fc.assert(
    fc.property(typed, (value) => {
      const relevant = conditionText({ join: 'and', rules: [{ key: 'a', operator: 'is', value }] });
      const children = [
        { type: 'text', key: 'a' },
        { type: 'text', key: 'b', relevant },
      ];
      const interview = openInterview(compileForm({ languages: ['en'], children }).form);
      const shows = (answer) => {
        interview.answer(['a'], answer);
        return interview.isShown(['b']);
      };
      expect([shows(value), shows(`${value}!`)]).toEqual([true, false]);
    }),
    { seed: 6 },
  );
});
