import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useApiPages } from '../../api/queries';
import { getCountryName } from '../../ui/catalogue-names';
import { PagedList } from '../../ui/list';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Screen, ScreenHeader } from '../../ui/screen';
import { LetterView } from '../letters/letter-view';
import { ThreadFooter } from './thread-footer';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiPages('readThread', { id }, { enabled: useIsFocused(), staleTime: 0 });
  const connection = query.data?.pages[0]?.connection;
  if (!connection) {
    return (
      <Screen>
        <ScreenHeader title="Letters" backHref="/mailbox" />
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const { member } = connection;
  return (
    <Screen>
      <ScreenHeader
        title={member.displayName}
        subtitle={member.country ? getCountryName(member.country) : undefined}
        backHref="/mailbox"
      />
      <PagedList
        query={query}
        estimatedItemSize={700}
        emptyState={null}
        renderItem={(letter) => <LetterView letter={letter} penPal={member} />}
      />
      <ThreadFooter connection={connection} />
    </Screen>
  );
}
