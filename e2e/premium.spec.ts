import { addSeconds } from 'date-fns';
import { postStoreEvent } from '../apps/server/test/support/store-events';
import {
  createMember,
  createMembers,
  expect,
  listConnectionIds,
  sendLetter,
  test,
} from './support/fixtures';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  letterText,
  pressButton,
} from './support/steps';

async function getIsPremium(member) {
  return (await member.call('getMe')).member.isPremium;
}

/** A free member who has sent three letters today presses Send on a fourth. */
async function attemptFourthLetter(server, openApp) {
  const [sender, recipient, ...earlierRecipients] = await createMembers(server, 5);
  for (const earlierRecipient of earlierRecipients) await sendLetter(sender, earlierRecipient);
  const page = await openApp(sender, `/write/${recipient.id}`);
  await getLetterInput(page).fill(letterText);
  await pressButton(page, 'Send');
  return { page, recipient };
}

test(
  'a fourth letter opens the Paywall and is not sent',
  { tag: '@check-05' },
  async ({ openApp, server }) => {
    const { page, recipient } = await attemptFourthLetter(server, openApp);

    await expect(page.getByRole('heading', { name: "today's 3 free letters" })).toBeVisible();
    await expect(getVisibleText(page, 'They come back at midnight')).toBeVisible();
    await expect(getButton(page, 'Buy')).toBeVisible();
    expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
  },
);

test(
  'after a sandbox purchase, the fourth letter is intact and sends',
  { tag: '@check-06' },
  async ({ openApp, server }) => {
    const { page, recipient } = await attemptFourthLetter(server, openApp);

    await pressButton(page, 'Buy');
    await expect(getLetterInput(page)).toHaveValue(letterText);
    await pressButton(page, 'Send');

    await expect(page.getByRole('heading', { name: 'Sealed and sent' })).toBeVisible();
    expect(await listConnectionIds(recipient, 'requests')).toHaveLength(1);
  },
);

test(
  'a premium envelope opens the Paywall and stays locked',
  { tag: '@check-11' },
  async ({ openApp, server }) => {
    const [sender, recipient] = await createMembers(server, 2);
    const page = await openApp(sender, `/write/${recipient.id}`);

    await pressButton(page, 'Envelope');
    await page.getByRole('radio', { name: /^Wax Seal/ }).click();

    await expect(
      page.getByRole('heading', { name: 'That style is part of Premium' }),
    ).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Envelope');
    await expect(page.getByRole('radio', { name: /^Wax Seal/ })).not.toBeChecked();
    await expect(page.getByRole('radio', { name: /^Plain Wove/ })).toBeChecked();
  },
);

test("the Paywall shows each plan's price, period and trial", async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/premium');

  await expect(page.getByRole('radio', { name: '1 month: $3.99 a month' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '3 months: $9.99 every 3 months' })).toBeVisible();
  await page.getByRole('radio', { name: '1 year' }).click();

  const expectedTerms = 'Free trial for 1 week, then $29.99 a year. Renews until you cancel.';
  await expect(getVisibleText(page, expectedTerms)).toBeVisible();
});

for (const [label, expectedHeading] of [
  ['Terms of use', /terms/i],
  ['Privacy notice', /privacy/i],
]) {
  test(`the Paywall links to the ${label}`, async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/premium');

    const newPagePromise = page.context().waitForEvent('page');
    await pressButton(page, label);

    await expect((await newPagePromise).getByRole('heading', { level: 1 })).toHaveText(
      expectedHeading,
    );
  });
}

for (const [outcome, expectedMessage] of [
  ['cancelled', 'Cancelled. Nothing has changed'],
  ['pending', 'waiting for approval. Nothing has changed'],
  ['refused', "couldn't complete that. Nothing has changed"],
]) {
  test(`a ${outcome} purchase changes nothing and says so`, async ({ openApp, server }) => {
    const member = await createMember(server);
    const page = await openApp(member, '/premium');
    await page.evaluate((value) => localStorage.setItem('sandbox-store/outcome', value), outcome);

    await pressButton(page, 'Buy');

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    expect(await getIsPremium(member)).toBe(false);
  });
}

/** Buys a plan while the server's verifier fails, then makes the verifier work again. */
async function buyDuringOutage(server, openApp) {
  const { storeVerifier } = server.services;
  server.services.storeVerifier = { verifyTransaction: () => Promise.reject(new Error('outage')) };
  const page = await openApp(await createMember(server), '/premium');
  await pressButton(page, 'Buy');
  await expect(page.getByRole('alert')).toContainText("couldn't confirm it just now");
  server.services.storeVerifier = storeVerifier;
  return page;
}

test('an unfinished purchase is submitted at the next launch', async ({ openApp, server }) => {
  const page = await buyDuringOutage(server, openApp);

  await page.goto('/settings');

  await expect(getVisibleText(page, 'Active until')).toBeVisible();
});

test('Restore unlocks an earlier purchase', async ({ openApp, server }) => {
  const page = await buyDuringOutage(server, openApp);

  await pressButton(page, 'Restore');

  await expect(getVisibleText(page, 'Active until')).toBeVisible();
});

test('Restore says when there is no subscription', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/premium');

  await pressButton(page, 'Restore');

  await expect(page.getByRole('alert')).toContainText('no active subscription');
});

test('a server without a verifier offers no Buy button', async ({ openApp, server }) => {
  server.services.storeVerifier = undefined;

  const page = await openApp(await createMember(server), '/premium');

  await expect(getVisibleText(page, "Premium isn't on sale")).toBeVisible();
  await expect(getButton(page, 'Buy')).toHaveCount(0);
});

test('Settings shows the subscription and its management link', async ({ openApp, server }) => {
  const member = await createMember(server);
  await postStoreEvent(server, 'purchase', member, new Date('2090-03-04T12:00:00Z'));

  const page = await openApp(member, '/settings');

  await expect(getVisibleText(page, 'Active until 4 March 2090')).toBeVisible();
  await expect(getButton(page, /^Manage subscription/)).toBeVisible();
});

test('an open app notices when Premium lapses', async ({ openApp, server }) => {
  const member = await createMember(server);
  await postStoreEvent(server, 'purchase', member, addSeconds(server.clock.now(), 120));
  const page = await openApp(member, '/healthz');
  await page.clock.install();
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Active until')).toBeVisible();

  server.clock.advance({ seconds: 120 });
  await page.clock.fastForward(120_000);

  await expect(getVisibleText(page, 'Premium ended on')).toBeVisible();
});
