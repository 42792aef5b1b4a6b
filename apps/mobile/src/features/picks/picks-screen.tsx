import { router, useIsFocused } from 'expo-router';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useApiQuery } from '../../api/queries';
import { useRefetchAt } from '../../api/use-refetch-at';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RestrictionNotice } from '../safety/restriction-notice';
import { PickCard } from './pick-card';

const refreshNote = 'New picks arrive at midnight.';

function NoPicks({ hadPicksToday }: { hadPicksToday: boolean }) {
  if (hadPicksToday) {
    return (
      <EmptyState glyph={Sunrise} title="That's everyone for today" message={refreshNote}>
        <Button
          label="Visit the Square"
          variant="secondary"
          onPress={() => router.navigate('/square')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState glyph={Sunrise} title="No picks today. Add more interests.">
      <Button
        label="Edit interests"
        variant="secondary"
        onPress={() => router.push('/settings/profile')}
      />
    </EmptyState>
  );
}

export function PicksScreen() {
  const query = useApiQuery('listPicks', {}, { enabled: useIsFocused() });
  const picks = query.data;
  useRefetchAt(query, picks?.refreshesAt);

  return (
    <Screen>
      <ScreenHeader title="Today's picks" subtitle={picks && formatDay(picks.date)} />
      <RestrictionNotice />
      <List
        items={picks?.items ?? []}
        renderItem={(pick) => <PickCard pick={pick} />}
        estimatedItemSize={160}
        onRefresh={query.refetch}
        emptyState={
          picks ? (
            <NoPicks hadPicksToday={picks.storedCount > 0} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        footer={
          Boolean(picks?.items.length) && (
            <Text variant="caption" color="pencil" isCentered>
              {refreshNote}
            </Text>
          )
        }
      />
    </Screen>
  );
}
