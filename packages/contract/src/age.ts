/**
 * Full years between two YYYY-MM-DD dates. Month and day compare as text, which puts a
 * 29 February birthday on 1 March in common years.
 */
export function calculateAge(birthDate: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

export const ageBands = ['18-24', '25-34', '35-49', '50-64', '65-plus'] as const;
export type AgeBand = (typeof ageBands)[number];

export function getAgeBand(age: number): AgeBand {
  if (age < 25) return '18-24';
  if (age < 35) return '25-34';
  if (age < 50) return '35-49';
  if (age < 65) return '50-64';
  return '65-plus';
}
