import type { Connection } from '@penpal/contract';
import type { Colors } from '../../ui/theme';

export function describeStatus({ state, endReason }: Connection): {
  label: string;
  color: keyof Colors;
} {
  if (state === 'pending') return { label: 'Waiting', color: 'airmail' };
  if (state === 'accepted') return { label: 'Accepted', color: 'moss' };
  if (state === 'declined') return { label: 'Declined', color: 'pencil' };
  return { label: endReason === 'withdrawn' ? 'Withdrawn' : 'Ended', color: 'pencil' };
}
