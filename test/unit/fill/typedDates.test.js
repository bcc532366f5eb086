import fc from 'fast-check';
import { dateFields, dateTimeFields, timeFields } from '../../../utils/typedDates.js';

const thai = dateFields('th');

test('the Thai interface shows and takes Buddhist years', () => {
  expect(thai.split('1990-05-04')).toEqual({ day: '04', month: '05', year: '2533' });
  expect(thai.join({ day: '4', month: '5', year: '2569' })).toBe('2026-05-04');
  expect(thai.join({ day: '๔', month: '๕', year: '๒๕๖๙' })).toBe('2026-05-04');
  expect(thai.split('2026-05-04').year).toBe('2569');
});

test('a Gregorian year typed in the Thai interface is not taken for the 1400s', () => {
  expect(thai.join({ day: '4', month: '5', year: '2026' })).toBe('2026-05-04');
});

test('showing any date and taking it back changes nothing', () => {
  const dates = fc.date({ min: new Date('1000'), max: new Date('2199'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.constantFrom('en', 'th'), (date, language) => {
      const stored = date.toISOString().slice(0, 10);
      const { split, join } = dateFields(language);
      expect(join(split(stored))).toBe(stored);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('half-typed fields are kept, and empty ones are a blank', () => {
  const typed = { day: '04', month: '', year: '25' };
  expect(thai.split(thai.join(typed))).toEqual(typed);
  expect(timeFields.split(timeFields.join({ hour: '6', minute: '' })).hour).toBe('06');
  const halves = { date: '20--04', time: '06:' };
  expect(dateTimeFields.split(dateTimeFields.join(halves))).toMatchObject(halves);
  expect(thai.join(thai.split(''))).toBe('');
  expect(timeFields.join(timeFields.split(''))).toBe('');
  expect(dateTimeFields.join(dateTimeFields.split(''))).toBe('');
});

test('a date-time is stamped with the device’s offset, and keeps its own clock time', () => {
  const stored = dateTimeFields.join({ date: '2026-03-01', time: '06:00' });
  expect(stored).toMatch(/^2026-03-01T06:00:00[+-]\d\d:\d\d$/);
  expect(new Date(stored)).toEqual(new Date(2026, 2, 1, 6));
  expect(dateTimeFields.split('2026-03-01T23:30:15.000-09:30')).toEqual({
    date: '2026-03-01',
    time: '23:30',
    zone: '-09:30',
  });
});
