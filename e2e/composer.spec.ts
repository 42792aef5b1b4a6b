import { createMember, expect, grantPremium, sendLetter, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import { getLetterInput, letterText, pressButton } from './support/steps';

test('a letter that cannot be screened stays a draft', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  server.services.moderationEngine = {
    providerName: 'Test',
    check: () => Promise.reject(new Error('ECONNREFUSED')),
  };
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);

  await pressButton(page, 'Send');

  await expect(page.getByRole('alert')).toHaveText("Couldn't check right now, try again");
  await expect(getLetterInput(page)).toHaveValue(letterText);
});

test('the second of two crossing requests keeps its draft and quota', async ({
  openApp,
  server,
}) => {
  const ada = await createMember(server);
  const ben = await createMember(server);
  const page = await openApp(ada, `/write/${ben.id}`);
  await getLetterInput(page).fill(letterText);
  await sendLetter(ben, ada);

  await pressButton(page, 'Send');

  await expect(page.getByText('They wrote first')).toBeVisible();
  await expect(getLetterInput(page)).toHaveValue(letterText);
  await expect(page.getByText('3 letters left today')).toBeVisible();
});

test('Discard asks first, then clears the draft', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);

  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await page.reload();

  await expect(getLetterInput(page)).toHaveValue('');
});

test('a lapsed premium style is reset, and the text stays', async ({ openApp, server }) => {
  const { ada, replyPath } = await createAdaAndBen(server);
  await grantPremium(server, ada);
  const page = await openApp(ada, replyPath);
  await getLetterInput(page).fill(letterText);
  await pressButton(page, 'Stationery');
  await page.getByRole('radio', { name: 'Washi' }).click();
  await page.keyboard.press('Escape');
  await grantPremium(server, ada, server.clock.now());

  await pressButton(page, 'Send');

  await expect(page.getByText('we went back to the default')).toBeVisible();
  await expect(getLetterInput(page)).toHaveValue(letterText);
  await pressButton(page, 'Stationery');
  await expect(page.getByRole('radio', { name: 'Cotton' })).toBeChecked();
});
