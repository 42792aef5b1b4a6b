import { Text } from '../../ui/text';
import { useStoredDraft } from './draft-store';

/** The start of the draft to a member, if there is one. */
export function DraftLine({ recipientId }: { recipientId: string }) {
  const body = useStoredDraft(recipientId)?.body.trim();
  if (!body) return null;
  return (
    <Text variant="caption" color="wax" numberOfLines={1}>
      Draft: {body.slice(0, 120).replace(/\s+/g, ' ')}
    </Text>
  );
}
