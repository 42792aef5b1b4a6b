import type { MailboxSegment } from '@penpal/contract';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { space } from '../../ui/theme';

export const tabIdsBySegment = {
  requests: 'requests',
  'closed-requests': 'requests',
  'pen-pals': 'pen-pals',
  'your-turn': 'pen-pals',
  past: 'pen-pals',
  sent: 'sent',
} as const satisfies Record<MailboxSegment, MailboxSegment>;

interface SegmentFiltersProps {
  segment: MailboxSegment;
  pastUnreadCount?: number;
  onSelect: (segment: MailboxSegment) => void;
}

/** The segments that share a tab with `segment`. */
export function SegmentFilters({ segment, pastUnreadCount = 0, onSelect }: SegmentFiltersProps) {
  const allFilters = [
    { id: 'requests', label: 'Waiting' },
    { id: 'closed-requests', label: 'Closed' },
    { id: 'pen-pals', label: 'All' },
    { id: 'your-turn', label: 'Your turn' },
    { id: 'past', label: pastUnreadCount > 0 ? `Past (${pastUnreadCount})` : 'Past' },
  ] as const;
  const filters = allFilters.filter(({ id }) => tabIdsBySegment[id] === tabIdsBySegment[segment]);
  if (filters.length === 0) return null;

  return (
    <Row
      role="radiogroup"
      aria-label="Filter"
      gap="sm"
      isWrapping
      style={{ marginBottom: space.md }}
    >
      {filters.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === segment}
          onPress={() => onSelect(id)}
        />
      ))}
    </Row>
  );
}
