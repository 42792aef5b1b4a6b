import type { Block } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { formatDate } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { Card, Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { openSafetySheet } from './safety-sheet-host';

function BlockCard({ block, onUnblock }: { block: Block; onUnblock: (block: Block) => void }) {
  return (
    <Card>
      <View>
        <Heading style={{ textAlign: 'left' }}>{block.displayName}</Heading>
        <Text variant="postmark" color="pencil">
          Blocked {formatDate(block.createdAt)}
        </Text>
      </View>
      <Row isWrapping>
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${block.displayName}`}
          variant="secondary"
          onPress={() => onUnblock(block)}
        />
        <Button
          label="Report"
          accessibilityLabel={`Report ${block.displayName}`}
          variant="quiet"
          onPress={() =>
            openSafetySheet({
              member: block,
              target: { type: 'user', id: block.id },
              canBlock: false,
            })
          }
        />
      </Row>
    </Card>
  );
}

function UnblockSheet({ block, onClose }: { block: Block; onClose: () => void }) {
  const queryClient = useQueryClient();
  const unblock = useApiMutation('unblockMember', {
    onSuccess() {
      // The member may return to any list.
      void queryClient.invalidateQueries();
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={`Unblock ${block.displayName}?`}
      message="You will see each other's profiles, posts and earlier letters again. Writing starts with a new request."
      confirmLabel="Unblock"
      mutation={unblock}
      onConfirm={() => unblock.mutate({ memberId: block.id })}
      onClose={onClose}
    />
  );
}

export function BlockedMembersScreen() {
  const query = useApiPages('listBlocks', {});
  const [blockToRemove, setBlockToRemove] = useState<Block | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Blocked members" backHref="/settings" />
      <PagedList
        query={query}
        estimatedItemSize={148}
        renderItem={(block) => <BlockCard block={block} onUnblock={setBlockToRemove} />}
        emptyState={
          <EmptyState
            glyph={Ban}
            title="You haven't blocked anyone"
            message="If someone bothers you, choose Report or block on their profile, post or letter."
          />
        }
      />
      {blockToRemove && (
        <UnblockSheet block={blockToRemove} onClose={() => setBlockToRemove(null)} />
      )}
    </Screen>
  );
}
