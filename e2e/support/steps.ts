import { expect, type Page } from '@playwright/test';

export const letterText =
  'Dear friend, the first snow fell today and the whole street has gone quiet.';
export const laptopViewport = { width: 1280, height: 800 };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Text on the current screen. Screens further down the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getLetterInput(page: Page) {
  return page.getByRole('textbox', { name: 'Your letter' });
}

export async function writeAndSend(page: Page, text = letterText) {
  await getLetterInput(page).fill(text);
  await pressButton(page, 'Send');
  await expect(page.getByRole('heading', { name: 'Sealed and sent' })).toBeVisible();
  await pressButton(page, 'Done');
}

/** Asks for a sign-in mail on the Welcome screen, and returns that mail. */
export async function requestSignInMail(page: Page, inbox, email) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Continue with email');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return inbox.listMail(email)[0];
}

export async function signInWithCode(page: Page, inbox, email) {
  const { code } = await requestSignInMail(page, inbox, email);
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');
}

export async function enterBirthDate(page: Page, { day = 1, month = 'January', year }) {
  await page.getByLabel('Day').fill(String(day));
  await pressButton(page, /^Month/);
  await page.getByRole('radio', { name: month }).click();
  await page.getByLabel('Year').fill(String(year));
  await pressButton(page, 'Continue');
  await pressButton(
    page.getByRole('dialog', { name: `Born on ${day} ${month} ${year}?` }),
    "Yes, that's right",
  );
}

export async function setUpProfile(page: Page, displayName) {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await pressButton(page, /^Country/);
  await page.getByLabel('Search').fill(' portu');
  await page.getByRole('radio', { name: 'Portugal' }).click();
  await pressButton(page, /^Interests/);
  await page.getByRole('checkbox', { name: 'Hiking' }).click();
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await pressButton(page, /^Save/);
  await expect(page.getByRole('heading', { name: "Today's picks" })).toBeVisible();
}

export async function signUp(page: Page, inbox, displayName) {
  await signInWithCode(page, inbox, `${displayName}@example.com`);
  await enterBirthDate(page, { year: 1980 });
  await setUpProfile(page, displayName);
}

export async function choosePhoto(page, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
