import type { ExportSection } from '@penpal/contract';
import { sql, type AliasableExpression } from 'kysely';
import type { Database } from '../../db/connection';
import { selectUnsentDrafts } from '../desk/drafts';
import { selectConnectionsWithNotes } from '../desk/notes';
import { letterColumns } from '../letters/letter-view';
import { selectMemberSummary, selectProfile } from '../members/member-summary';
import { selectVisibleLetters } from '../members/visibility';

type SelectSection = (
  db: Database,
  viewerId: string,
  now: Date,
) => AliasableExpression<{ id: string; createdAt: Date }>;

/** Every column here goes to the member unfiltered, so each query names its columns. */
export const queriesBySection: Record<ExportSection, SelectSection> = {
  account: (db, viewerId) =>
    db
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.id', 'members.authUid')
      .leftJoin('photos', 'photos.memberId', 'members.id')
      .leftJoin('entitlements', 'entitlements.memberId', 'members.id')
      .leftJoin('aiConsents', 'aiConsents.memberId', 'members.id')
      .select([
        'members.id',
        'members.createdAt',
        'accounts.email',
        'accounts.birthDate',
        'accounts.timeZone',
        'members.termsAcceptedAt',
        'members.lastActiveAt',
        'members.isRequestsPaused',
        'members.requestCap',
        'members.requiresSharedLanguage',
        'members.acceptedAgeBands',
        'members.isPhotoForPenPalsOnly',
        'members.awayUntil',
        'entitlements.premiumUntil',
        'aiConsents.consentedAt as aiConsentAt',
        selectProfile(viewerId).as('profile'),
        sql<string | null>`encode(photos.jpeg, 'base64')`.as('photoJpegBase64'),
      ])
      .where('members.id', '=', viewerId),

  connections: (db, viewerId) =>
    selectConnectionsWithNotes(db, viewerId)
      .innerJoin('members', 'members.id', 'connection.memberId')
      .select([
        'connection.id',
        'connection.createdAt',
        'connection.state',
        'connection.isRequester',
        'connection.acceptedAt',
        'connection.endedAt',
        'connection.pace',
        'notes.text as privateNote',
        selectMemberSummary(viewerId).as('member'),
      ]),

  letters: (db, viewerId, now) => selectVisibleLetters(db, viewerId, now).select(letterColumns),

  drafts: (db, viewerId) =>
    selectUnsentDrafts(db, viewerId).select([
      'id',
      'createdAt',
      'recipientId',
      'body',
      'stationeryId',
      'envelopeId',
    ]),

  posts: (db, viewerId) =>
    db
      .selectFrom('posts')
      .select(['id', 'createdAt', 'text', 'tags', 'state'])
      .where('authorId', '=', viewerId),

  blocks: (db, viewerId) =>
    db
      .selectFrom('blocks')
      .select(['blockedId as id', 'createdAt'])
      .where('blockerId', '=', viewerId),

  reports: (db, viewerId) =>
    db
      .selectFrom('reports')
      .innerJoin('cases', 'cases.id', 'reports.caseId')
      .select([
        'reports.id',
        'reports.createdAt',
        'cases.targetType',
        'reports.reason',
        'reports.note',
      ])
      .where('reports.reporterId', '=', viewerId),

  notices: (db, viewerId) =>
    db
      .selectFrom('restrictions')
      .select(['id', 'createdAt', 'kind', 'reason', 'appealText', 'liftedAt'])
      .where('memberId', '=', viewerId),

  purchases: (db, viewerId) =>
    db
      .selectFrom('storeTransactions')
      .innerJoin('storeSubscriptions', 'storeSubscriptions.id', 'storeTransactions.subscriptionId')
      .select([
        // The page cursor needs a UUID.
        sql<string>`md5(transaction_id)::uuid`.as('id'),
        'purchasedAt as createdAt',
        'transactionId',
        'productId',
        'expiresAt',
        'isRevoked',
      ])
      .where('memberId', '=', viewerId),
};
