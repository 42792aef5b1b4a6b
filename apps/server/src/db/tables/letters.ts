import type {
  Caution,
  ConnectionState,
  EnvelopeId,
  FarewellNoteId,
  Pace,
  StationeryId,
} from '@penpal/contract';
import type { Generated } from 'kysely';

export type EndReason = 'declined' | 'withdrawn' | 'farewell' | 'blocked' | 'deleted';

export interface LetterTables {
  connections: {
    id: Generated<string>;
    requesterId: string;
    recipientId: string;
    state: ConnectionState;
    createdAt: Date;
    acceptedAt: Date | null;
    lastLetterAt: Date;
    endedAt: Date | null;
    endReason: EndReason | null;
    endedById: string | null;
    farewellNoteId: FarewellNoteId | null;
    pace: Generated<Pace>;
    proposedPace: Pace | null;
    paceProposerId: string | null;
  };
  letters: {
    id: string;
    connectionId: string;
    senderId: string;
    recipientId: string;
    body: string;
    searchText: string;
    isRequest: Generated<boolean>;
    isAlsoSentToOthers: Generated<boolean>;
    cautions: Generated<Caution[]>;
    stationeryId: StationeryId;
    envelopeId: EnvelopeId;
    state: Generated<'sent' | 'hidden'>;
    createdAt: Date;
    arrivesAt: Date;
    readAt: Date | null;
  };
  letterQuotas: {
    memberId: string;
    date: string;
    count: number;
  };
  requestWaits: {
    requesterId: string;
    recipientId: string;
    endsAt: Date;
  };
}
