import { randomUUID } from 'node:crypto';
import { exportSections, mailboxSegments } from '@penpal/contract';
import { letterFactory } from '../support/letters';
import { createEmail, profileFactory } from '../support/members';
import { buildDraft, photoBytes } from './scenario';

/**
 * Well-formed inputs for every endpoint, each aimed at the scenario's owner where it can be.
 * They run in this order, so those that end access come last.
 */
export function listEndpointCases({
  owner,
  penPal,
  connectionId,
  postId,
  letterIds,
  caseIds = [randomUUID()],
}) {
  const noInput = [{}];
  const connection = [{ id: connectionId }];
  const member = [{ id: owner.id }];
  const ideas = [{ recipientId: owner.id, draft: '' }];
  const code = [{ attemptId: randomUUID(), code: '123456' }];
  const link = [{ token: 'unknown' }];

  return {
    getServiceInfo: noInput,
    listStyles: noInput,
    requestSignIn: [{ email: createEmail() }],
    signInWithCode: code,
    previewSignInLink: link,
    signInWithLink: link,
    refreshSession: [{ refreshToken: 'unknown' }],
    createAppleNonce: noInput,
    signInWithApple: [{ identityToken: 'unknown', authorizationCode: 'unknown' }],
    receiveStoreNotification: [{ signedPayload: 'unknown' }],
    requestStaffSignIn: [{ email: createEmail() }],
    signInStaffWithCode: code,
    signInStaffWithLink: link,

    getMe: noInput,
    getMember: member,
    listPicks: noInput,
    listPosts: [{}, { interest: 'genealogy' }, { authorId: owner.id }],
    getPost: [{ id: postId }],
    listMailbox: mailboxSegments.map((segment) => ({ segment })),
    getMailboxBadges: noInput,
    readThread: connection,
    searchLetters: [{ text: 'lighthouse' }],
    exportData: exportSections.map((section) => ({ section })),
    listDrafts: noInput,
    getNote: connection,
    findHiddenIds: [{ memberIds: [owner.id], connectionIds: [connectionId] }],
    getLetterbox: noInput,
    getSubscription: noInput,
    listBlocks: noInput,
    listHiddenLetters: noInput,
    listNotices: noInput,
    suggestTopics: ideas,
    suggestOpeningLines: ideas,

    getStaffSession: noInput,
    listCases: noInput,
    getCase: caseIds.map((id) => ({ id })),
    searchMembers: [{ query: owner.id }],
    getMemberRecord: member,
    listMemberCases: member,
    listAuditEntries: noInput,
    openProfileCase: member,
    decideCase: [
      { id: caseIds[0], version: 0, decision: { action: 'dismiss', reason: 'no_violation' } },
    ],

    sendLetter: [...letterIds, randomUUID()].map((id) => ({
      ...letterFactory.build({ id }),
      recipientId: owner.id,
    })),
    openLetter: letterIds.map((id) => ({ id })),
    acceptRequest: connection,
    declineRequest: connection,
    withdrawRequest: connection,
    choosePace: [{ id: connectionId, pace: 'at-once' }],
    saveDraft: [buildDraft(owner.id, 'Hello'), buildDraft(penPal.id, 'Hello')],
    saveNote: [{ id: connectionId, text: 'Hello' }],
    createPost: [postId, randomUUID()].map((id) => ({ id, text: 'Hello' })),
    deletePost: [{ id: postId }],
    setBirthDate: [{ birthDate: '1985-06-15', timeZone: 'UTC' }],
    setTimeZone: [{ timeZone: 'UTC' }],
    saveProfile: [profileFactory.build()],
    uploadPhoto: [{ bytes: photoBytes }],
    deletePhoto: noInput,
    updateLetterbox: noInput,
    submitPurchase: [{ signedTransaction: 'unknown' }],
    withdrawAiConsent: noInput,
    grantAiConsent: noInput,
    registerPushDevice: [{ platform: 'ios', token: randomUUID() }],
    unregisterPushDevice: noInput,
    createReport: letterIds.map((targetId) => ({ targetType: 'letter', targetId, reason: 'spam' })),
    appealNotice: [{ id: randomUUID(), text: 'Hello' }],

    endCorrespondence: connection,
    blockMember: [{ memberId: owner.id }],
    unblockMember: [{ memberId: owner.id }],
    signOutStaff: noInput,
    signOut: noInput,
    deleteAccount: noInput,
  };
}
