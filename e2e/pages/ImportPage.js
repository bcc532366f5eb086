import { button } from '../support/browser.js';

export class ImportPage {
  constructor(page) {
    this.page = page;
    this.confirmButton = button(page, 'Confirm');
  }

  /** Answers the file chooser, as Playwright's setFiles does. */
  async pick(files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button(this.page, 'Choose files').click(),
    ]);
    await chooser.setFiles(files);
  }

  /** Picks files, given as bytes by name. */
  choose(files) {
    return this.pick(
      Object.entries(files).map(([name, bytes]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  async drop(name, content) {
    const dataTransfer = await this.page.evaluateHandle(
      (file) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([file.content], file.name));
        return transfer;
      },
      { name, content },
    );
    await this.page.dispatchEvent('body', 'drop', { dataTransfer });
  }

  async confirm() {
    await this.confirmButton.click();
    await this.page.waitForURL(/\/form$/);
  }
}
