import { readDeviceStorage, waitForCachedText } from './support/device-storage';
import {
  connectMembers,
  createAccount,
  createMember,
  createMembers,
  expect,
  test,
} from './support/fixtures';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  letterText,
  openTab,
  pressButton,
} from './support/steps';

async function deleteAccount(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('Store billing continues');
  await pressButton(page, 'Delete my account');
  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
}

test('letters from a deleted account stay, from "Former member"', async ({ openApp, server }) => {
  const [leaver, penPal] = await createMembers(server, 2);
  const connectionId = await connectMembers(leaver, penPal, { body: letterText });

  await deleteAccount(await openApp(leaver));

  const page = await openApp(penPal, `/letters/${connectionId}`);
  await pressButton(page, 'Open the letter from Former member');
  await expect(getVisibleText(page, letterText)).toBeVisible();
  await expect(page.getByText(leaver.displayName)).toHaveCount(0);
  await expect(getButton(page, 'Reply')).toHaveCount(0);
});

test('deleting an account wipes it from the device', async ({ openApp, server }) => {
  const member = await createMember(server);
  const page = await openApp(member, '/square/new');
  await page.getByRole('textbox', { name: 'Your post' }).fill('An unfinished thought');
  await pressButton(page, 'Back');
  await expect.poll(() => readDeviceStorage(page)).toContain('An unfinished thought');

  await deleteAccount(page);

  const tracePattern = new RegExp([member.id, member.accountId, 'An unfinished thought'].join('|'));
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(tracePattern);
});

test('an account without a profile is deleted from the age gate', async ({ openApp, server }) => {
  const page = await openApp(await createAccount(server));

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  expect(await server.db.selectFrom('accounts').select('id').execute()).toEqual([]);
});

test("a device forgets a deleted pen pal's name without opening their thread", async ({
  openApp,
  server,
}) => {
  const member = await createMember(server);
  const penPal = await createMember(server, { displayName: 'Philippa' });
  await connectMembers(penPal, member);
  const page = await openApp(member, '/settings');
  await waitForCachedText(page, 'readThread');
  await penPal.call('deleteAccount');

  await page.reload();

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Philippa');
});

test('an ended session leaves the drafts on the device, and not the email address', async ({
  openApp,
  server,
}) => {
  const [member, recipient] = await createMembers(server, 2);
  const page = await openApp(member, `/write/${recipient.id}`);
  await getLetterInput(page).fill(letterText);
  await server.db.deleteFrom('sessions').execute();

  await page.reload();

  await expect(page.getByText('Your drafts are still on this device.')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(member.email);
  expect(await readDeviceStorage(page)).toContain(letterText);
});
