import { useServiceInfo } from '../../api/use-service-info';
import { useServices } from '../../services';
import { PremiumOverview } from './premium-overview';
import { StorePaywall } from './store-paywall';

export function PaywallScreen() {
  const { purchaseProvider } = useServices();
  const isOnSale = useServiceInfo()?.hasPurchases !== false;
  if (!purchaseProvider || !isOnSale) return <PremiumOverview />;
  return <StorePaywall purchaseProvider={purchaseProvider} />;
}
