import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface BlockFormProps {
  memberId: string;
  onBlocked: () => unknown;
  onCancel: () => void;
}

export function BlockForm({ memberId, onBlocked, onCancel }: BlockFormProps) {
  const block = useApiMutation('blockMember', { onSuccess: onBlocked });
  return (
    <>
      <Text>
        Your profiles, posts and letters are hidden from each other, and any correspondence ends. We
        do not tell them. You can unblock them in Settings.
      </Text>
      <ErrorNotice error={block.error} />
      <Column gap="sm">
        <Button label="Block" isBusy={block.isPending} onPress={() => block.mutate({ memberId })} />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Column>
    </>
  );
}
