import { generateBarcodeReader } from './barcodeReader.js';
import { generateMapPage } from './mapPage.js';

/** Makes the git-ignored `generated` folders from installed packages. */
export const generateAssets = () => Promise.all([generateBarcodeReader(), generateMapPage()]);
