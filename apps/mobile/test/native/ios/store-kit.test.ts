import { act, screen, waitFor } from '@testing-library/react-native';
import { launchAppAs } from '../support/launch-app';
import { findHeading, pressButton } from '../support/steps';
import { addPurchase, buildProduct, emitPurchase, storeKit } from '../support/store-kit-module';

const { server } = backend;
const realVerifier = server.services.storeVerifier;
const weekTrial = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 }, periodCount: 1 };
let member;
let verifyTransaction;

beforeEach(async () => {
  member = await backend.createMember(server);
  verifyTransaction = jest.fn(realVerifier.verifyTransaction);
  server.services.storeVerifier = { ...realVerifier, verifyTransaction };
});

async function getIsPremium() {
  return (await member.call('getMe')).member.isPremium;
}

async function listPlanLabels() {
  const plans = await screen.findAllByRole('radio');
  return plans.map((plan) => plan.props.accessibilityLabel);
}

test("plans show the store's prices and offers, shortest first", async () => {
  const discount = {
    paymentMode: 'pay-as-you-go',
    displayPrice: '0,99 €',
    period: { unit: 'month', value: 1 },
    periodCount: 3,
  };
  storeKit.products = [
    buildProduct('yearly', '29,99 €', 1, 'year', weekTrial),
    buildProduct('monthly', '3,99 €', 1, 'month', discount),
  ];

  await launchAppAs(member, '/premium');

  expect(await listPlanLabels()).toEqual([
    '1 month: 0,99 € a month for 3 months, then 3,99 € a month',
    '1 year: Free trial for 1 week, then 29,99 € a year',
  ]);
});

test('a trial that the store account has used is not offered', async () => {
  storeKit.products = [buildProduct('yearly', '29,99 €', 1, 'year', weekTrial)];
  storeKit.isEligibleForIntroOffer = false;

  await launchAppAs(member, '/premium');

  expect(await listPlanLabels()).toEqual(['1 year: 29,99 € a year']);
});

test('a store that returns no plans shows an error', async () => {
  storeKit.products = [];

  await launchAppAs(member, '/premium');

  expect(await screen.findByText(/couldn't get the plans/)).toBeOnTheScreen();
});

test('a purchase carries the member id and unlocks Premium', async () => {
  await launchAppAs(member, '/premium');

  await pressButton('Buy');

  expect(await screen.findByText('Active until 4 March 2090')).toBeOnTheScreen();
  expect(storeKit.purchases).toMatchObject([{ appAccountToken: member.id }]);
});

test.each([
  ['user-cancelled', /^Cancelled/],
  ['deferred-payment', /waiting for approval/],
  ['purchase-error', /couldn't complete that/],
])('the error code %s changes nothing and says so', async (errorCode, expectedMessage) => {
  storeKit.paymentErrorCode = errorCode;
  await launchAppAs(member, '/premium');

  await pressButton('Buy');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(verifyTransaction).not.toHaveBeenCalled();
});

test('a pending purchase unlocks Premium once it is approved', async () => {
  storeKit.paymentErrorCode = 'deferred-payment';
  await launchAppAs(member, '/premium');
  await pressButton('Buy');
  await screen.findByText(/waiting for approval/);

  await act(async () => emitPurchase(await addPurchase(member.id)));

  expect(await findHeading('You have Premium')).toBeOnTheScreen();
});

test('a duplicate event is submitted and finished once', async () => {
  await launchAppAs(member, '/premium');
  verifyTransaction.mockImplementationOnce((signedTransaction) => {
    emitPurchase(storeKit.purchases[0]);
    return realVerifier.verifyTransaction(signedTransaction);
  });

  await pressButton('Buy');
  await screen.findByText(/Active until/);

  expect(verifyTransaction).toHaveBeenCalledTimes(1);
  expect(storeKit.finishedIds).toEqual([storeKit.purchases[0].id]);
});

test('a transaction stays unfinished while the server does not have it', async () => {
  verifyTransaction.mockRejectedValue(new Error('outage'));
  await launchAppAs(member, '/premium');

  await pressButton('Buy');
  await screen.findByText(/couldn't confirm it/);

  expect(storeKit.finishedIds).toEqual([]);
});

test('an unfinished transaction is submitted at launch, then finished', async () => {
  const purchase = await addPurchase(member.id);

  await launchAppAs(member);

  await waitFor(() => expect(storeKit.finishedIds).toEqual([purchase.id]));
  expect(await getIsPremium()).toBe(true);
});

test('Restore unlocks a subscription that was bought on another device', async () => {
  const purchase = await addPurchase(undefined);
  storeKit.finishedIds.push(purchase.id);
  await launchAppAs(member, '/premium');

  await pressButton('Restore');

  expect(await screen.findByText('Active until 4 March 2090')).toBeOnTheScreen();
});
