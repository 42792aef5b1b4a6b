import { isRefusal } from '@penpal/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../api/connectivity';
import { describeError } from '../api/error-messages';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Card } from './layout';
import { Skeleton } from './skeleton';

export interface QueryState {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

function FailureState({ query }: { query: QueryState }) {
  const isOnline = useIsOnline();

  if (isRefusal(query.error, 'not_found'))
    return <EmptyState glyph={MailX} title={describeError(query.error)} />;
  if (!isOnline) {
    return (
      <EmptyState
        glyph={WifiOff}
        title="Not saved on this device"
        message="It will appear once you are back online."
      />
    );
  }
  return (
    <EmptyState glyph={CircleAlert} title="This didn't load" message={describeError(query.error)}>
      <Button
        label="Try again"
        variant="secondary"
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState }) {
  if (useIsOnline() && !query.error) return <Skeleton />;
  return (
    <Card role="alert" style={{ padding: 0 }}>
      <FailureState query={query} />
    </Card>
  );
}
