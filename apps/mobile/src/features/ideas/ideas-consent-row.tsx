import { useQueryClient } from '@tanstack/react-query';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { useServiceInfo } from '../../api/use-service-info';
import { SwitchRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { updateOwnMember, useOwnMember } from '../accounts/use-own-member';
import { IdeasConsent } from './ideas-consent';

/** A row for a RowGroup in Settings. Turning it on shows the same explanation as Ideas does. */
export function IdeasConsentRow() {
  const queryClient = useQueryClient();
  const hasConsent = useOwnMember().aiConsentAt !== null;
  const isIdeasOff = useServiceInfo()?.ideasProviderName === null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawConsent = useApiMutation('withdrawAiConsent', {
    onSuccess: (consent) => updateOwnMember(queryClient, consent),
  });
  const closeSheet = () => setIsSheetOpen(false);

  if (isIdeasOff && !hasConsent) return null;
  return (
    <>
      <SwitchRow
        label="AI consent"
        detail="Lets Ideas send your draft to the AI provider"
        glyph={Lightbulb}
        isOn={hasConsent}
        onChange={(isOn) => (isOn ? setIsSheetOpen(true) : withdrawConsent.mutate({}))}
      />
      <ErrorNotice error={withdrawConsent.error} />
      {isSheetOpen && (
        <Sheet title="Ideas" onClose={closeSheet}>
          <IdeasConsent onAccepted={closeSheet} onDecline={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
