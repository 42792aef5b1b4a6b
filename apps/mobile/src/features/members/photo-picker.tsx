import { File } from 'expo-file-system';
import ImageCropPicker from 'react-native-image-crop-picker';
import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { croppedPhotoPixels, type PhotoPickerProps } from './picked-photo';

export function PhotoPicker({ label, onPick, onError }: PhotoPickerProps) {
  async function pickPhoto() {
    try {
      const image = await ImageCropPicker.openPicker({
        mediaType: 'photo',
        cropping: true,
        width: croppedPhotoPixels,
        height: croppedPhotoPixels,
        // Converts HEIC, which the server cannot decode.
        forceJpg: true,
      });
      // iOS returns a path, and Android a URI.
      const uri = image.path.startsWith('/') ? `file://${image.path}` : image.path;
      onPick({ uri, bytes: await new File(uri).bytes() });
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === 'E_NO_LIBRARY_PERMISSION')
        onError("Allow access to photos in your phone's settings, then try again.");
      else if (code !== 'E_PICKER_CANCELLED') onError(describeRefusal('photo_unreadable'));
    }
  }

  return <Button label={label} variant="secondary" onPress={() => void pickPhoto()} />;
}
