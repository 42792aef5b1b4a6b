import type { MailboxSegment } from '@penpal/contract';
import Archive from 'lucide-react-native/icons/archive';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Mails from 'lucide-react-native/icons/mails';
import Send from 'lucide-react-native/icons/send';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useOpenTab } from '../../ui/use-open-tab';

const emptyStatesBySegment = {
  requests: {
    glyph: Mailbox,
    title: 'No requests',
    message: 'When someone new writes to you, their first letter waits here.',
  },
  'closed-requests': {
    glyph: Archive,
    title: 'No closed requests',
    message: 'A request that you decline, or its sender withdraws, is kept here.',
  },
  'pen-pals': {
    glyph: Mails,
    title: 'No pen pals yet',
    message: "Write to one of today's picks. Once they accept, your letters are kept here.",
  },
  'your-turn': {
    glyph: Mails,
    title: 'All answered',
    message: 'Nobody is waiting on a letter from you.',
  },
  sent: {
    glyph: Send,
    title: 'Nothing sent yet',
    message: 'Each first letter you send is listed here, with its answer.',
  },
  past: {
    glyph: Archive,
    title: 'No past pen pals',
    message: 'When a correspondence ends, its letters stay here for you to read.',
  },
};

export function EmptyMailbox({ segment }: { segment: MailboxSegment }) {
  const openTab = useOpenTab();
  return (
    <EmptyState {...emptyStatesBySegment[segment]}>
      {(segment === 'pen-pals' || segment === 'sent') && (
        <Button label="See today's picks" variant="secondary" onPress={() => openTab('/picks')} />
      )}
    </EmptyState>
  );
}
