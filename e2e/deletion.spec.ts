import { readDeviceStorage } from './support/device-storage';
import { connectMembers, createMember, createMembers, expect, test } from './support/fixtures';
import { getButton, getVisibleText, letterText, openTab, pressButton } from './support/steps';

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
