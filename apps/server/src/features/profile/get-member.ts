import { Refusal, type Input, type MemberProfile } from '@penpal/contract';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { findWritingRefusal, selectWritingState } from '../letters/writing-rules';
import { selectProfile } from '../members/member-summary';
import { describeRequester, type Requester } from '../members/request-filter';
import type { Viewer } from '../members/viewer';
import { selectVisibleAwayDate, selectVisibleMembers } from '../members/visibility';

const queryMember = prepareQuery(
  (db, parameters: QueryParameters<Requester & { memberId: string }>) =>
    selectVisibleMembers(db, parameters.viewerId)
      .select(selectProfile(parameters.viewerId).as('profile'))
      .select(selectVisibleAwayDate(parameters.viewerId, parameters.now).as('awayUntil'))
      .select(selectWritingState(parameters))
      .where('members.id', '=', parameters.memberId),
);

export async function getMember(
  context: Context,
  viewer: Viewer,
  input: Input<'getMember'>,
): Promise<MemberProfile> {
  const requester = describeRequester(viewer, context.clock.now());
  const [row] = await queryMember(context.db, { ...requester, memberId: input.id });
  if (!row) throw new Refusal('not_found');
  return {
    ...row.profile,
    connection: row.openConnection,
    writingRefusal: input.id === viewer.id ? 'recipient_unavailable' : findWritingRefusal(row),
    waitUntil: row.waitUntil?.toISOString() ?? null,
    awayUntil: row.awayUntil,
  };
}
