import type { MailboxSegment } from '@penpal/contract';
import Archive from 'lucide-react-native/icons/archive';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Mails from 'lucide-react-native/icons/mails';
import Send from 'lucide-react-native/icons/send';
import { EmptyState } from '../../ui/empty-state';

const emptyStatesBySegment = {
  requests: {
    glyph: Mailbox,
    title: 'No requests',
    message: 'When someone new writes to you, their first letter waits here.',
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
    title: 'No past correspondences',
    message: 'When one ends, its letters stay here for you to read.',
  },
};

export function EmptyMailbox({ segment }: { segment: MailboxSegment }) {
  return <EmptyState {...emptyStatesBySegment[segment]} />;
}
