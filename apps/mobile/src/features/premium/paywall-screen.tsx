import Smartphone from 'lucide-react-native/icons/smartphone';
import { useServices } from '../../services';
import { Notice } from '../../ui/notice';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { useOwnMember, useServiceInfo } from '../accounts/use-me';
import { PaywallPitch } from './paywall-pitch';
import { StorePaywall } from './store-paywall';

export function PaywallScreen() {
  const { purchaseProvider } = useServices();
  const { isPremium } = useOwnMember();
  const isOnSale = useServiceInfo()?.hasPurchases !== false;
  if (purchaseProvider && isOnSale) return <StorePaywall purchaseProvider={purchaseProvider} />;

  const message = isOnSale
    ? 'Premium is bought in Pen Pal Letter on iPhone. It then applies everywhere you sign in, including here.'
    : "Premium isn't on sale just now.";
  return (
    <Screen>
      <ScreenHeader title="Premium" backHref="/settings" />
      <ScreenBody>
        <PaywallPitch />
        {!isPremium && <Notice glyph={Smartphone} message={message} />}
      </ScreenBody>
    </Screen>
  );
}
