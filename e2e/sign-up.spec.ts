import { createMember, expect, test } from './support/fixtures';
import {
  enterBirthDate,
  getVisibleText,
  openTab,
  pressButton,
  requestSignInMail,
  signInWithCode,
  signUp,
} from './support/steps';

function getPicksHeading(page) {
  return page.getByRole('heading', { name: "Today's picks" });
}

test(
  'a 17-year-old is refused and leaves no account',
  { tag: '@check-01' },
  async ({ openApp, server }) => {
    const page = await openApp(null);
    await signInWithCode(page, server.inbox, 'young@example.com');

    await enterBirthDate(page, { year: new Date().getUTCFullYear() - 17 });

    await expect(page.getByText('only for adults aged 18 and over')).toBeVisible();
    expect(await server.db.selectFrom('accounts').select('id').execute()).toEqual([]);
    expect(await server.db.selectFrom('members').select('id').execute()).toEqual([]);
  },
);

test(
  'a new member has three empty mailbox segments',
  { tag: '@check-02' },
  async ({ openApp, server }) => {
    const page = await openApp(null);
    await signUp(page, server.inbox, 'Ada');

    await openTab(page, 'Mailbox');

    await expect(page.getByText('No pen pals yet')).toBeVisible();
    await openTab(page, 'Requests');
    await expect(page.getByText('No requests')).toBeVisible();
    await openTab(page, 'Sent');
    await expect(page.getByText('Nothing sent yet')).toBeVisible();
  },
);

test('the browser that asked for a link signs in without a tap', async ({ openApp, server }) => {
  const member = await createMember(server);
  const page = await openApp(null);
  const { link } = await requestSignInMail(page, server.inbox, member.email);

  await page.goto(link);

  await expect(getPicksHeading(page)).toBeVisible();
});

test('another browser names the address and waits for a tap', async ({ openApp, server }) => {
  const member = await createMember(server);
  await server.call('requestSignIn', { email: member.email });

  const page = await openApp(null, server.inbox.listMail()[0].link);

  await expect(page.getByText(`signs you in as ${member.email}`)).toBeVisible();
  await pressButton(page, 'Sign in');
  await expect(getPicksHeading(page)).toBeVisible();
});

test('a link switches a signed-in browser to the other account', async ({ openApp, server }) => {
  const ada = await createMember(server, { displayName: 'Ada' });
  const ben = await createMember(server, { displayName: 'Ben' });
  await server.call('requestSignIn', { email: ben.email });
  const page = await openApp(ada);
  await expect(page.getByRole('link', { name: 'Ben' })).toBeVisible();

  await page.goto(server.inbox.listMail()[0].link);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('link', { name: 'Ada' })).toBeVisible();
});

test("an unreachable server shows Can't sign in now and keeps the address", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('Email address').fill('ada@example.com');
  await page.context().setOffline(true);

  await pressButton(page, 'Continue with email');

  await expect(page.getByRole('alert')).toContainText("Can't sign in now");
  await expect(page.getByLabel('Email address')).toHaveValue('ada@example.com');
});

test('an expired access token is refreshed and the request is retried', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createMember(server));
  await expect(page.getByText('No picks today. Add more interests.')).toBeVisible();
  server.clock.advance({ minutes: 16 });

  await openTab(page, 'Mailbox');

  await expect(getVisibleText(page, 'No pen pals yet')).toBeVisible();
});

test('sign-out returns to Welcome, also after a reload', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/settings');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByLabel('Email address')).toBeVisible();
  await page.goto('/mailbox');
  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('the code can still be entered after a reload', async ({ openApp, server }) => {
  const { email } = await createMember(server);
  const page = await openApp(null);
  const { code } = await requestSignInMail(page, server.inbox, email);

  await page.reload();
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');

  await expect(getPicksHeading(page)).toBeVisible();
});
