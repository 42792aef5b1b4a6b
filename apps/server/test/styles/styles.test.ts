import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test.each([
  { kind: 'stationery', isPremium: false, expectedCount: 4 },
  { kind: 'stationery', isPremium: true, expectedCount: 6 },
  { kind: 'envelope', isPremium: false, expectedCount: 3 },
  { kind: 'envelope', isPremium: true, expectedCount: 5 },
])(
  'lists $expectedCount styles of kind $kind with isPremium $isPremium',
  async ({ kind, isPremium, expectedCount }) => {
    const { items } = await server.call('listStyles');

    expect(items.filter((item) => item.kind === kind && item.isPremium === isPremium)).toHaveLength(
      expectedCount,
    );
  },
);

test('each assetUrl serves a different SVG image', async () => {
  const { items } = await server.call('listStyles');
  const thumbnails = new Set();

  for (const { assetUrl } of items) {
    const response = await fetch(server.url + assetUrl);
    expect(response.headers.get('content-type')).toMatch(/^image\/svg\+xml/);
    const pixels = await sharp(await response.bytes())
      .resize(16, 16)
      .raw()
      .toBuffer();
    thumbnails.add(pixels.toString('hex'));
  }

  expect(thumbnails.size).toBe(18);
});
