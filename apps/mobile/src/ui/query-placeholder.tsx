import { isRefusal } from '@penpal/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { describeError } from '../api/error-messages';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { space, useColors } from './theme';

export interface QueryState {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useColors().pencil}
      style={{ margin: space.xxl }}
    />
  );
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState }) {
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
  if (!query.error) return <Spinner />;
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
