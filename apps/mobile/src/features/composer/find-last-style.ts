import { defaultEnvelopeId, defaultStationeryId, isPremiumStyle } from '@penpal/contract';
import type { QueryClient } from '@tanstack/react-query';
import { listCachedPages } from '../../api/queries';
import type { DraftStyle } from '../drafts/draft';

/** The style of the writer's last cached letter in this connection, or else in any. */
export function findLastStyle(
  queryClient: QueryClient,
  connectionId: string | undefined,
  isPremium: boolean,
): DraftStyle {
  const ownLetters = listCachedPages(queryClient, 'readThread')
    .flatMap((page) => page.items)
    .filter((letter) => letter.isMine)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  const { stationeryId = defaultStationeryId, envelopeId = defaultEnvelopeId } =
    ownLetters.find((letter) => letter.connectionId === connectionId) ?? ownLetters[0] ?? {};
  return {
    stationeryId: isPremium || !isPremiumStyle(stationeryId) ? stationeryId : defaultStationeryId,
    envelopeId: isPremium || !isPremiumStyle(envelopeId) ? envelopeId : defaultEnvelopeId,
  };
}
