import {
  connectMembers,
  createMember,
  createMembers,
  createRequest,
  expect,
  sendLetter,
  test,
} from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import { getButton, laptopViewport, openTab, pressButton } from './support/steps';

test('the Mailbox tab opens Requests when only requests are new', async ({ openApp, server }) => {
  const { recipient } = await createRequest(server);
  const page = await openApp(recipient);

  await openTab(page, 'Mailbox, 1 new');

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('thirty requests are declined with one tap each', async ({ openApp, server }) => {
  const [member, ...senders] = await createMembers(server, 31);
  for (const sender of senders) await sendLetter(sender, member);
  const page = await openApp(member, '/mailbox?segment=requests');

  for (const { displayName } of senders.reverse()) {
    const request = page.getByRole('link', { name: `${displayName} Portugal` });
    await pressButton(request.locator('..'), 'Decline');
    await expect(request).toBeHidden();
  }

  await expect(page.getByText('No requests')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Mailbox', exact: true })).toBeVisible();
});

for (const viewport of [{ width: 390, height: 844 }, laptopViewport]) {
  test(`the mailbox keeps its scroll position at ${viewport.width} px`, async ({
    openApp,
    server,
  }) => {
    const [member, ...penPals] = await createMembers(server, 13);
    for (const penPal of penPals) await connectMembers(penPal, member);
    const page = await openApp(member, '/mailbox', { viewport });
    const oldestRow = page.getByRole('link', { name: `${penPals[0].displayName} Portugal` });
    await page.getByRole('link').first().hover();
    await page.mouse.wheel(0, 5000);
    await oldestRow.click();

    await pressButton(page, 'Reply');
    await pressButton(page, 'Back');
    await expect(getButton(page, 'Reply')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(oldestRow).toBeInViewport();
  });
}

test('a letter whose sender has blocked the reader is reported, and its sender blocked, from Settings', async ({
  openApp,
  server,
}) => {
  const { ada, ben } = await createAdaAndBen(server);
  await ben.call('blockMember', { memberId: ada.id });
  const page = await openApp(ada, '/settings');

  await pressButton(page, 'Report a hidden letter');
  await pressButton(page, /^Report this letter/);
  await page.getByRole('radio', { name: /^Harassment/ }).click();
  await pressButton(page, 'Report and block');

  await expect(getButton(page, /^Reported\. Add to your report/)).toBeVisible();
  expect((await ada.call('listBlocks')).items).toMatchObject([{ id: ben.id }]);
});

const triggersByName = {
  'returning to the foreground': async (page) => {
    await page.clock.fastForward(10_000);
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  },
  polling: (page) => page.clock.fastForward(61_000),
};

for (const [name, triggerUpdate] of Object.entries(triggersByName)) {
  test(`a new letter's badge appears by ${name}`, async ({ openApp, server }) => {
    const { ada, ben } = await createAdaAndBen(server);
    await sendLetter(ben, ada);
    const page = await openApp(ada, '/healthz');
    await page.clock.install();
    await page.goto('/settings');
    await expect(page.getByRole('tab', { name: 'Mailbox, 1 new' })).toBeVisible();
    await sendLetter(ben, ada);

    await triggerUpdate(page);

    await expect(page.getByRole('tab', { name: 'Mailbox, 2 new' })).toBeVisible();
  });
}

for (const viewport of [{ width: 390, height: 844 }, laptopViewport]) {
  test(`an empty mailbox leads to the picks at ${viewport.width} px`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await createMember(server), '/mailbox', { viewport });

    await pressButton(page, "See today's picks");

    await expect(page.getByRole('tab', { name: 'Picks' })).toHaveAttribute('aria-selected', 'true');
  });
}
