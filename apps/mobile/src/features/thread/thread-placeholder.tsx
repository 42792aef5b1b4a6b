import { isRefusal } from '@penpal/contract';
import { router } from 'expo-router';
import { Button } from '../../ui/button';
import { QueryPlaceholder, type QueryState } from '../../ui/query-placeholder';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';

/** Stands in for a thread that is loading or gone. */
export function ThreadPlaceholder({ query }: { query: QueryState }) {
  return (
    <Screen>
      <ScreenHeader title="Letters" backHref="/mailbox" />
      <ScreenBody>
        <QueryPlaceholder query={query} />
        {isRefusal(query.error, 'not_found') && (
          <Button
            label="Report a hidden letter"
            variant="quiet"
            onPress={() => router.push('/settings/hidden-letters')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
