import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile, PictureOrigin } from './picked-file';

const pickers = {
  camera: {
    check: ImagePicker.getCameraPermissionsAsync,
    ask: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
  },
  library: {
    check: ImagePicker.getMediaLibraryPermissionsAsync,
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
  },
};

function toPickedFile({ uri, fileName, width, height }: ImagePicker.ImagePickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name: fileName ?? copy.name,
    uri,
    size: copy.size,
    width,
    height,
    bytes: () => copy.bytes(),
    release: () => copy.exists && copy.delete(),
  };
}

export const isDenied = async (origin: PictureOrigin) =>
  (await pickers[origin].check()).status === 'denied';

export async function pickFrom(
  origin: PictureOrigin,
  several: boolean,
): Promise<PickedFile[] | 'denied'> {
  const { ask, launch } = pickers[origin];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: several,
    orderedSelection: several,
  });
  return assets?.map(toPickedFile) ?? [];
}

/** What was picked while Android had shut the app down to make room for the camera. */
export async function interruptedPick(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.map(toPickedFile)) || [];
}
