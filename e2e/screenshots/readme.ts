// `npm run screenshots`: draws the README's pictures. It borrows the tests' server and browser.
import sharp from 'sharp';
import { getSampleEmail } from '../../dev/samples/sample-member';
import { seedSamples } from '../../dev/samples/seed-samples';
import { createAccount, grantPremium, test } from '../support/fixtures';
import { getLetterInput, laptopViewport, openTab, pressButton } from '../support/steps';
import { waitUntilSettled } from '../support/tours';

const gapPixels = 32;

async function captureScreen(page) {
  await waitUntilSettled(page);
  return page.screenshot();
}

async function saveSideBySide(fileName, screenshots) {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const canvas = {
    width: screenshots.length * (width + gapPixels) - gapPixels,
    height,
    channels: 4,
    background: 'transparent',
  };
  await sharp({ create: canvas })
    .composite(
      screenshots.map((input, index) => ({ input, top: 0, left: index * (width + gapPixels) })),
    )
    .webp({ quality: 85 })
    .toFile(`docs/screenshots/${fileName}`);
}

test('draw the screenshots', async ({ openApp, server }) => {
  test.slow();
  await seedSamples(server.context);
  const oskar = await createAccount(server, getSampleEmail('oskar'));
  await grantPremium(server, (await oskar.call('getMe')).member);
  const { items } = await oskar.call('listMailbox', { segment: 'your-turn' });
  const [{ id: connectionId, member: penPal }] = items;

  const page = await openApp(oskar, '/', { deviceScaleFactor: 1.5 });
  const picks = await captureScreen(page);
  await openTab(page, 'Square');
  const square = await captureScreen(page);
  await page.goto(`/letters/${connectionId}`);
  const thread = await captureScreen(page);
  await pressButton(page, /^Open the letter/);
  await pressButton(page, 'Reply');
  await getLetterInput(page).fill(
    `Dear ${penPal.displayName.split(' ')[0]},\n\nYour letter came with the rain, and I have read it twice already. Let me take your questions in order, with a pot of tea.`,
  );
  await pressButton(page, 'Stationery');
  await page.getByRole('radio', { name: 'Herbarium' }).click();
  await saveSideBySide('phone.webp', [picks, square, thread, await captureScreen(page)]);

  await page.keyboard.press('Escape');
  await page.setViewportSize(laptopViewport);
  await getLetterInput(page).focus();
  await saveSideBySide('laptop.webp', [await captureScreen(page)]);
});
