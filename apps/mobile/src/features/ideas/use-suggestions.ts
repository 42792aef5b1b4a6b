import { ideasTimeoutMs, isRefusal, Refusal, type RequestInput } from '@penpal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { invalidateEndpoints } from '../../api/queries';
import { withTimeout } from '../../api/with-timeout';

export type SuggestionKind = 'topics' | 'openingLines';

type IdeasInput = RequestInput<'suggestTopics'>;

async function fetchSuggestions(kind: SuggestionKind, input: IdeasInput): Promise<string[]> {
  if (kind === 'topics') return (await callApi('suggestTopics', input)).topics;
  return (await callApi('suggestOpeningLines', input)).lines;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Refusal('ideas_unavailable'))),
  );
}

/** A mutation, because each call spends quota and so must never be refetched or retried. */
export function useSuggestions(input: IdeasInput) {
  const queryClient = useQueryClient();
  return useMutation({
    // The server has the same timeout for the engine. This one also covers the network.
    mutationFn: (kind: SuggestionKind) =>
      withTimeout(ideasTimeoutMs, (signal) =>
        Promise.race([fetchSuggestions(kind, input), rejectOnAbort(signal)]),
      ),
    onError(error) {
      // Premium has lapsed, or consent was withdrawn on another device.
      if (isRefusal(error, 'premium_required', 'consent_required')) {
        invalidateEndpoints(queryClient, ['getMe']);
      }
    },
  });
}
