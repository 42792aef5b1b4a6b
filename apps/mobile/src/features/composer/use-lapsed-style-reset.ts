import { defaultEnvelopeId, defaultStationeryId, isPremiumStyle } from '@penpal/contract';
import { useEffect, useState } from 'react';
import { useOwnMember } from '../accounts/use-own-member';
import type { DraftEditor } from '../drafts/use-draft-editor';

/** Resets a premium style once premium has lapsed. Returns whether it has done so. */
export function useLapsedStyleReset({ draft, changeDraft }: DraftEditor): boolean {
  const { isPremium } = useOwnMember();
  const [hasReset, setHasReset] = useState(false);
  const isStationeryLapsed = !isPremium && isPremiumStyle(draft.stationeryId);
  const isEnvelopeLapsed = !isPremium && isPremiumStyle(draft.envelopeId);
  if ((isStationeryLapsed || isEnvelopeLapsed) && !hasReset) setHasReset(true);

  useEffect(() => {
    if (isStationeryLapsed) changeDraft({ stationeryId: defaultStationeryId });
    if (isEnvelopeLapsed) changeDraft({ envelopeId: defaultEnvelopeId });
  }, [isStationeryLapsed, isEnvelopeLapsed, changeDraft]);
  return hasReset && !isPremium;
}
