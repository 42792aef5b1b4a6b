import { isRefusal } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { invalidateEndpoints, updateCachedPages, useApiMutation } from '../../api/queries';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast';

export function DeletePostSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const queryClient = useQueryClient();

  function finishDeletion() {
    updateCachedPages(queryClient, 'listPosts', {}, (page) => ({
      ...page,
      items: page.items.filter((post) => post.id !== postId),
    }));
    invalidateEndpoints(queryClient, ['listPosts']);
    showToast('Your post is deleted.');
    onClose();
  }

  const deletion = useApiMutation('deletePost', {
    onSuccess: finishDeletion,
    onError(error) {
      // Another device, or a call whose response was lost, has deleted it already.
      if (isRefusal(error, 'not_found')) finishDeletion();
    },
  });

  return (
    <ConfirmSheet
      title="Delete this post?"
      message="It leaves the Square and your profile. This can't be undone."
      confirmLabel="Delete"
      mutation={deletion}
      onConfirm={() => deletion.mutate({ id: postId })}
      onClose={onClose}
    />
  );
}
