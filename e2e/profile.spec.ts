import sharp from 'sharp';
import { waitForCachedText } from './support/device-storage';
import { createMember, expect, profileFactory, test } from './support/fixtures';
import { choosePhoto, pressButton } from './support/steps';

test('a photo is cropped and saved with the profile', async ({ openApp, server }) => {
  const member = await createMember(server);
  const page = await openApp(member, '/settings/profile');
  const image = sharp({ create: { width: 600, height: 400, channels: 3, background: 'blue' } });

  await choosePhoto(page, 'me.png', await image.png().toBuffer());
  await pressButton(page, 'Use this photo');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Save');

  await expect(page.getByText('Your profile is saved.')).toBeVisible();
  const response = await fetch(server.url + (await member.call('getMe')).member.photoUrl);
  const { dominant } = await sharp(await response.arrayBuffer()).stats();
  expect(dominant).toEqual({ r: 8, g: 8, b: 248 });
});

test('a HEIC file that the browser cannot decode is refused by name', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createMember(server), '/settings/profile');

  await choosePhoto(page, 'IMG_0001.HEIC', Buffer.from('\0\0\0\x18ftypheic'));

  await expect(page.getByRole('alert')).toContainText('HEIC');
});

test('a flagged bio gets a message and stays as typed', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/settings/profile');
  await page.getByLabel('About you').fill('Send me nudes');

  await pressButton(page, 'Save');

  await expect(page.getByText('This seems to contain sexual content')).toBeInViewport();
  await expect(page.getByLabel('About you')).toHaveValue('Send me nudes');
});

test('leaving an edited profile asks first', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/settings');
  await pressButton(page, 'Edit profile');
  await page.getByLabel('About you').fill('A new bio');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('About you')).toHaveValue('A new bio');
});

test('picks refresh by themselves at local midnight', async ({ openApp, server }) => {
  const viewer = await createMember(server);
  await createMember(server, { displayName: 'Ben' });
  const page = await openApp(viewer);
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('link', { name: 'Ben' })).toBeVisible();
  await createMember(server, { displayName: 'Cleo' });

  server.clock.advance({ hours: 24 });
  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('link', { name: 'Cleo' })).toBeVisible();
});

test('an unsaved edit survives a reload', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/settings/profile');
  await page.getByLabel('About you').fill('I keep bees.');

  await page.reload();

  await expect(page.getByLabel('About you')).toHaveValue('I keep bees.');
});

test('an edit that was left without saving does not come back', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server, { bio: 'I walk.' }), '/settings');
  await pressButton(page, 'Edit profile');
  await page.getByLabel('About you').fill('I keep bees.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');

  await pressButton(page, 'Edit profile');

  await expect(page.getByLabel('About you')).toHaveValue('I walk.');
});

test('a restored edit leaves a field that another device has changed', async ({
  openApp,
  server,
}) => {
  const member = await createMember(server);
  const page = await openApp(member, '/settings/profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await page.goto('/healthz');
  await member.call('saveProfile', profileFactory.build({ bio: 'Written on the laptop.' }));
  await page.goto('/settings');
  await waitForCachedText(page, 'Written on the laptop.');

  await pressButton(page, 'Edit profile');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Ada');
  await expect(page.getByLabel('About you')).toHaveValue('Written on the laptop.');
});
