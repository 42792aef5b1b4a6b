import { randomUUID } from 'node:crypto';
import { readDeviceStorage } from './support/device-storage';
import { expect, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import {
  getLetterInput,
  letterText,
  pressButton,
  signInWithCode,
  writeAndSend,
} from './support/steps';

async function listServerDrafts(member) {
  return (await member.call('listDrafts')).items;
}

function waitForServerBodies(member, expectedBodies) {
  return expect
    .poll(async () => (await listServerDrafts(member)).map(({ body }) => body))
    .toEqual(expectedBodies);
}

async function typeAndWaitForSave(page, text) {
  await getLetterInput(page).fill(text);
  await expect(page.getByText(/^Saved( here)?$/)).toBeVisible();
}

/** Two browsers that show the same synced draft. */
async function openTwoDevices(openApp, server) {
  const { ada, replyPath } = await createAdaAndBen(server);
  const laptop = await openApp(ada, replyPath);
  await getLetterInput(laptop).fill(letterText);
  await waitForServerBodies(ada, [letterText]);
  const phone = await openApp(ada, replyPath);
  await expect(getLetterInput(phone)).toHaveValue(letterText);
  return { ada, laptop, phone };
}

test('a draft survives a reload straight after typing', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);

  await page.reload();

  await expect(getLetterInput(page)).toHaveValue(letterText);
});

test('a draft survives an expired session', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await expect(getLetterInput(page)).toBeVisible();
  await page.route('**/api/v1/drafts/*', (route) => route.abort());
  await getLetterInput(page).fill(letterText);
  await page.waitForLoadState('networkidle');
  await server.db.deleteFrom('sessions').execute();
  await pressButton(page, 'Send');

  await signInWithCode(page, server.inbox, ada.email);
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
  await page.goto(replyPath);

  await expect(getLetterInput(page)).toHaveValue(letterText);
});

test('sign-out warns of a draft that is only on this device, then wipes it', async ({
  openApp,
  server,
}) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await page.route('**/api/v1/drafts/*', (route) => route.abort());
  await getLetterInput(page).fill(letterText);
  await page.goto('/settings');

  await pressButton(page, /^Sign out/);
  await expect(page.getByText('only on this device')).toBeVisible();
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(letterText);
});

test('sending again after a lost response makes one letter', async ({ openApp, server }) => {
  const { ada, replyPath, connectionId } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await page.route('**/api/v1/drafts/*', (route) => route.abort());
  await page.route('**/api/v1/letters/*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getLetterInput(page).fill(letterText);
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText("can't reach");

  await writeAndSend(page);

  expect((await ada.call('readThread', { id: connectionId })).items).toHaveLength(2);
});

test('two tabs that edit one draft keep both versions', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const firstTab = await openApp(ada, replyPath);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(replyPath);
  await expect(getLetterInput(secondTab)).toBeVisible();
  await expect(getLetterInput(firstTab)).toBeVisible();
  await firstTab.context().setOffline(true);

  await typeAndWaitForSave(firstTab, 'Typed in the first tab');
  await typeAndWaitForSave(secondTab, 'Typed in the second tab');

  await pressButton(secondTab, 'Compare versions');
  await expect(secondTab.getByRole('dialog')).toContainText('Typed in the first tab');
});

test(
  'two devices edit one draft, one of them offline, and no word is lost',
  { tag: '@desk' },
  async ({ openApp, server }) => {
    const { ada, laptop, phone } = await openTwoDevices(openApp, server);
    const [phoneText, laptopText] = [`${letterText} On the train.`, `${letterText} At my desk.`];
    await phone.context().setOffline(true);
    await Promise.all([
      typeAndWaitForSave(phone, phoneText),
      typeAndWaitForSave(laptop, laptopText),
    ]);
    await waitForServerBodies(ada, [laptopText]);

    await phone.context().setOffline(false);
    await pressButton(phone, 'Compare versions');
    await pressButton(phone, /^Keep both/);

    await waitForServerBodies(ada, [`${phoneText}\n\n${laptopText}`]);
  },
);

test(
  'another device drops its unchanged copy of a sent draft',
  { tag: '@desk' },
  async ({ openApp, server }) => {
    const { laptop, phone } = await openTwoDevices(openApp, server);

    await writeAndSend(laptop);
    await phone.reload();

    await expect(getLetterInput(phone)).toHaveValue('');
  },
);

test(
  'another device keeps its unsynced change to a sent draft under a new id',
  { tag: '@desk' },
  async ({ openApp, server }) => {
    const { ada, laptop, phone } = await openTwoDevices(openApp, server);
    const [sentDraft] = await listServerDrafts(ada);
    await phone.context().setOffline(true);
    await typeAndWaitForSave(phone, `${letterText} One more thing.`);
    await writeAndSend(laptop);
    await expect
      .poll(() => server.db.selectFrom('drafts').select('body').execute())
      .toEqual([{ body: '' }]);

    await phone.context().setOffline(false);

    await waitForServerBodies(ada, [`${letterText} One more thing.`]);
    expect((await listServerDrafts(ada))[0].id).not.toBe(sentDraft.id);
  },
);

test('text that arrives from another device during a send is kept', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);
  await waitForServerBodies(ada, [letterText]);
  const [draft] = await listServerDrafts(ada);
  const longerText = `${letterText} Added on the laptop.`;
  await page.route('**/api/v1/letters/*', async (route) => {
    await ada.call('saveDraft', {
      ...draft,
      body: longerText,
      revision: randomUUID(),
      baseRevision: draft.revision,
    });
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
    await expect(getLetterInput(page)).toHaveValue(longerText);
    await route.continue();
  });

  await pressButton(page, 'Send');
  await pressButton(page, 'Done');
  await pressButton(page, 'Reply');

  await expect(getLetterInput(page)).toHaveValue(longerText);
});

test('a sign-out whose response is lost still removes the drafts', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);
  await page.goto('/settings');
  await page.route('**/api/v1/session', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect.poll(() => readDeviceStorage(page)).not.toContain(letterText);
});

test('an unsaved private note survives a reload', async ({ openApp, server }) => {
  const { ada, connectionId } = await createAdaAndBen(server);
  const page = await openApp(ada, `/notes/${connectionId}`);
  await page.getByLabel('Things to remember').fill('Allergic to walnuts');

  await page.reload();

  await expect(page.getByLabel('Things to remember')).toHaveValue('Allergic to walnuts');
});
