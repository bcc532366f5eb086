import { pickFiles } from '../device/pickFiles';
import { saveFile } from '../device/saveFile';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// Loaded from here alone, the large library stays in a file of its own on the web.
const library = () => import('../utils/spreadsheet');

/** Lets the user choose an .xlsx or .csv file, and gives its `{ name, sheets }` or null. */
export async function pickSpreadsheet() {
  const [file] = await pickFiles();
  if (!file) return null;
  const { checkFileSize, readSheets } = await library();
  checkFileSize(file);
  return { name: file.name, sheets: readSheets(await file.read(0, file.size), file.name) };
}

export async function saveWorkbook(name, sheets) {
  const { writeWorkbook } = await library();
  await saveFile({ name, mime: XLSX_MIME, parts: [writeWorkbook(sheets)] });
}
