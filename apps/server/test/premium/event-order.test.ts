import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTransaction, getDayTime } from '../support/app-store-double';
import { createMember } from '../support/members';
import { getPremiumUntil, setUpStore } from './set-up-store';

const { server, submitTransaction, sendNotification } = await setUpStore();

// Few periods and signing times, so that events often share a transaction and tie on the time.
const eventArbitrary = fc.record({
  type: fc.constantFrom(
    'submitted by the app',
    'DID_RENEW',
    'DID_FAIL_TO_RENEW',
    'EXPIRED',
    'REFUND',
    'REFUND_REVERSED',
    'RENEWAL_EXTENDED',
  ),
  periodIndex: fc.nat(1),
  signedDayOffset: fc.constantFrom(0, 20, 30),
});

const deliveriesArbitrary = fc
  .array(eventArbitrary, { minLength: 2, maxLength: 6 })
  .chain((events) => fc.tuple(fc.constant(events), fc.subarray(events)))
  .chain(([events, duplicates]) => {
    const allEvents = [...events, ...duplicates];
    const shuffledEvents = fc.shuffledSubarray(allEvents, { minLength: allEvents.length });
    return fc.tuple(fc.constant(events), shuffledEvents);
  });

function deliverEvent(member, { type, periodIndex, signedDayOffset }) {
  const getPeriodTime = (dayOffset) => getDayTime(periodIndex * 30 + dayOffset);
  const transaction = buildTransaction({
    appAccountToken: member.id,
    originalTransactionId: member.id,
    transactionId: `${member.id}/${periodIndex}`,
    purchaseDate: getPeriodTime(0),
    expiresDate: getPeriodTime(type === 'RENEWAL_EXTENDED' ? 37 : 30),
    signedDate: getPeriodTime(signedDayOffset),
    revocationDate: type === 'REFUND' ? getPeriodTime(signedDayOffset) : undefined,
  });
  if (type === 'submitted by the app') return submitTransaction(member, transaction);
  const renewal = type === 'DID_FAIL_TO_RENEW' ? { gracePeriodExpiresDate: getPeriodTime(46) } : {};
  return sendNotification(type, transaction, { renewal });
}

async function getPremiumUntilAfter(events) {
  const member = await createMember(server);
  for (const event of events) await deliverEvent(member, event);
  return getPremiumUntil(member);
}

test("any order and repetition of a subscription's events gives the same premiumUntil", async () => {
  const property = fc.asyncProperty(deliveriesArbitrary, async ([events, shuffledEvents]) => {
    expect(await getPremiumUntilAfter(shuffledEvents)).toBe(await getPremiumUntilAfter(events));
  });

  await fc.assert(property, { numRuns: 50 });
}, 180_000);
