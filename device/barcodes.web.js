const PAUSE_MS = 150;

// By default the reader is fetched from a CDN. scripts/generate/barcodeReader.js makes our copy.
const OWN_READER = { overrides: { locateFile: (name) => `/generated/${name}` } };

// The phones' readers give a UPC as it is printed. This one spells it out as an EAN-13.
function asPrinted({ format, text, extra }) {
  if (format === 'UPCE') return JSON.parse(extra).UPCE;
  return format === 'EAN13' ? text.replace(/^0/, '') : text;
}

function frameOf(video, canvas) {
  const { videoWidth: width, videoHeight: height } = video;
  const brush = Object.assign(canvas, { width, height }).getContext('2d', {
    willReadFrequently: true,
  });
  brush.drawImage(video, 0, 0);
  return brush.getImageData(0, 0, width, height);
}

/** Reports each code that shows in a playing video element. Returns how to stop. */
export function watchBarcodes(video, onCode, onError) {
  let isWatching = true;

  async function watch() {
    const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
    prepareZXingModule(OWN_READER);
    const canvas = new OffscreenCanvas(1, 1);
    while (isWatching) {
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        const [code] = await readBarcodes(frameOf(video, canvas), {
          textMode: 'Plain',
          maxNumberOfSymbols: 1,
        });
        if (code && isWatching) onCode(asPrinted(code));
      }
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }

  watch().catch(onError);
  return () => {
    isWatching = false;
  };
}
