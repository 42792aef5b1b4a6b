import Smartphone from 'lucide-react-native/icons/smartphone';
import { useServiceInfo } from '../../api/use-service-info';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { useOwnMember } from '../accounts/use-own-member';
import { openSubscriptionManagement } from './subscription-rows';
import { PaywallPitch } from './paywall-pitch';

function NextStep() {
  const { isPremium } = useOwnMember();
  const isOnSale = useServiceInfo()?.hasPurchases !== false;
  if (isPremium) {
    return (
      <Button
        label="Manage subscription"
        variant="secondary"
        onPress={openSubscriptionManagement}
      />
    );
  }
  if (!isOnSale) return <Notice message="Premium isn't on sale just now." />;
  return (
    <Notice
      glyph={Smartphone}
      message="Premium is bought in Pen Pal Letter on iPhone. It then applies everywhere you sign in, including here."
    />
  );
}

/** The Paywall for a member who has Premium, or who cannot buy it on this device. */
export function PremiumOverview() {
  return (
    <Screen>
      <ScreenHeader title="Premium" backHref="/settings" />
      <ScreenBody>
        <PaywallPitch />
        <NextStep />
      </ScreenBody>
    </Screen>
  );
}
