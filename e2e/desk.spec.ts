import { json } from 'node:stream/consumers';
import { connectMembers, createMember, expect, insertLetters, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  laptopViewport,
  letterText,
  pressButton,
  writeAndSend,
} from './support/steps';

const letterWithQuestions =
  'The harbour froze this week. Does it snow where you live? 好きな季節は何ですか？';

test.describe('the writing desk', { tag: '@desk' }, () => {
  test('on a phone, their letter pulls down and ticks stay with the draft', async ({
    openApp,
    server,
  }) => {
    const { ada, replyPath } = await createAdaAndBen(server, letterWithQuestions);
    const page = await openApp(ada, replyPath);
    await pressButton(page, 'Show their letter');
    await pressButton(page, /^Their questions/);

    await page.getByRole('checkbox', { name: '好きな季節は何ですか？' }).click();
    await page.reload();
    await pressButton(page, 'Show their letter');
    await pressButton(page, /^Their questions/);

    await expect(page.getByRole('checkbox', { name: '好きな季節は何ですか？' })).toBeChecked();
    await expect(
      page.getByRole('checkbox', { name: 'Does it snow where you live?' }),
    ).not.toBeChecked();
  });

  test('on a laptop, their letter is beside the draft and earlier ones are a tap away', async ({
    openApp,
    server,
  }) => {
    const { ada, ben, connectionId, replyPath } = await createAdaAndBen(
      server,
      letterWithQuestions,
    );
    await insertLetters(server, {
      connectionId,
      sender: ben,
      recipient: ada,
      bodies: ['An earlier word.'],
    });
    const page = await openApp(ada, replyPath, { viewport: laptopViewport });
    // The first match is the preview in the mailbox, which is off screen.
    await expect(page.getByText(letterWithQuestions).last()).toBeInViewport();
    await expect(getLetterInput(page)).toBeInViewport();

    await pressButton(page, 'Earlier letter');

    await expect(page.getByText('An earlier word.')).toBeInViewport();
  });

  test('the mailbox stays beside the thread through reload and Back', async ({
    openApp,
    server,
  }) => {
    const { ada } = await createAdaAndBen(server);
    await connectMembers(await createMember(server, { displayName: 'Cleo' }), ada);
    const page = await openApp(ada, '/mailbox', { viewport: laptopViewport });
    await page.getByRole('link', { name: 'Ben' }).click();
    await page.getByRole('link', { name: 'Cleo' }).click();

    await page.reload();
    await expect(page.getByRole('heading', { name: 'Cleo' })).toBeVisible();
    await page.goBack();

    await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Cleo' })).toBeVisible();
  });

  test('a paste that is too long is kept whole and shows the excess', async ({
    openApp,
    server,
  }) => {
    const { ada, replyPath } = await createAdaAndBen(server);
    const page = await openApp(ada, replyPath, { viewport: laptopViewport });
    const pastedText = `${'word '.repeat(1024)}end`;

    await getLetterInput(page).focus();
    await page.keyboard.insertText(pastedText);

    await expect(page.getByText('123 over the limit')).toBeVisible();
    await expect(getLetterInput(page)).toHaveValue(pastedText);
  });

  test('Your turn lists who is waiting, with any draft', async ({ openApp, server }) => {
    const { ada, replyPath } = await createAdaAndBen(server);
    await connectMembers(ada, await createMember(server, { displayName: 'Cleo' }));
    const page = await openApp(ada, replyPath);
    await getLetterInput(page).fill('Half an answer');
    await page.goto('/mailbox');
    await expect(page.getByRole('link', { name: 'Cleo' })).toContainText('You wrote today');

    await page.getByRole('radio', { name: 'Your turn' }).click();

    await expect(page.getByRole('link')).toHaveText([
      /Ben.*They wrote today.*Draft: Half an answer/,
    ]);
  });

  test('a search result opens at the passage', async ({ openApp, server }) => {
    const { ada, ben, connectionId } = await createAdaAndBen(server);
    const filler = 'The days go by quietly here. '.repeat(80);
    const bodies = [
      `${filler}Try the crème brûlée. ${filler}`,
      ...Array(30).fill('A later letter.'),
    ];
    await insertLetters(server, { connectionId, sender: ben, recipient: ada, bodies });
    const page = await openApp(ada, '/mailbox');
    await pressButton(page, 'Search your letters');

    await page.getByLabel('Words to find').fill('CREME brulee');
    await page.keyboard.press('Enter');
    await page.getByRole('link', { name: 'From Ben' }).click();

    await expect(getButton(page, 'Reply')).toBeVisible();
    await expect(getVisibleText(page, /^crème brûlée$/)).toBeInViewport();
  });

  test('a private note is saved for a pen pal', async ({ openApp, server }) => {
    const { ada, connectionId, threadPath } = await createAdaAndBen(server);
    const page = await openApp(ada, threadPath);
    await pressButton(page, 'More');
    await pressButton(page, 'Private note');

    await page.getByLabel('Things to remember').fill('His birthday is in May.');
    await pressButton(page, 'Save');

    await expect(getButton(page, 'Reply')).toBeVisible();
    expect(await ada.call('getNote', { id: connectionId })).toEqual({
      text: 'His birthday is in May.',
    });
  });

  test('Settings downloads every letter as JSON', async ({ openApp, server }) => {
    const { ada, ben, connectionId } = await createAdaAndBen(server);
    await insertLetters(server, {
      connectionId,
      sender: ben,
      recipient: ada,
      bodies: Array(230).fill('Hello'),
    });
    const page = await openApp(ada, '/settings');

    const download = page.waitForEvent('download');
    await pressButton(page, /^Download your data/);

    const data = await json(await (await download).createReadStream());
    expect(data.account.email).toBe(ada.email);
    expect(data.letters).toHaveLength(231);
  });

  test('at an agreed pace, a letter is an envelope until it arrives', async ({
    openApp,
    server,
  }) => {
    const { ada, ben, threadPath } = await createAdaAndBen(server);
    const benPage = await openApp(ben, threadPath);
    await pressButton(benPage, 'More');
    await pressButton(benPage, /^Pace/);
    await benPage.getByRole('radio', { name: 'Three days' }).click();
    await pressButton(benPage, 'Propose this pace');
    await expect(benPage.getByText('You proposed')).toBeVisible();
    const adaPage = await openApp(ada, threadPath);
    await pressButton(adaPage, 'Agree');
    await pressButton(adaPage, 'Reply');
    await writeAndSend(adaPage);

    await benPage.reload();
    await expect(benPage.getByText(/^Arrives /)).toBeVisible();
    server.clock.advance({ days: 3 });
    await benPage.reload();

    await pressButton(benPage, 'Open the letter from Ada');
    await expect(benPage.getByText(letterText)).toBeVisible();
  });
});
