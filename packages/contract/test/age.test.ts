import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateAge } from '../src';

function formatDate(year, monthIndex, day) {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

test('age goes up on the birthday and not a day earlier', () => {
  const birthArbitrary = fc.date({
    min: new Date('1920-01-01'),
    max: new Date('2020-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(birthArbitrary, fc.integer({ min: 1, max: 100 }), (birth, age) => {
    const [year, monthIndex, day] = [
      birth.getUTCFullYear(),
      birth.getUTCMonth(),
      birth.getUTCDate(),
    ];
    const birthDate = formatDate(year, monthIndex, day);

    expect(calculateAge(birthDate, formatDate(year + age, monthIndex, day))).toBe(age);
    expect(calculateAge(birthDate, formatDate(year + age, monthIndex, day - 1))).toBe(age - 1);
  });
  fc.assert(property, { numRuns: 2000 });
});

test('a 29 February birthday falls on 1 March', () => {
  expect(calculateAge('2008-02-29', '2026-02-28')).toBe(17);
  expect(calculateAge('2008-02-29', '2026-03-01')).toBe(18);
});
