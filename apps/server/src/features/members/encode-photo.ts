import { limits, Refusal } from '@penpal/contract';
import sharp from 'sharp';

const photoSidePixels = 512;
const acceptedFormats = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

// Uploads are all different, so libvips's operation cache would only hold memory.
sharp.cache(false);

function refuseUnreadablePhoto(): never {
  throw new Refusal('photo_unreadable');
}

/** Returns an upright, square JPEG. sharp writes no metadata unless asked to. */
export async function encodePhoto(bytes: Uint8Array): Promise<Buffer> {
  if (bytes.length === 0) refuseUnreadablePhoto();
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });

  const { format, compression, width, height } = await image
    .metadata()
    .catch(refuseUnreadablePhoto);
  if (compression === 'hevc') throw new Refusal('photo_heic');
  if (!acceptedFormats.includes(format)) refuseUnreadablePhoto();
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_many_pixels');

  return image
    .resize(photoSidePixels, photoSidePixels, { fit: 'cover' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadablePhoto);
}
