import type { Letterbox } from '@penpal/contract';
import { useMutationState, useQueryClient } from '@tanstack/react-query';
import {
  invalidateEndpoints,
  updateCachedResponses,
  useApiMutation,
  useApiQuery,
} from '../../api/queries';
import { ErrorNotice } from '../../ui/notice';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { LetterboxForm } from './letterbox-form';

const mutationKey = ['updateLetterbox'];

export function LetterboxScreen() {
  const queryClient = useQueryClient();
  const query = useApiQuery('getLetterbox', {});
  const updateLetterbox = useApiMutation('updateLetterbox', {
    mutationKey,
    // Changes are sent one at a time, in the order they were made.
    scope: { id: 'letterbox' },
    onSuccess(letterbox, changes) {
      updateCachedResponses(queryClient, 'getLetterbox', {}, () => letterbox);
      // The photo has a new URL.
      if (changes.isPhotoForPenPalsOnly)
        invalidateEndpoints(queryClient, ['getMe', 'getMember', 'listPosts']);
    },
  });
  // Shown at once, and gone again if the server refuses them.
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Partial<Letterbox>,
  });
  const letterbox =
    query.data &&
    pendingChanges.reduce<Letterbox>((merged, changes) => ({ ...merged, ...changes }), query.data);

  return (
    <Screen>
      <ScreenHeader title="Letterbox" backHref="/settings" />
      <ScreenBody>
        {letterbox ? (
          <LetterboxForm letterbox={letterbox} onChange={updateLetterbox.mutate} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenBody>
      {updateLetterbox.error && (
        <ScreenFooter>
          <ErrorNotice error={updateLetterbox.error} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
