import { isRefusal, type MemberSummary } from '@penpal/contract';
import { Button } from '../../ui/button';
import { QueryPlaceholder, type QueryState } from '../../ui/query-placeholder';
import { Screen, ScreenHeader } from '../../ui/screen';
import { openSafetySheet } from '../safety/safety-sheet-host';

/** Stands in for a thread that is loading or gone. A member who blocks the viewer stays reportable. */
export function ThreadPlaceholder({
  query,
  lastSeenMember,
}: {
  query: QueryState;
  lastSeenMember?: MemberSummary;
}) {
  return (
    <Screen>
      <ScreenHeader title="Letters" backHref="/mailbox">
        {lastSeenMember && isRefusal(query.error, 'not_found') && (
          <Button
            label="Report or block"
            variant="quiet"
            onPress={() =>
              openSafetySheet({
                member: lastSeenMember,
                target: { type: 'user', id: lastSeenMember.id },
              })
            }
          />
        )}
      </ScreenHeader>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
