import type { Period, Plan } from '../../services/purchase-provider';

/** "1 year" or "3 months" */
export function formatPeriod({ unit, count }: Period): string {
  return count === 1 ? `1 ${unit}` : `${count} ${unit}s`;
}

/** "a year" or "every 3 months" */
export function formatFrequency(period: Period): string {
  return period.count === 1 ? `a ${period.unit}` : `every ${formatPeriod(period)}`;
}

/** "Free trial for 1 week", "$9.99 for 6 months" or "$0.99 a month for 3 months" */
export function describeIntroOffer({ introOffer, period }: Plan): string | null {
  if (!introOffer) return null;
  const duration = formatPeriod(introOffer.duration);
  switch (introOffer.kind) {
    case 'free-trial':
      return `Free trial for ${duration}`;
    case 'pay-up-front':
      return `${introOffer.price} for ${duration}`;
    case 'pay-as-you-go':
      return `${introOffer.price} ${formatFrequency(period)} for ${duration}`;
  }
}

/** Everything that a plan charges: "Free trial for 1 week, then $29.99 a year". */
export function describeCharges(plan: Plan): string {
  const regularCharge = `${plan.price} ${formatFrequency(plan.period)}`;
  const introOffer = describeIntroOffer(plan);
  return introOffer ? `${introOffer}, then ${regularCharge}` : regularCharge;
}
