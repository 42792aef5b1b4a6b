export const stationeryStyles = [
  { id: 'cotton', name: 'Cotton', isPremium: false },
  { id: 'feint-ruled', name: 'Feint Ruled', isPremium: false },
  { id: 'onionskin', name: 'Onionskin', isPremium: false },
  { id: 'field-notebook', name: 'Field Notebook', isPremium: false },
  { id: 'laid-ivory', name: 'Laid Ivory', isPremium: true },
  { id: 'herbarium', name: 'Herbarium', isPremium: true },
  { id: 'typewriter', name: 'Typewriter', isPremium: true },
  { id: 'washi', name: 'Washi', isPremium: true },
  { id: 'sea-chart', name: 'Sea Chart', isPremium: true },
  { id: 'midnight', name: 'Midnight', isPremium: true },
] as const;

export const envelopeStyles = [
  { id: 'plain-wove', name: 'Plain Wove', isPremium: false },
  { id: 'par-avion', name: 'Par Avion', isPremium: false },
  { id: 'kraft', name: 'Kraft', isPremium: false },
  { id: 'wax-seal', name: 'Wax Seal', isPremium: true },
  { id: 'string-and-button', name: 'String and Button', isPremium: true },
  { id: 'marbled', name: 'Marbled', isPremium: true },
  { id: 'origami', name: 'Origami', isPremium: true },
  { id: 'night-mail', name: 'Night Mail', isPremium: true },
] as const;

export type StationeryId = (typeof stationeryStyles)[number]['id'];
export type EnvelopeId = (typeof envelopeStyles)[number]['id'];

export const stationeryIds = stationeryStyles.map((style) => style.id);
export const envelopeIds = envelopeStyles.map((style) => style.id);

export const defaultStationeryId: StationeryId = 'cotton';
export const defaultEnvelopeId: EnvelopeId = 'plain-wove';

export function isPremiumStyle(styleId: StationeryId | EnvelopeId): boolean {
  const styles = [...stationeryStyles, ...envelopeStyles];
  return styles.some((style) => style.id === styleId && style.isPremium);
}
