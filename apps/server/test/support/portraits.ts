import sharp from 'sharp';
import type { TestServer } from './test-server';

/** Uploads a one-colour photo and returns its URL. */
export async function uploadPortrait(member, background = 'teal') {
  const bytes = await sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();
  const { photoUrl } = await member.call('uploadPhoto', { bytes });
  return photoUrl;
}

export async function fetchPhoto(server: TestServer, photoUrl) {
  const response = await fetch(server.url + photoUrl);
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}
