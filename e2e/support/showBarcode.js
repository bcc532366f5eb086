import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const writer = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(writer) } });

/** From now on the page's camera is pointed at this code. */
export async function showBarcode(page, format, code) {
  const { svg } = await writeBarcode(code, { format, scale: 4 });
  await page.evaluate(
    async (src) => {
      const picture = Object.assign(new Image(), { src });
      await picture.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
      const brush = Object.assign(canvas.getContext('2d'), { fillStyle: 'white' });
      setInterval(() => {
        brush.fillRect(0, 0, canvas.width, canvas.height);
        brush.drawImage(
          picture,
          (canvas.width - picture.width) / 2,
          (canvas.height - picture.height) / 2,
        );
      }, 200);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/svg+xml,${encodeURIComponent(svg)}`,
  );
}
