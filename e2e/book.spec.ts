import { stationeryArt } from '@penpal/contract';
import {
  connectMembers,
  createMember,
  createPenPals,
  expect,
  insertLetters,
  test,
} from './support/fixtures';
import { pressButton } from './support/steps';

/** Exports the thread, and returns the frame that the app has sent to the print dialog. */
async function exportBook(openApp, member, connectionId) {
  const page = await openApp(member, `/letters/${connectionId}`);
  await pressButton(page, 'More');
  // Headless Chromium has no print dialog, so the call leaves a mark on the frame instead.
  await page.evaluate(() => {
    const replacePrint = ({ target }) => {
      if (target.contentWindow) target.contentWindow.print = () => (target.dataset.printed = '');
    };
    document.addEventListener('load', replacePrint, { capture: true });
  });
  await page.getByText('Export as a book').click();
  await expect(page.locator('iframe[data-printed]')).toBeAttached();
  return page.frames()[1];
}

async function createThread(server, bodies) {
  const { requester, recipient, connectionId, letter } = await createPenPals(server);
  const letters = await insertLetters(server, {
    connectionId,
    sender: requester,
    recipient,
    bodies,
  });
  return { reader: recipient, connectionId, letters, newestLetter: letter };
}

test.describe('the book', { tag: '@desk' }, () => {
  test('holds every letter of a long thread, oldest first', async ({ openApp, server }) => {
    const bodies = Array.from({ length: 70 }, (_, index) => `This is letter number ${index}.`);
    const { reader, connectionId, newestLetter } = await createThread(server, bodies);

    const book = await exportBook(openApp, reader, connectionId);

    await expect(book.locator('.title')).toContainText('71 letters');
    await expect(book.locator('.body')).toHaveText([...bodies, newestLetter.body]);
  });

  test('puts each letter on its own stationery', async ({ openApp, server }) => {
    const { reader, connectionId, letters } = await createThread(server, ['Written at night.']);
    await server.db
      .updateTable('letters')
      .set({ stationeryId: 'midnight' })
      .where('id', '=', letters[0].id)
      .execute();

    const book = await exportBook(openApp, reader, connectionId);

    await expect(book.locator('use').nth(1)).toHaveAttribute('href', '#midnight');
    await expect(book.locator('use').nth(2)).toHaveAttribute('href', '#cotton');
    await expect(book.locator('#midnight, #cotton')).toHaveCount(2);
  });

  test('omits a letter in transit', async ({ openApp, server }) => {
    const { reader, connectionId, newestLetter } = await createThread(server, ['It has arrived.']);
    await server.db
      .updateTable('letters')
      .set({ arrivesAt: new Date('2099-01-01') })
      .where('id', '=', newestLetter.id)
      .execute();

    const book = await exportBook(openApp, reader, connectionId);

    await expect(book.locator('.body')).toHaveText(['It has arrived.']);
  });

  test('keeps markup in letters and names as text', async ({ openApp, server }) => {
    const body = '</p><script>alert(1)</script><img src="x"> <b>bold</b> &amp; plain';
    const sender = await createMember(server, { displayName: '</title><b>Ada</b>' });
    const reader = await createMember(server);
    const connectionId = await connectMembers(sender, reader, { body });

    const book = await exportBook(openApp, reader, connectionId);

    await expect(book.locator('.body')).toHaveText(body);
    await expect(book.locator('.signature')).toHaveText(sender.displayName);
    await expect(book.locator('script, img, b')).toHaveCount(0);
  });

  test('gives each paragraph its own direction', async ({ openApp, server }) => {
    const { reader, connectionId } = await createThread(server, ['Good morning.\nصباح الخير.']);

    const book = await exportBook(openApp, reader, connectionId);

    await expect(book.getByText('Good morning.')).toHaveCSS('direction', 'ltr');
    await expect(book.getByText('صباح الخير.')).toHaveCSS('direction', 'rtl');
  });

  test('keeps long letters above the bottom margin of each page', async ({ openApp, server }) => {
    const phrases = [
      'The snow came early, and we moved the ewes down. ',
      'WHAT A WEEK WE HAD ',
      'Снег выпал рано, и мы остались дома. ',
      'تساقط الثلج مبكرا هذا العام. ',
      '今年は雪が早く降りました。',
      'இந்த ஆண்டு பனி சீக்கிரம் வந்தது. ',
      'w',
      '🌲',
    ];
    const bodies = phrases.map((phrase) => phrase.repeat(4000 / phrase.length));
    const { reader, connectionId } = await createThread(server, bodies);

    const book = await exportBook(openApp, reader, connectionId);

    const bottomMargins = await book
      .locator('.page')
      .evaluateAll((pages) =>
        pages.map(
          (page) =>
            page.getBoundingClientRect().bottom -
            page.lastElementChild.getBoundingClientRect().bottom,
        ),
      );
    expect(bottomMargins.length).toBeGreaterThan(2 * bodies.length);
    expect(Math.min(...bottomMargins)).toBeGreaterThanOrEqual(stationeryArt.cotton.marginBottom);
  });
});
