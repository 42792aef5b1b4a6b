import { router } from 'expo-router';

export type PaywallReason = 'limit' | 'style' | 'ideas' | 'settings';

/** The current screen stays mounted under the Paywall, which returns to it after a purchase. */
export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/premium', params: { reason } });
}
