import { readFile } from 'node:fs/promises';
import { readSheets } from '../../test/support/readSheets.js';
import { button } from '../support/browser.js';

export class ExportPage {
  constructor(page) {
    this.page = page;
  }

  async goto(surveyId, search = '') {
    await this.page.goto(`/surveys/${surveyId}/export${search}`);
    return this;
  }

  /** Presses a button, and gives the `name` and `sheets` of the file that the browser then saves. */
  async save(buttonName) {
    const saving = this.page.waitForEvent('download', { timeout: 90_000 });
    await button(this.page, buttonName).click();
    const file = await saving;
    const name = file.suggestedFilename();
    const bytes = await readFile(await file.path());
    return { name, sheets: await readSheets(name.split('.').at(-1), bytes) };
  }

  /** `format` is 'csv' or 'xlsx'. */
  async download(format) {
    await this.page.getByRole('combobox', { name: 'Format' }).selectOption(format);
    return this.save('Download');
  }
}
