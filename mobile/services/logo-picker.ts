import { LIMITS } from '@ospiva/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Lets the user choose a picture, HEIC included, and returns a small square PNG file of it. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return null;

  // The picker may report no size, and its editor does not always return a square.
  const original = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const side = Math.min(original.width, original.height);
  const square = await ImageManipulator.manipulate(original)
    .crop({
      originX: Math.floor((original.width - side) / 2),
      originY: Math.floor((original.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, LIMITS.logoSidePixels) })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.PNG })).uri;
}
