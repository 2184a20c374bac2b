import { PICTURE_PIXELS, type PictureKind } from '@ospiva/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A logo may be transparent. A photo as a PNG would be ten times the size. */
const SAVE_OPTIONS = {
  logo: { format: SaveFormat.PNG },
  cover: { format: SaveFormat.JPEG, compress: 0.85 },
};

/** Lets the user choose a picture, HEIC included, and returns a small file of the whole of it. */
export async function pickPicture(kind: PictureKind): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets?.[0]) return null;

  // The picker may report no size.
  const original = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  const small = await ImageManipulator.manipulate(original)
    .resize({ [side]: Math.min(original[side], PICTURE_PIXELS[kind]) })
    .renderAsync();
  return (await small.saveAsync(SAVE_OPTIONS[kind])).uri;
}
