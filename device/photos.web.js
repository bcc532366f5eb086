import { LIMITS } from '../functions/engine/limits.js';
import { fitWithin } from '../utils/fitWithin';

// On the web expo-image-manipulator resizes pixel by pixel in JavaScript, which freezes the page.
export async function photoOf(picture, maxSide = LIMITS.photoSidePixels) {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = fitWithin(bitmap, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  // JPEG would turn whatever is transparent black.
  const brush = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  brush.fillRect(0, 0, width, height);
  brush.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality });
  return { uri: URL.createObjectURL(jpeg), mime: jpeg.type };
}

export const shrinkPhoto = async (uri, maxSide) =>
  photoOf(await (await fetch(uri)).blob(), maxSide);
