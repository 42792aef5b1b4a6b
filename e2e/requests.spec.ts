import {
  createMember,
  createMembers,
  createRequest,
  expect,
  sendLetter,
  test,
} from './support/fixtures';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  laptopViewport,
  letterText,
  pressButton,
} from './support/steps';

async function openRequestFromBen({ openApp, server }, contextOptions = {}) {
  const ada = await createMember(server);
  const ben = await createMember(server, { displayName: 'Ben' });
  await sendLetter(await createMember(server, { displayName: 'Cy' }), ada);
  await sendLetter(ben, ada, { body: `${letterText} Write to me on WhatsApp.` });
  const page = await openApp(ada, '/mailbox?segment=requests', contextOptions);
  await page.getByRole('link', { name: 'Ben' }).click();
  await expect(getButton(page, 'Open the letter from Ben')).toBeVisible();
  return page;
}

async function blockFromSheet(page) {
  await pressButton(page, /^Block /);
  await pressButton(page, 'Block');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a caution shows while the request is still sealed', async ({ openApp, server }) => {
  const page = await openRequestFromBen({ openApp, server });

  await expect(getVisibleText(page, 'a way to talk elsewhere')).toBeVisible();
});

test('declining an open request returns to the other requests', async ({ openApp, server }) => {
  const page = await openRequestFromBen({ openApp, server });

  await pressButton(page, 'Decline');

  await expect(page.getByRole('link')).toHaveText([/Cy/]);
});

test('on a laptop, declining does not open the request that was read before', async ({
  openApp,
  server,
}) => {
  const page = await openRequestFromBen({ openApp, server }, { viewport: laptopViewport });
  await page.getByRole('link', { name: 'Cy' }).click();
  await expect(getButton(page, 'Open the letter from Cy')).toBeVisible();

  await getButton(page, 'Decline').last().click();

  await expect(getVisibleText(page, 'Choose a correspondence')).toBeVisible();
});

test('the next request cannot be answered for a moment after a decline', async ({
  openApp,
  server,
}) => {
  const { recipient } = await createRequest(server);
  await sendLetter(await createMember(server), recipient);
  const page = await openApp(recipient, '/healthz');
  await page.clock.install();
  await page.goto('/mailbox?segment=requests');
  await expect(getButton(page, 'Decline')).toHaveCount(2);
  await page.clock.pauseAt(Date.now() + 30_000);

  await getButton(page, 'Decline').first().click();

  await expect(getButton(page, 'Decline').last()).toBeDisabled();
  await page.clock.resume();
  await expect(getButton(page, 'Decline')).toHaveCount(1);
  await expect(getButton(page, 'Decline')).toBeEnabled();
});

test('a declined request is kept under Closed, and does not look unread', async ({
  openApp,
  server,
}) => {
  const { recipient, connectionId, letter } = await createRequest(server);
  await recipient.call('declineRequest', { id: connectionId });
  const page = await openApp(recipient, '/mailbox?segment=requests');

  await page.getByRole('radio', { name: 'Closed' }).click();

  await expect(page.getByRole('link')).toContainText(letter.body);
});

test('blocking the sender of an open request returns to the other requests', async ({
  openApp,
  server,
}) => {
  const page = await openRequestFromBen({ openApp, server });
  await pressButton(page, 'More');
  await pressButton(page.getByRole('dialog'), 'Report or block');

  await blockFromSheet(page);

  await expect(page.getByRole('link')).toHaveText([/Cy/]);
});

test("on a laptop, blocking from the list leaves another member's thread open", async ({
  openApp,
  server,
}) => {
  const page = await openRequestFromBen({ openApp, server }, { viewport: laptopViewport });
  await page.getByRole('link', { name: 'Cy' }).locator('..').getByLabel('Report or block').click();

  await blockFromSheet(page);

  await expect(page.getByRole('link')).toHaveText([/Ben/]);
  await expect(getButton(page, 'Open the letter from Ben')).toBeVisible();
});

test('a request that arrived first is accepted from the composer', async ({ openApp, server }) => {
  const { requester, recipient } = await createRequest(server);
  const page = await openApp(recipient, `/write/${requester.id}`);

  await pressButton(page, 'Accept their letter');

  await expect(getLetterInput(page)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
});

async function sendCrossingRequest({ openApp, server }) {
  const [ada, ben] = await createMembers(server, 2);
  const page = await openApp(ada, `/write/${ben.id}`);
  await getLetterInput(page).fill(`${letterText}\n`.repeat(40));
  await getLetterInput(page).press('Control+End');
  await sendLetter(ben, ada);
  await pressButton(page, 'Send');
  return page;
}

test('a refusal is in view at the end of a long letter', async ({ openApp, server }) => {
  const page = await sendCrossingRequest({ openApp, server });

  await expect(getButton(page, 'Accept their letter')).toBeInViewport();
});

test('a refusal goes once its cause has gone', async ({ openApp, server }) => {
  const page = await sendCrossingRequest({ openApp, server });

  await pressButton(page, 'Accept their letter');

  await expect(getButton(page, 'Send')).toBeEnabled();
  await expect(page.getByText('They wrote first')).toBeHidden();
});
