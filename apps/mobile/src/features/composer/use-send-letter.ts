import { isRefusal, limits, Refusal } from '@penpal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { assertValidText } from '../../api/assert-valid-text';
import { callApi } from '../../api/call-api';
import { invalidateEndpoints } from '../../api/queries';
import { updateOwnMember } from '../accounts/use-own-member';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { cacheConnection, cacheSentLetter } from '../letters/letter-cache';
import { openPaywall } from '../premium/open-paywall';

export function useSendLetter(editor: DraftEditor, quotation: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ shouldWarnIfPasted }: { shouldWarnIfPasted: boolean }) {
      const { id, recipientId, body, stationeryId, envelopeId } = await editor.saveDraft();
      if (body.trim() === quotation) {
        throw new Refusal('invalid_input', {
          fieldErrors: { body: 'Add some words of your own.' },
        });
      }
      assertValidText('body', body, limits.letterBody);
      const result = await callApi('sendLetter', {
        id,
        recipientId,
        body,
        stationeryId,
        envelopeId,
        shouldWarnIfPasted,
      });
      return { ...result, sentBody: body };
    },
    async onSuccess({ letter, connection, quota, sentBody }) {
      cacheSentLetter(queryClient, letter);
      cacheConnection(queryClient, connection);
      updateOwnMember(queryClient, { quota });
      await editor.clearSentDraft(sentBody);
    },
    onError(error) {
      if (isRefusal(error, 'id_conflict')) editor.changeDraft({ id: randomUUID() });
      if (isRefusal(error, 'quota_exceeded')) openPaywall('limit');
      // A refusal may mean that the quota, premium or the recipient is not as the cache has it.
      if (isRefusal(error)) invalidateEndpoints(queryClient, ['getMe', 'getMember', 'readThread']);
    },
  });
}
