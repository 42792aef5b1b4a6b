import { randomUUID } from 'node:crypto';
import { createModerator, reportTarget } from '../apps/server/test/support/moderation';
import { createPost } from '../apps/server/test/support/posts';
import { createMember, createMembers, expect, sendLetter, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  letterText,
  pressButton,
} from './support/steps';

function waitForLetterbox(member, expectedFields) {
  return expect.poll(() => member.call('getLetterbox')).toMatchObject(expectedFields);
}

test.describe('the letterbox', { tag: '@letterbox' }, () => {
  test('a paused member is not taking new letters', async ({ openApp, server }) => {
    const [ada, stranger] = await createMembers(server, 2);
    const adaPage = await openApp(ada, '/settings');
    await pressButton(adaPage, /^Letterbox/);
    await adaPage.getByRole('switch', { name: 'Pause new requests' }).click();
    await waitForLetterbox(ada, { isRequestsPaused: true });

    const strangerPage = await openApp(stranger, `/members/${ada.id}`);

    await expect(strangerPage.getByText('Not taking new letters')).toBeVisible();
    await expect(getButton(strangerPage, 'Write a letter')).toHaveCount(0);
  });

  test('a sender refused by a cap keeps draft and quota', async ({ openApp, server }) => {
    const [ada, firstSender, lateSender] = await createMembers(server, 3);
    await ada.call('updateLetterbox', { requestCap: 1 });
    const page = await openApp(lateSender, `/write/${ada.id}`);
    await getLetterInput(page).fill(letterText);
    await sendLetter(firstSender, ada);

    await pressButton(page, 'Send');

    await expect(page.getByText('Not taking new letters')).toBeVisible();
    await expect(getLetterInput(page)).toHaveValue(letterText);
    await expect(page.getByText('3 letters left today')).toBeVisible();
  });

  test("a member's question and language reach the person writing to them", async ({
    openApp,
    server,
  }) => {
    const ada = await createMember(server, { displayName: 'Ada' });
    const ben = await createMember(server, { languages: ['es'] });
    const adaPage = await openApp(ada, '/settings/profile');
    await pressButton(adaPage, /^Languages/);
    await adaPage.getByLabel('Search').fill('espanol');
    await adaPage.getByRole('checkbox', { name: 'Spanish' }).click();
    await pressButton(adaPage, /^Done/);
    await adaPage
      .getByLabel('A question for a first letter')
      .fill('What can you see from your window?');
    await pressButton(adaPage, 'Save');
    await expect(adaPage.getByRole('heading', { name: "Today's picks" })).toBeVisible();

    const benPage = await openApp(ben);
    await benPage.getByRole('link', { name: /Ada.*Spanish/ }).click();
    await pressButton(benPage, 'Write a letter');

    await expect(getLetterInput(benPage)).toBeVisible();
    await expect(getVisibleText(benPage, 'What can you see from your window?')).toBeVisible();
  });

  test('Write about this quotes the post', async ({ openApp, server }) => {
    const [ada, ben] = await createMembers(server, 2);
    await ada.call('createPost', { id: randomUUID(), text: 'The swifts are back.', tags: [] });
    const page = await openApp(ben, '/square');

    await pressButton(page, /^Write about this/);

    await expect(getLetterInput(page)).toHaveValue('“The swifts are back.”\n\n');
  });

  test('a quotation alone is not sent', async ({ openApp, server }) => {
    const [author, reader] = await createMembers(server, 2);
    await createPost(author, { text: letterText });
    const page = await openApp(reader, '/square');
    await pressButton(page, 'Write about this');
    await expect(getLetterInput(page)).toHaveValue(/first snow/);

    await pressButton(page, 'Send');

    await expect(page.getByRole('alert')).toHaveText('Add some words of your own.');
  });

  test('a pasted opener warns its sender and arrives labelled', async ({ openApp, server }) => {
    const [sender, first, second, third] = await createMembers(server, 4);
    const opener = `${letterText} I live by the coast, work in a small bakery, and spend my weekends walking with my dog. I would love to hear about your life.`;
    await sendLetter(sender, first, { body: `Hello Ann. ${opener}` });
    await sendLetter(sender, second, { body: `Hi Bo! ${opener}` });
    const senderPage = await openApp(sender, `/write/${third.id}`);
    await getLetterInput(senderPage).fill(`Greetings, Cy. ${opener}`);

    await pressButton(senderPage, 'Send');
    await pressButton(senderPage, 'Send with the label');
    await expect(senderPage.getByText('Sealed and sent')).toBeVisible();

    const recipientPage = await openApp(third, '/mailbox?segment=requests');
    await expect(recipientPage.getByText('Also sent to others')).toBeVisible();
  });

  test('a request with a link shows a caution with Report, and no live link', async ({
    openApp,
    server,
  }) => {
    const [sender, reader] = await createMembers(server, 2);
    const { connection } = await sendLetter(sender, reader, {
      body: `${letterText} See https://example.com/prize`,
    });
    const page = await openApp(reader, `/letters/${connection.id}`);

    await pressButton(page, /^Open the letter/);

    await expect(page.getByText('This letter mentions a link')).toBeVisible();
    await expect(page.locator('a[href*="example.com"]')).toHaveCount(0);
    await pressButton(page, 'Report');
    await expect(page.getByRole('radio', { name: /scam/i })).toBeChecked();
  });

  test('a card shows a shared way of life, and the profile shows writing habits', async ({
    openApp,
    server,
  }) => {
    const lifestyleTags = ['night-owl'];
    await createMember(server, {
      lifestyleTags: [...lifestyleTags, 'retired'],
      letterLength: 'long',
      replyRhythm: 'weekly',
    });
    const page = await openApp(await createMember(server, { lifestyleTags }));

    await page.getByRole('link', { name: /You share Hiking Night owl$/ }).click();

    await expect(page.getByText('Long letters')).toBeVisible();
    await expect(page.getByText('Replies about weekly')).toBeVisible();
  });

  test('a thread warns of a pen pal who was suspended for scamming', async ({
    openApp,
    server,
  }) => {
    const { ada, ben, threadPath } = await createAdaAndBen(server);
    const caseId = await reportTarget(server, await createMember(server), 'user', ben.id);
    await (await createModerator(server)).decideCase(caseId, 'suspend', 'scam');

    const page = await openApp(ada, threadPath);

    await expect(page.getByText('We suspended this account for scamming')).toBeVisible();
  });

  test('a pen pal sees the return date', async ({ openApp, server }) => {
    const { ada, ben, threadPath } = await createAdaAndBen(server);
    const adaPage = await openApp(ada, '/settings/letterbox');
    await adaPage.getByRole('switch', { name: "I'm away" }).click();
    await pressButton(adaPage, 'Set return date');
    await waitForLetterbox(ada, { awayUntil: expect.any(String) });

    const benPage = await openApp(ben, threadPath);

    await expect(benPage.getByText(/^Ada is away until/)).toBeVisible();
  });

  test('a farewell leaves the note and the letters under past correspondences', async ({
    openApp,
    server,
  }) => {
    const { ada, ben, threadPath } = await createAdaAndBen(server, letterText);
    const adaPage = await openApp(ada, threadPath);
    await pressButton(adaPage, 'More');
    await pressButton(adaPage, 'End correspondence');
    await pressButton(
      adaPage.getByRole('dialog', { name: 'End this correspondence?' }),
      'End correspondence',
    );
    await expect(adaPage.getByText('This correspondence has ended')).toBeVisible();

    const benPage = await openApp(ben, '/mailbox');
    await benPage.getByRole('radio', { name: 'Past' }).click();
    await benPage.getByRole('link', { name: 'Ada' }).click();

    await expect(benPage.getByText('Ada said farewell')).toBeVisible();
    await expect(getVisibleText(benPage, letterText)).toBeVisible();
    await expect(benPage.getByText('You can write to them again on')).toBeVisible();
  });
});
