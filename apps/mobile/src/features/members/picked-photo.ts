/** A square JPEG that the member has chosen and not yet uploaded. */
export interface PickedPhoto {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PhotoPickerProps {
  label: string;
  onPick: (photo: PickedPhoto) => void;
  onError: (message: string) => void;
}

export const croppedPhotoPixels = 1024;
