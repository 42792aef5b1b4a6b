import type { EnvelopeId } from '../../catalogues/styles';
import { createSvg, fillPath, strokePath } from '../svg';
import { envelopeOutline, envelopeSize, type EnvelopeArt } from './envelope-art';
import { stringAndButton, waxSeal } from './fastened';
import { kraft, parAvion, plainWove } from './free';
import { marbled, nightMail, origami } from './patterned';

export const envelopeArt: Record<EnvelopeId, EnvelopeArt> = {
  'plain-wove': plainWove,
  'par-avion': parAvion,
  kraft,
  'wax-seal': waxSeal,
  'string-and-button': stringAndButton,
  marbled,
  origami,
  'night-mail': nightMail,
};

/** A sealed and stamped envelope as an SVG document, without addressee or postmark. */
export function drawEnvelope(envelopeId: EnvelopeId): string {
  const art = envelopeArt[envelopeId];
  return createSvg(
    envelopeSize,
    fillPath(envelopeOutline, art.paper),
    ...art.draw(art),
    strokePath(envelopeOutline, '#857C6C', 1, { opacity: 0.35 }),
  );
}
