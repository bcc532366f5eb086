import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '../functions/engine/limits.js';
import { fitWithin } from '../utils/fitWithin';

/** A temporary JPEG copy of a picture, with no side over `maxSide`, as `{ uri, mime }`. */
export async function shrinkPhoto(source, maxSide = LIMITS.photoSidePixels) {
  const editor = ImageManipulator.manipulate(source);
  let original;
  let shrunk;
  try {
    original = await editor.renderAsync();
    shrunk = await editor.resize(fitWithin(original, maxSide)).renderAsync();
    const format = { format: SaveFormat.JPEG, compress: LIMITS.photoQuality };
    return { uri: (await shrunk.saveAsync(format)).uri, mime: 'image/jpeg' };
  } finally {
    // The collector cannot see how much native memory a bitmap holds.
    for (const held of [editor, original, shrunk]) held?.release();
  }
}
