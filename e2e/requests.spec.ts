import { createMember, createRequest, expect, sendLetter, test } from './support/fixtures';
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
