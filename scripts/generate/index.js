import { generateBarcodeReader } from './barcodeReader.js';
import { generateLanguageTable } from './languageTable.js';
import { generateMapPage } from './mapPage.js';

/** Makes the git-ignored `generated` folders from installed packages. */
export const generateAssets = () =>
  Promise.all([generateBarcodeReader(), generateLanguageTable(), generateMapPage()]);
