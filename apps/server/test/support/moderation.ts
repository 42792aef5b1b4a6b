import { clearanceActions } from '@penpal/contract';
import { addStaff, findStaff } from '../../src/features/staff/manage-staff';
import { createStaffSession } from '../../src/features/staff/staff-sessions';
import { createEmail, createMember, createMembers } from './members';
import type { TestServer } from './test-server';

export async function createModerator(server: TestServer, email = createEmail()) {
  await addStaff(server.db, email, server.clock.now());
  const { id } = await findStaff(server.db, email);
  // A new session for each call, so that calls work after a test moves the clock.
  const createAccessToken = () => createStaffSession(server.context, id);
  const call = async (name, input = {}) => server.call(name, input, await createAccessToken());
  return {
    id,
    email,
    createAccessToken,
    call,
    async decideCase(
      caseId,
      action,
      reason = clearanceActions.includes(action) ? 'no_violation' : 'spam',
    ) {
      const { version } = await call('getCase', { id: caseId });
      return call('decideCase', { id: caseId, version, decision: { action, reason } });
    },
  };
}

/** Reports a target and returns the id of its open case. */
export async function reportTarget(
  server: TestServer,
  reporter,
  targetType,
  targetId,
  fields = {},
) {
  await reporter.call('createReport', { targetType, targetId, reason: 'spam', ...fields });
  const { id } = await server.db
    .selectFrom('cases')
    .select('id')
    .where('targetId', '=', targetId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return id;
}

/** Has three new members report a target, which hides it. Returns the case id. */
export async function autoHideTarget(server: TestServer, targetType, targetId) {
  const reporters = await createMembers(server, 3);
  const caseIds = await Promise.all(
    reporters.map((reporter) => reportTarget(server, reporter, targetType, targetId)),
  );
  return caseIds[0];
}

export async function createProfileCase(server: TestServer, reportFields = {}, authorFields = {}) {
  const author = await createMember(server, authorFields);
  const reporter = await createMember(server);
  const caseId = await reportTarget(server, reporter, 'user', author.id, reportFields);
  return { author, reporter, caseId };
}

export async function listNoticeKinds(member) {
  const { items } = await member.call('listNotices');
  return items.map((notice) => notice.kind);
}

export async function appealLatestNotice(member, text = 'Please look again.') {
  const { items } = await member.call('listNotices');
  return member.call('appealNotice', { id: items[0].id, text });
}
