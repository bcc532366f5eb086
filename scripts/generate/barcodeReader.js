export function generateBarcodeReader() {}
