import type { PremiumProductId } from '@penpal/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import type { Plan, PurchaseProvider } from '../../services/purchase-provider';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { goBack, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { openPublicPage } from '../accounts/policy-links';
import { useOwnMember } from '../accounts/use-own-member';
import { PaywallPitch } from './paywall-pitch';
import { PlanPicker } from './plan-picker';
import { describeCharges } from './plan-text';
import { PremiumOverview } from './premium-overview';
import {
  describeCheckoutError,
  messagesByOutcome,
  useCheckout,
  type CheckoutAction,
} from './use-checkout';

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });

function usePlans(purchaseProvider: PurchaseProvider) {
  const query = useQuery({
    queryKey: ['storePlans'],
    queryFn: () => purchaseProvider.getPlans(),
    refetchOnMount: 'always',
  });
  // A price or trial from an earlier visit may no longer be on offer.
  const plans: Plan[] = query.isFetchedAfterMount && query.isSuccess ? query.data : [];
  return { plans, isFetching: query.isFetching, refetch: query.refetch };
}

function PlansPlaceholder({ isFetching, onRetry }: { isFetching: boolean; onRetry: () => void }) {
  if (!useIsOnline()) return <Notice message="Plans will appear once you are back online." />;
  if (isFetching) return <Spinner />;
  return (
    <Notice tone="error" message="We couldn't get the plans from the App Store.">
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Notice>
  );
}

function RenewalTerms() {
  return (
    <Column gap="xs">
      <Text variant="caption" color="pencil">
        Payment is charged to your Apple Account when you confirm, or when a free trial ends. The
        subscription renews automatically unless you cancel it at least 24 hours before the period
        ends. You can cancel at any time in your App Store settings.
      </Text>
      <Row gap="sm" isWrapping style={styles.links}>
        <Button label="Terms of use" variant="quiet" onPress={() => openPublicPage('/terms')} />
        <Button label="Privacy notice" variant="quiet" onPress={() => openPublicPage('/privacy')} />
      </Row>
    </Column>
  );
}

/** The Paywall on a device that can make purchases. */
export function StorePaywall({ purchaseProvider }: { purchaseProvider: PurchaseProvider }) {
  const { isPremium } = useOwnMember();
  const isOnline = useIsOnline();
  const { plans, isFetching, refetch } = usePlans(purchaseProvider);
  const checkout = useCheckout(purchaseProvider);
  const [selectedId, setSelectedId] = useState<PremiumProductId>();
  const selectedPlan = plans.find((plan) => plan.id === selectedId) ?? plans[0];
  const pendingType = checkout.isPending ? checkout.variables.type : null;

  function startCheckout(action: CheckoutAction) {
    checkout.mutate(action, {
      onSuccess(outcome) {
        if (outcome !== 'unlocked') return;
        showToast(messagesByOutcome.unlocked);
        goBack('/settings');
      },
    });
  }

  // Not in the parent: this component must stay mounted for the callback above to run.
  if (isPremium) return <PremiumOverview />;
  return (
    <Screen>
      <ScreenHeader title="Premium" backHref="/settings">
        <Button
          label="Restore"
          variant="quiet"
          isBusy={pendingType === 'restore'}
          isDisabled={!isOnline || pendingType === 'buy'}
          onPress={() => startCheckout({ type: 'restore' })}
        />
      </ScreenHeader>
      <ScreenBody>
        <PaywallPitch />
        {selectedPlan ? (
          <PlanPicker plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
        ) : (
          <PlansPlaceholder isFetching={isFetching} onRetry={() => void refetch()} />
        )}
        <RenewalTerms />
      </ScreenBody>
      <ScreenFooter>
        {checkout.error && <Notice tone="error" message={describeCheckoutError(checkout.error)} />}
        {checkout.data && <Notice tone="error" message={messagesByOutcome[checkout.data]} />}
        {selectedPlan && (
          <Text variant="caption" isCentered>
            {describeCharges(selectedPlan)}. Renews until you cancel.
          </Text>
        )}
        <Button
          label="Buy"
          isBusy={pendingType === 'buy'}
          isDisabled={!selectedPlan || !isOnline || pendingType === 'restore'}
          onPress={() => selectedPlan && startCheckout({ type: 'buy', planId: selectedPlan.id })}
        />
      </ScreenFooter>
    </Screen>
  );
}
