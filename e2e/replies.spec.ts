import { waitForCachedText } from './support/device-storage';
import { expect, grantPremium, sendLetter, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import {
  getLetterInput,
  getVisibleText,
  letterText,
  pressButton,
  writeAndSend,
} from './support/steps';

const longLetter = Array.from({ length: 60 }, (_, index) => `Paragraph ${index} of my news.`).join(
  '\n\n',
);

test.describe('replying', { tag: '@desk' }, () => {
  test('on a phone, their letter keeps its scroll position while it is put away', async ({
    openApp,
    server,
  }) => {
    const { ada, replyPath } = await createAdaAndBen(server, longLetter);
    const page = await openApp(ada, replyPath);
    await pressButton(page, 'Show their letter');
    const letterEnd = page.getByLabel('Report or block');
    await letterEnd.scrollIntoViewIfNeeded();

    await pressButton(page, 'Put their letter away');
    await pressButton(page, 'Show their letter');

    await expect(letterEnd).toBeInViewport();
  });

  test('the thread shows the sent letter, wherever it was scrolled to', async ({
    openApp,
    server,
  }) => {
    const { ada, threadPath } = await createAdaAndBen(server, longLetter);
    const page = await openApp(ada, threadPath);
    await page.getByLabel('Report or block').scrollIntoViewIfNeeded();
    await pressButton(page, 'Reply');

    await writeAndSend(page);

    await expect(getVisibleText(page, letterText)).toBeInViewport();
  });

  test('a reply starts in the style of the last letter sent', async ({ openApp, server }) => {
    const { ada, ben, connectionId, replyPath } = await createAdaAndBen(server);
    const style = { stationeryId: 'washi', envelopeId: 'origami' };
    await grantPremium(server, ada);
    await sendLetter(ada, ben, style);
    const page = await openApp(ada, replyPath);

    await writeAndSend(page);

    const { items } = await ben.call('readThread', { id: connectionId });
    expect(items[0]).toMatchObject({ ...style, body: letterText });
  });

  test('after premium has lapsed, a reply starts on the default paper', async ({
    openApp,
    server,
  }) => {
    const { ada, ben, connectionId, replyPath } = await createAdaAndBen(server);
    await grantPremium(server, ada);
    await sendLetter(ada, ben, { stationeryId: 'washi', envelopeId: 'kraft' });
    await grantPremium(server, ada, new Date(0));
    const page = await openApp(ada, replyPath);

    await writeAndSend(page);

    const { items } = await ben.call('readThread', { id: connectionId });
    expect(items[0]).toMatchObject({ stationeryId: 'cotton', envelopeId: 'kraft' });
  });

  test('the private note is readable beside the draft', async ({ openApp, server }) => {
    const { ada, connectionId, replyPath } = await createAdaAndBen(server);
    await ada.call('saveNote', { id: connectionId, text: 'Ask about Miso.' });
    const page = await openApp(ada, replyPath);
    await pressButton(page, 'Show their letter');

    await pressButton(page, 'Your private note');

    await expect(page.getByText('Ask about Miso.')).toBeVisible();
  });

  test('a note edited on two devices keeps the lines of both', async ({ openApp, server }) => {
    const { ada, connectionId: id } = await createAdaAndBen(server);
    await ada.call('saveNote', { id, text: 'Has a cat.' });
    const page = await openApp(ada, `/notes/${id}`);
    await page.getByRole('textbox').fill('Has a cat called Miso.');
    await ada.call('saveNote', { id, text: 'Has a cat.\nBorn in May.' });
    const expectedText = 'Has a cat called Miso.\nBorn in May.';

    await pressButton(page, 'Save');
    await expect(page.getByRole('textbox')).toHaveValue(expectedText);
    await pressButton(page, 'Save');

    await expect.poll(() => ada.call('getNote', { id })).toEqual({ text: expectedText });
  });

  test('a letter is written and sent while its recipient cannot be loaded', async ({
    openApp,
    server,
  }) => {
    const { ada, ben } = await createAdaAndBen(server);
    const page = await openApp(ada, '/healthz');
    let attemptCount = 0;
    await page.route('**/api/v1/members/*', (route) => {
      attemptCount++;
      return route.fulfill({ status: 503, json: { code: 'overloaded' } });
    });

    await page.goto(`/write/${ben.id}`);

    await getLetterInput(page).fill(letterText);
    await pressButton(page, 'Send');

    // Three attempts on opening, and three more after the send.
    await expect.poll(() => attemptCount).toBe(6);
    await expect(page.getByText('Sealed and sent')).toBeVisible();
  });

  test('a thread that was never opened on this device is readable offline', async ({
    openApp,
    server,
  }) => {
    const { ada } = await createAdaAndBen(server, longLetter);
    const page = await openApp(ada, '/picks');
    await waitForCachedText(page, 'Paragraph 59');
    await page.context().setOffline(true);

    await page.getByRole('tab', { name: 'Mailbox' }).click();
    await page.getByRole('link', { name: 'Ben' }).click();

    await expect(getVisibleText(page, 'Paragraph 59')).toBeVisible();
  });
});
