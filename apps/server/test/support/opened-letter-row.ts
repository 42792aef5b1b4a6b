import { randomUUID } from 'node:crypto';
import { defaultEnvelopeId, defaultStationeryId, foldText } from '@penpal/contract';

interface OpenedLetter {
  connectionId: string;
  senderId: string;
  recipientId: string;
  body: string;
  createdAt: Date;
}

/** The `letters` row of a letter that arrived and was opened at `createdAt`. */
export function buildOpenedLetterRow(letter: OpenedLetter) {
  return {
    ...letter,
    id: randomUUID(),
    searchText: foldText(letter.body),
    stationeryId: defaultStationeryId,
    envelopeId: defaultEnvelopeId,
    arrivesAt: letter.createdAt,
    readAt: letter.createdAt,
  };
}
