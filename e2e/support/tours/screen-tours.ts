// Every screen and sheet of the app, with content.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createMembers, expect, grantPremium, restrictMember, sendLetter } from '../fixtures';
import {
  choosePhoto,
  getButton,
  getLetterInput,
  letterText,
  openTab,
  pressButton,
  requestSignInMail,
} from '../steps';
import { createTourData } from './tour-data';

async function inspectSheet(page, inspectScreen, buttonName, screenName) {
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectScreen(page, screenName);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function visitSignUpScreens({ openApp, server }, inspectScreen) {
  const page = await openApp(null);
  await inspectScreen(page, 'welcome');
  const { code } = await requestSignInMail(page, server.inbox, 'new@example.com');
  await inspectScreen(page, 'code');
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue');
  await inspectScreen(page, 'age-gate');
  await inspectSheet(page, inspectScreen, 'Delete account', 'delete-account');
  await page.getByLabel('Day').fill('4');
  await page.getByLabel('Year').fill('1980');
  await pressButton(page, /^Month/);
  await inspectScreen(page, 'month');
  await page.getByRole('radio', { name: 'September' }).click();
  await pressButton(page, 'Continue');
  await inspectScreen(page, 'confirm-birth-date');
  await pressButton(page, /^Yes/);
  await pressButton(page, /^Save/);
  await inspectScreen(page, 'profile-setup');
  await inspectSheet(page, inspectScreen, /^Country/, 'country');
  await inspectSheet(page, inspectScreen, /^Interests/, 'interests');
  await server.call('requestSignIn', { email: 'other@example.com' });
  await page.goto(server.inbox.listMail()[0].link);
  await inspectScreen(page, 'sign-in-link');
  await page.goto('/nowhere');
  await inspectScreen(page, 'not-found');
}

export async function visitDiscoveryScreens({ openApp, server }, inspectScreen) {
  const { ada, requester } = await createTourData(server);
  const page = await openApp(ada);
  await inspectScreen(page, 'picks');
  await page.getByRole('link', { name: 'Haruki' }).click();
  await inspectScreen(page, 'profile');
  await page.getByRole('button', { name: 'Report or block' }).first().click();
  await inspectScreen(page, 'safety');
  await pressButton(page.getByRole('dialog'), /^Block/);
  await inspectScreen(page, 'block');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Report or block' }).first().click();
  await pressButton(page.getByRole('dialog'), /^Report/);
  await inspectScreen(page, 'report');
  await page.goto(`/members/${requester.id}`);
  await inspectScreen(page, 'profile-long-name');
  await page.goto('/square');
  await inspectScreen(page, 'square');
  await inspectSheet(page, inspectScreen, 'More interests', 'square-filter');
  await inspectSheet(page, inspectScreen, 'Delete post', 'delete-post');
  await pressButton(page, 'New post');
  await inspectScreen(page, 'post-composer');
}

export async function visitMailboxScreens({ openApp, server }, inspectScreen) {
  const { ada, connectionId, rightToLeftConnectionId } = await createTourData(server);
  const page = await openApp(ada, '/mailbox');
  await inspectScreen(page, 'pen-pals');
  await page.getByRole('radio', { name: 'Past' }).click();
  await inspectScreen(page, 'past');
  await openTab(page, 'Sent');
  await inspectScreen(page, 'sent');
  await openTab(page, 'Requests');
  await inspectScreen(page, 'requests');
  await page.getByRole('link', { name: 'Maximiliana' }).click();
  await pressButton(page, /^Open the letter/);
  await inspectScreen(page, 'thread-request');
  await page.goBack();
  await openTab(page, 'Sent');
  await page.getByRole('link', { name: 'Tomás' }).click();
  await inspectSheet(page, inspectScreen, 'Withdraw request', 'withdraw');
  await page.goto(`/letters/${rightToLeftConnectionId}`);
  await pressButton(page, /^Open the letter/);
  await inspectScreen(page, 'thread-right-to-left');
  await page.goto(`/letters/${connectionId}`);
  await inspectScreen(page, 'thread-sealed');
  await inspectSheet(page, inspectScreen, 'More', 'thread-menu');
  await pressButton(page, 'More');
  await inspectSheet(page, inspectScreen, /^Pace/, 'pace');
  await pressButton(page, 'More');
  await inspectSheet(page, inspectScreen, 'End correspondence', 'farewell');
  await page.goto(`/notes/${connectionId}`);
  await inspectScreen(page, 'note');
  await page.goto('/search');
  await inspectScreen(page, 'search-start');
  await page.goto('/search?text=lemon');
  await inspectScreen(page, 'search');
}

export async function visitComposerScreens({ openApp, server }, inspectScreen) {
  const { ada, penPal, stranger, connectionId } = await createTourData(server);
  const page = await openApp(ada, `/write/${stranger.id}`);
  await inspectScreen(page, 'composer-request');
  await getLetterInput(page).fill(letterText);
  await inspectSheet(page, inspectScreen, 'Stationery', 'stationery');
  await inspectSheet(page, inspectScreen, 'Envelope', 'envelope');
  await inspectSheet(page, inspectScreen, 'Discard', 'discard');
  await pressButton(page, 'Ideas');
  await inspectScreen(page, 'paywall');
  await page.goto('/drafts');
  await inspectScreen(page, 'drafts');

  await grantPremium(server, ada);
  await page.goto(`/write/${penPal.id}?connectionId=${connectionId}`);
  await getLetterInput(page).fill(letterText);
  if (page.viewportSize().width < 900) await pressButton(page, 'Show their letter');
  await pressButton(page, /^Open the letter/);
  await inspectScreen(page, 'composer-reply');
  await pressButton(page, 'Ideas');
  await inspectScreen(page, 'ideas-consent');
  await inspectSheet(page, inspectScreen, 'Accept', 'ideas');
  await pressButton(page, 'Send');
  await expect(page.getByText('Sealed and sent')).toBeVisible();
  await inspectScreen(page, 'sealed');
}

export async function visitComposerWarnings({ openApp, server }, inspectScreen) {
  const { ada, requester, stranger, layla } = await createTourData(server);
  await grantPremium(server, ada);
  const opener = letterText.repeat(3);
  for (const member of await createMembers(server, 2))
    await sendLetter(ada, member, { body: opener });
  const page = await openApp(ada, `/write/${stranger.id}`);
  await getLetterInput(page).fill('Too short');
  await pressButton(page, 'Send');
  await inspectScreen(page, 'composer-too-short');
  await getLetterInput(page).fill(opener);
  await inspectSheet(page, inspectScreen, 'Send', 'pasted-opener');
  await page.goto(`/write/${requester.id}`);
  await inspectScreen(page, 'composer-they-wrote-first');

  await page.goto(`/write/${layla.id}`);
  await getLetterInput(page).fill(
    'عزيزتي ليلى،\n\nشكرا على رسالتك الجميلة.\n\nWritten at my desk.',
  );
  await ada.call('saveDraft', {
    id: randomUUID(),
    recipientId: layla.id,
    body: 'Written on the train.',
    stationeryId: 'cotton',
    envelopeId: 'plain-wove',
    tickedQuestions: [],
    revision: randomUUID(),
    baseRevision: null,
  });
  await expect(getButton(page, 'Compare versions')).toBeVisible();
  await inspectScreen(page, 'composer-two-versions');
  await inspectSheet(page, inspectScreen, 'Compare versions', 'versions');
}

export async function visitSettingsScreens({ openApp, server }, inspectScreen) {
  const { ada } = await createTourData(server);
  const page = await openApp(ada, '/settings');
  await inspectScreen(page, 'settings');
  await inspectSheet(page, inspectScreen, 'Sign out', 'sign-out');
  await inspectSheet(page, inspectScreen, 'Delete account', 'delete-account');
  await pressButton(page, 'Edit profile');
  await inspectScreen(page, 'edit-profile');
  await inspectSheet(page, inspectScreen, /^Languages/, 'languages');
  const photo = sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });
  await choosePhoto(page, 'me.png', await photo.png().toBuffer());
  await inspectScreen(page, 'crop-photo');
  await pressButton(page, 'Use this photo');
  await inspectSheet(page, inspectScreen, 'Back', 'unsaved-changes');
  await page.goto('/settings/blocked');
  await inspectScreen(page, 'blocked');
  await inspectSheet(page, inspectScreen, /^Unblock/, 'unblock');
  await page.goto('/settings/hidden-letters');
  await inspectScreen(page, 'hidden-letters');
  await page.goto('/settings/letterbox');
  await inspectScreen(page, 'letterbox');
  await page.getByRole('switch', { name: "I'm away" }).click();
  await inspectScreen(page, 'away');
  await restrictMember(server, ada, 'suspended');
  await page.goto('/picks');
  await inspectScreen(page, 'suspended');
  await pressButton(page, 'Read more or appeal');
  await inspectScreen(page, 'notices');
  await inspectSheet(page, inspectScreen, 'Appeal', 'appeal');
  for (const name of ['rules', 'privacy', 'terms', 'delete-account']) {
    await page.goto(`/${name}`);
    await inspectScreen(page, `page-${name}`);
  }
}
