// Each screen that loads data, in its empty, loading, error and offline states.
import { createMember, expect, grantPremium } from '../fixtures';
import { getLetterInput, getVisibleText, letterText, pressButton } from '../steps';
import { createTourData } from './tour-data';

/** Every read besides the viewer's own account and the service's details. */
const contentUrlPattern = /\/api\/v1\/(?!session|service$|me$)/;

const refuseAsOverloaded = (route) => route.fulfill({ status: 503, json: { code: 'overloaded' } });
const leavePending = () => undefined;

function getPathsByScreenName({ stranger, connectionId }) {
  return {
    picks: '/picks',
    square: '/square',
    mailbox: '/mailbox',
    thread: `/letters/${connectionId}`,
    profile: `/members/${stranger.id}`,
    note: `/notes/${connectionId}`,
    search: '/search?text=lemon',
    blocked: '/settings/blocked',
    letterbox: '/settings/letterbox',
    'hidden-letters': '/settings/hidden-letters',
    notices: '/settings/notices',
  };
}

/** Opens the app with `handleRead` answering every read of content, so that none is cached. */
async function openWithoutContent(openApp, member, handleRead) {
  const page = await openApp(member, '/healthz');
  await page.route(contentUrlPattern, handleRead);
  return page;
}

export async function visitEmptyStates({ openApp, server }, inspectScreen) {
  const member = await createMember(server, { displayName: 'Ada', bio: '' });
  const page = await openApp(member, '/healthz');
  const pathsByScreenName = {
    picks: '/picks',
    square: '/square',
    requests: '/mailbox?segment=requests',
    'closed-requests': '/mailbox?segment=closed-requests',
    'pen-pals': '/mailbox',
    'your-turn': '/mailbox?segment=your-turn',
    sent: '/mailbox?segment=sent',
    drafts: '/drafts',
    search: '/search?text=lemon',
    profile: `/members/${member.id}`,
    'missing-thread': `/letters/${member.id}`,
    blocked: '/settings/blocked',
    'hidden-letters': '/settings/hidden-letters',
    notices: '/settings/notices',
  };
  for (const [screenName, path] of Object.entries(pathsByScreenName)) {
    await page.goto(path);
    await inspectScreen(page, screenName);
  }
}

export async function visitLoadingStates({ openApp, server }, inspectScreen) {
  const tourData = await createTourData(server);
  const page = await openWithoutContent(openApp, tourData.ada, leavePending);
  for (const [screenName, path] of Object.entries(getPathsByScreenName(tourData))) {
    await page.goto(path);
    await inspectScreen(page, screenName, { isLoading: true });
  }
}

export async function visitErrorStates({ openApp, server }, inspectScreen) {
  const tourData = await createTourData(server);
  const page = await openWithoutContent(openApp, tourData.ada, refuseAsOverloaded);
  for (const [screenName, path] of Object.entries(getPathsByScreenName(tourData))) {
    await page.goto(path);
    await expect(getVisibleText(page, "This didn't load").first()).toBeVisible();
    await inspectScreen(page, screenName);
  }
}

export async function visitOfflineStates({ openApp, server }, inspectScreen) {
  const tourData = await createTourData(server);
  const page = await openApp(tourData.ada, '/healthz');
  const cachedPathsByScreenName = {
    composer: `/write/${tourData.stranger.id}`,
    thread: `/letters/${tourData.connectionId}`,
    requests: '/mailbox?segment=requests',
    square: '/square',
    'post-composer': '/square/new',
    paywall: '/premium',
  };
  for (const [screenName, path] of Object.entries(cachedPathsByScreenName)) {
    await page.goto(path);
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline")).toBeVisible();
    await inspectScreen(page, screenName);
    await page.context().setOffline(false);
  }
  await page.route(/\/(api|healthz)/, (route) => route.abort());
  await page.goto('/settings/letterbox');
  await expect(page.getByText('Not saved on this device')).toBeVisible();
  await inspectScreen(page, 'not-cached');
}

export async function visitSheetStates({ openApp, server }, inspectScreen) {
  const { ada, stranger } = await createTourData(server);
  await grantPremium(server, ada);
  await ada.call('grantAiConsent');
  const page = await openApp(ada, `/write/${stranger.id}`);
  await getLetterInput(page).fill(letterText);
  await page.route('**/ideas/*', leavePending);
  await pressButton(page, 'Ideas');
  await inspectScreen(page, 'ideas-loading', { isLoading: true });
  await page.keyboard.press('Escape');

  await page.route(contentUrlPattern, refuseAsOverloaded);
  await pressButton(page, 'Ideas');
  await inspectScreen(page, 'ideas-error');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'send-error');

  await page.goto('/settings');
  await page.route('**/api/v1/session', refuseAsOverloaded);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'confirm-error');
}
