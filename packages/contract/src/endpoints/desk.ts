import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { createPageSchema, cursorSchema, idSchema, timestampSchema } from '../schemas';
import { createTextSchema, storableTextSchema } from '../text';
import { envelopeIdSchema, stationeryIdSchema } from './letters';
import { memberSummarySchema } from './members';

const draftSchema = z.object({
  id: idSchema,
  recipientId: idSchema,
  /** Empty once the draft is sent or discarded. It may be longer than a letter can be. */
  body: storableTextSchema,
  stationeryId: stationeryIdSchema,
  envelopeId: envelopeIdSchema,
  tickedQuestions: z.array(storableTextSchema.max(64)).max(1000),
  /** Chosen by the device for each change. */
  revision: idSchema,
});
export type Draft = z.infer<typeof draftSchema>;

const searchResultSchema = z.object({
  /** The letter's id. */
  id: z.string(),
  connectionId: z.string(),
  member: memberSummarySchema,
  isMine: z.boolean(),
  createdAt: timestampSchema,
  /** A `readThread` cursor whose page starts at this letter. */
  threadCursor: z.string(),
  excerpt: z.string(),
  /** UTF-16 offsets in the letter's body. */
  excerptStart: z.number(),
  matchStart: z.number(),
  matchEnd: z.number(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const noteSchema = z.object({ text: z.string() });

export const maxVisibilityCheckIds = 1000;
const idListSchema = z.array(idSchema).max(maxVisibilityCheckIds);

export const deskEndpoints = {
  listDrafts: {
    method: 'GET',
    path: '/drafts',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(draftSchema),
  },
  /** Stores the draft only if the server's revision is still `baseRevision`, or it has none. */
  saveDraft: {
    method: 'PUT',
    path: '/drafts/:recipientId',
    access: 'member',
    input: draftSchema.extend({ baseRevision: idSchema.nullable() }),
    output: z.object({
      /** The server's draft afterwards. Another revision than the input's means a conflict. */
      draft: draftSchema,
      /** A letter with this id and exactly this body has been sent. */
      isSent: z.boolean(),
    }),
  },
  /** A POST, so that the words searched for appear in no URL or proxy log. */
  searchLetters: {
    method: 'POST',
    path: '/letters/search',
    access: 'member',
    input: z.object({ text: createTextSchema(limits.searchText), cursor: cursorSchema }),
    output: createPageSchema(searchResultSchema),
  },
  getNote: {
    method: 'GET',
    path: '/connections/:id/note',
    access: 'member',
    input: z.object({ id: idSchema }),
    output: noteSchema,
  },
  saveNote: {
    method: 'PUT',
    path: '/connections/:id/note',
    access: 'member',
    input: z.object({
      id: idSchema,
      text: createTextSchema(limits.privateNote),
      /** The note that `text` was edited from. If the stored note differs, the save is refused. */
      baseText: storableTextSchema.optional(),
    }),
    output: noteSchema,
  },
  /** Tells a device which of its cached members and connections are hidden or gone by now. */
  findHiddenIds: {
    method: 'POST',
    path: '/hidden-ids',
    access: 'member',
    input: z.object({ memberIds: idListSchema, connectionIds: idListSchema }),
    output: z.object({ ids: z.array(z.string()) }),
  },
} as const satisfies Endpoints;
