import {
  defaultEnvelopeId,
  defaultStationeryId,
  type EnvelopeId,
  type StationeryId,
} from '@penpal/contract';

/** The part of a draft that the composer edits. */
export interface DraftContent {
  body: string;
  stationeryId: StationeryId;
  envelopeId: EnvelopeId;
  /** Keys of the ticked questions in the letters that this draft answers. */
  tickedQuestions: string[];
}

export type DraftStyle = Pick<DraftContent, 'stationeryId' | 'envelopeId'>;

/** The format of a draft on the device. Later releases must be able to read it. */
export interface LocalDraft extends DraftContent {
  /** Becomes the letter's id. */
  id: string;
  recipientId: string;
  /** A new UUID for each saved change. */
  revision: string;
  /** The server's revision that this draft builds on, or null if the server has none. */
  syncedRevision: string | null;
  /** Revisions uploaded since then whose response never came. The server may hold any of them. */
  pushedRevisions: string[];
  /** Bodies written elsewhere at the same time, kept until the writer chooses. */
  otherVersions: string[];
}

export const emptyDraftContent: DraftContent = {
  body: '',
  stationeryId: defaultStationeryId,
  envelopeId: defaultEnvelopeId,
  tickedQuestions: [],
};

export function isDraftEmpty(draft: LocalDraft): boolean {
  return (
    draft.body === '' &&
    draft.stationeryId === defaultStationeryId &&
    draft.envelopeId === defaultEnvelopeId &&
    draft.tickedQuestions.length === 0 &&
    draft.otherVersions.length === 0
  );
}

export function hasUnsyncedChange(draft: LocalDraft): boolean {
  return draft.revision !== draft.syncedRevision;
}

/** Keeps `otherBody` beside the draft, leaving out any version that another one contains whole. */
export function addOtherVersion(draft: LocalDraft, otherBody: string): LocalDraft {
  if (draft.body.includes(otherBody)) return draft;
  const distinctVersions = draft.otherVersions.filter((version) => !otherBody.includes(version));
  return { ...draft, otherVersions: [...distinctVersions, otherBody] };
}
