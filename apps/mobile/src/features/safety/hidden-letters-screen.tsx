import type { HiddenLetter } from '@penpal/contract';
import Flag from 'lucide-react-native/icons/flag';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useApiPages } from '../../api/queries';
import { formatDateAndTime } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/list';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { openSafetySheet } from './safety-sheet-host';

function HiddenLetterRow({ letter: { id, arrivesAt, isReported } }: { letter: HiddenLetter }) {
  return (
    <RowGroup>
      <ListRow
        label={isReported ? 'Reported. Add to your report' : 'Report this letter'}
        detail={`Received ${formatDateAndTime(arrivesAt)}`}
        glyph={Flag}
        onPress={() => openSafetySheet({ target: { type: 'letter', id } })}
      />
    </RowGroup>
  );
}

export function HiddenLettersScreen() {
  return (
    <Screen>
      <ScreenHeader title="Hidden letters" backHref="/settings" />
      <PagedList
        query={useApiPages('listHiddenLetters', {}, { staleTime: 0 })}
        estimatedItemSize={80}
        header={
          <Text color="pencil" style={{ marginBottom: space.md }}>
            A letter can be hidden from you, for example by a block. You can still report it, and a
            moderator will read it.
          </Text>
        }
        renderItem={(letter) => <HiddenLetterRow letter={letter} />}
        emptyState={
          <EmptyState
            glyph={MailCheck}
            title="No hidden letters"
            message="To report a letter in your mailbox, tap the flag under it."
          />
        }
      />
    </Screen>
  );
}
