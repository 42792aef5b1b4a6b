import { premiumProductIds, type PremiumProductId } from '@penpal/contract';
import { fetchProducts, isEligibleForIntroOfferIOS, type ProductSubscriptionIOS } from 'expo-iap';
import type { IntroOffer, Plan } from '../services/purchase-provider';

async function findIntroOffer(product: ProductSubscriptionIOS): Promise<IntroOffer | null> {
  const offer = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
  if (!offer?.period || offer.period.unit === 'unknown') return null;
  if (!offer.paymentMode || offer.paymentMode === 'unknown') return null;

  // The store lists the offer even for an account that has used it.
  const groupId = product.subscriptionGroupIdIOS;
  if (!groupId || !(await isEligibleForIntroOfferIOS(groupId))) return null;

  const kind = offer.paymentMode;
  const duration = {
    unit: offer.period.unit,
    count: offer.period.value * (offer.periodCount ?? 1),
  };
  return kind === 'free-trial' ? { kind, duration } : { kind, duration, price: offer.displayPrice };
}

async function convertToPlan(
  id: PremiumProductId,
  product: ProductSubscriptionIOS | undefined,
): Promise<Plan | null> {
  const unit = product?.subscriptionPeriodUnitIOS;
  if (!unit || unit === 'empty') return null;
  return {
    id,
    price: product.displayPrice,
    period: { unit, count: Number(product.subscriptionPeriodNumberIOS ?? 1) },
    introOffer: await findIntroOffer(product),
  };
}

/** The plans on sale in this storefront, in the order of `premiumProductIds`. */
export async function fetchPlans(): Promise<Plan[]> {
  const result = await fetchProducts({ skus: [...premiumProductIds], type: 'subs' });
  const products = (result ?? []) as ProductSubscriptionIOS[];
  const productsById = new Map(products.map((product) => [product.id, product]));
  const plans = await Promise.all(
    premiumProductIds.map((id) => convertToPlan(id, productsById.get(id))),
  );
  return plans.filter((plan) => plan !== null);
}
