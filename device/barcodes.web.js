const PAUSE_MS = 150;

// By default the reader is fetched from a CDN. scripts/generate/barcodeReader.js makes our copy.
const OWN_READER = { overrides: { locateFile: (name) => `/generated/${name}` } };

// The phones' readers give a UPC-A its 12 digits. This one pads it to an EAN-13.
const asOnPhones = ({ format, rawValue }) =>
  ['ean_13', 'upc_a'].includes(format) ? rawValue.replace(/^0(?=\d{12}$)/, '') : rawValue;

/** Reports each code that shows in a playing video element. Returns how to stop. */
export function watchBarcodes(video, onCode, onError) {
  let isWatching = true;

  async function watch() {
    const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
    prepareZXingModule(OWN_READER);
    const detector = new BarcodeDetector();
    while (isWatching) {
      const [code] =
        video.readyState >= video.HAVE_CURRENT_DATA ? await detector.detect(video) : [];
      if (code && isWatching) onCode(asOnPhones(code));
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }

  watch().catch(onError);
  return () => {
    isWatching = false;
  };
}
