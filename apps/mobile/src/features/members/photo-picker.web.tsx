import { limits, Refusal } from '@penpal/contract';
import { lazy, Suspense, useRef, useState } from 'react';
import { describeError } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import type { PhotoPickerProps } from './picked-photo';

const PhotoCropper = lazy(() => import('./photo-cropper.web'));

async function decodePhoto(file: File): Promise<HTMLImageElement> {
  if (file.size > limits.photoBytes) throw new Refusal('photo_too_large');
  const image = new Image();
  image.src = URL.createObjectURL(file);
  // Safari decodes HEIC, and cropping then converts it. Other browsers fail here.
  await image.decode().catch(() => {
    throw new Refusal(/\.hei[cf]$/i.test(file.name) ? 'photo_heic' : 'photo_unreadable');
  });
  if (image.naturalWidth * image.naturalHeight > limits.photoPixels)
    throw new Refusal('photo_too_many_pixels');
  return image;
}

export function PhotoPicker({ label, onPick, onError }: PhotoPickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [image, setImage] = useState<HTMLImageElement | null>(null);

  function openFile(input: HTMLInputElement) {
    const file = input.files?.[0];
    // Lets the member choose the same file again.
    input.value = '';
    if (file) decodePhoto(file).then(setImage, (error) => onError(describeError(error)));
  }

  function closeCropper() {
    if (image) URL.revokeObjectURL(image.src);
    setImage(null);
  }

  return (
    <>
      <Button label={label} variant="secondary" onPress={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/*,.heic"
        onChange={(event) => openFile(event.target)}
      />
      {image && (
        <Sheet title="Crop your photo" onClose={closeCropper}>
          <Suspense fallback={<Spinner />}>
            <PhotoCropper
              image={image}
              onCrop={(photo) => {
                onPick(photo);
                closeCropper();
              }}
            />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}
