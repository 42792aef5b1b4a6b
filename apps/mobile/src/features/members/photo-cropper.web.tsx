import { useState } from 'react';
import Cropper, { type Area } from 'react-easy-crop';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { minTargetSize, useColors } from '../../ui/theme';
import { croppedPhotoPixels, type PickedPhoto } from './picked-photo';

async function cropPhoto(image: HTMLImageElement, area: Area): Promise<PickedPhoto> {
  const side = croppedPhotoPixels;
  const canvas = new OffscreenCanvas(side, side);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, side, side);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, area.x, area.y, area.width, area.height, 0, 0, side, side);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) };
}

export default function PhotoCropper({
  image,
  onCrop,
}: {
  image: HTMLImageElement;
  onCrop: (photo: PickedPhoto) => void;
}) {
  const [position, setPosition] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const [area, setArea] = useState<Area>();
  const sliderStyle = { accentColor: useColors().wax, height: minTargetSize };

  return (
    <>
      <View style={{ height: 300 }}>
        <Cropper
          image={image.src}
          aspect={1}
          crop={position}
          zoom={zoom}
          onCropChange={setPosition}
          onZoomChange={setZoom}
          onCropComplete={(_, pixelArea) => setArea(pixelArea)}
        />
      </View>
      <Field label="Zoom">
        <input
          aria-label="Zoom"
          type="range"
          min={1}
          max={3}
          step={0.05}
          value={zoom}
          style={sliderStyle}
          onChange={(event) => setZoom(event.target.valueAsNumber)}
        />
      </Field>
      <Button
        label="Use this photo"
        isDisabled={!area}
        onPress={() => area && void cropPhoto(image, area).then(onCrop)}
      />
    </>
  );
}
