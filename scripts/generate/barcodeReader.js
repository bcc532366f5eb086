import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Puts the web's barcode reader among the files that the app serves and keeps for offline. */
export function generateBarcodeReader() {
  const reader = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  cpSync(reader, 'public/generated/zxing_reader.wasm');
}
