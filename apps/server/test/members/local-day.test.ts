import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeTimeZone, getLocalDay } from '../../src/features/members/local-day';

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const timeArbitrary = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2032-01-01'),
  noInvalidDate: true,
});

function createSettings(timeZone) {
  return { timeZone, pinnedDate: null, pinnedUntil: null };
}

function formatDate(time, timeZone) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format(time);
}

test('a local day ends at the first instant of the next date in its zone', () => {
  const property = fc.property(timeZoneArbitrary, timeArbitrary, (timeZone, now) => {
    const { date, endsAt } = getLocalDay(createSettings(timeZone), now);

    expect(date).toBe(formatDate(now, timeZone));
    expect(formatDate(endsAt.getTime() - 1, timeZone)).toBe(date);
    expect(formatDate(endsAt, timeZone) > date).toBe(true);
  });
  fc.assert(property, { numRuns: 1000 });
});

test.each([
  ['a 23-hour day', 'Europe/Berlin', '2027-03-28T10:00Z', '2027-03-28T22:00Z'],
  ['a 25-hour day', 'Europe/Berlin', '2027-10-31T10:00Z', '2027-10-31T23:00Z'],
  ['a skipped midnight', 'America/Havana', '2025-03-08T18:00Z', '2025-03-09T05:00Z'],
  ['a repeated midnight', 'America/Havana', '2025-11-01T18:00Z', '2025-11-02T04:00Z'],
  ['a repeated last hour', 'America/Santiago', '2025-04-05T18:00Z', '2025-04-06T04:00Z'],
])('daylight saving: %s in %s', (_name, timeZone, now, expectedEnd) => {
  expect(getLocalDay(createSettings(timeZone), new Date(now)).endsAt).toEqual(
    new Date(expectedEnd),
  );
});

test('a zone change leaves the current day as it is', () => {
  const property = fc.property(
    timeZoneArbitrary,
    timeZoneArbitrary,
    timeArbitrary,
    (oldZone, newZone, now) => {
      const settings = createSettings(oldZone);

      expect(getLocalDay(changeTimeZone(settings, newZone, now), now)).toEqual(
        getLocalDay(settings, now),
      );
    },
  );
  fc.assert(property);
});

test('no sequence of zone changes reopens a date', () => {
  const stepArbitrary = fc.record({ timeZone: timeZoneArbitrary, minutes: fc.nat(1800) });
  const property = fc.property(timeArbitrary, fc.array(stepArbitrary), (startTime, steps) => {
    let settings = createSettings('UTC');
    let now = startTime;
    for (const { timeZone, minutes } of steps) {
      const previousDay = getLocalDay(settings, now);
      settings = changeTimeZone(settings, timeZone, now);
      now = new Date(now.getTime() + minutes * 60_000);
      const day = getLocalDay(settings, now);

      expect(day.date.localeCompare(previousDay.date)).toBe(now < previousDay.endsAt ? 0 : 1);
      expect(day.endsAt > now).toBe(true);
    }
  });
  fc.assert(property, { numRuns: 500 });
});
