import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPenPals } from '../support/letters';
import { createMember, createMembers } from '../support/members';
import { fetchPhoto, uploadPortrait } from '../support/portraits';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const member = await createMember(server);

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function uploadAndDownload(bytes) {
  const { photoUrl } = await member.call('uploadPhoto', { bytes });
  const response = await fetch(server.url + photoUrl);
  return sharp(await response.arrayBuffer());
}

test('a photo is turned upright', async () => {
  const leftHalf = await createImage(50, 100, 'blue').png().toBuffer();
  const bytes = await createImage(100, 100)
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const photo = await uploadAndDownload(bytes);

  const [red, , blue] = await photo
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red);
});

test('a photo is cropped square', async () => {
  const photo = await uploadAndDownload(await createImage(900, 300).png().toBuffer());

  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test('an AVIF photo is accepted, although it has the container of a HEIC', async () => {
  const photo = await uploadAndDownload(await createImage(80, 80).avif().toBuffer());

  expect(await photo.metadata()).toMatchObject({ format: 'jpeg' });
});

test('a photo loses its metadata', async () => {
  const bytes = await createImage(80, 80)
    .withExif({ IFD0: { Artist: 'Ada' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const { exif, icc } = await (await uploadAndDownload(bytes)).metadata();

  expect({ exif, icc }).toEqual({ exif: undefined, icc: undefined });
});

test.each(['uploadPhoto', 'deletePhoto'])('%s retires the previous URL', async (endpointName) => {
  const bytes = await createImage(80, 80).jpeg().toBuffer();
  const { photoUrl } = await member.call('uploadPhoto', { bytes });

  await member.call(endpointName, endpointName === 'uploadPhoto' ? { bytes } : {});

  expect((await fetch(server.url + photoUrl)).status).toBe(404);
});

test.each([
  ['photo_unreadable', 'text', async () => Buffer.from('not an image')],
  [
    'photo_unreadable',
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['photo_heic', 'HEIC', () => readFile(new URL('fixtures/red-square.heic', import.meta.url))],
  [
    'photo_too_many_pixels',
    '65 megapixels',
    () => createImage(8100, 8100).jpeg({ quality: 1 }).toBuffer(),
  ],
])('%s is the refusal for %s', async (expectedCode, _name, createBytes) => {
  expect(await getOutcome(member.call('uploadPhoto', { bytes: await createBytes() }))).toBe(
    expectedCode,
  );
});

test('a photo is cached privately, for an hour', async () => {
  const response = await fetch(server.url + (await uploadPortrait(member)));

  expect(response.headers.get('cache-control')).toBe('private, max-age=3600');
});

test("a block retires the URL of the blocker's photo", async () => {
  const [blocker, blocked] = await createMembers(server, 2);
  const photoUrl = await uploadPortrait(blocker);

  await blocker.call('blockMember', { memberId: blocked.id });

  expect(await fetchPhoto(server, photoUrl)).toMatchObject({ status: 404 });
});

test.each([
  [true, 404],
  [false, 200],
])(
  'after a farewell, with isPhotoForPenPalsOnly %s, the old URL answers %i',
  async (isPhotoForPenPalsOnly, status) => {
    const { requester, recipient, connectionId } = await createPenPals(server);
    await recipient.call('updateLetterbox', { isPhotoForPenPalsOnly });
    const photoUrl = await uploadPortrait(recipient);

    await requester.call('endCorrespondence', { id: connectionId });

    expect(await fetchPhoto(server, photoUrl)).toMatchObject({ status });
  },
);
