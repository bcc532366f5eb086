import { expect } from '@playwright/test';
import { button } from '../support/browser.js';

/**
 * Answers the capture questions of Form fill with Chromium's fake camera and microphone. Each
 * step waits until its file is saved. Name the question if the page has several of its type.
 */
export class CapturePage {
  constructor(page) {
    this.page = page;
  }

  action(title, question = '') {
    return this.page.getByRole('button', { name: `${title}: ${question}` });
  }

  async start(titles, question) {
    const [first, again] = titles.map((title) => this.action(title, question));
    await first.or(again).click();
  }

  async saved(title, question) {
    await expect(
      this.page.getByRole('button', { name: /^(Switch camera|Stop recording)$/ }),
    ).toHaveCount(0);
    await expect(this.action(title, question)).toBeEnabled();
  }

  async takePhoto(question) {
    await this.start(['Take photo', 'Retake'], question);
    await button(this.page, 'Capture').click();
    await this.saved('Retake', question);
  }

  /** Waits until the running recording is a second long. */
  recordedASecond() {
    return expect(this.page.getByRole('timer')).toHaveText(/^(?!0:00)/);
  }

  async startAudio(question) {
    await this.start(['Record audio', 'Record again'], question);
    await this.recordedASecond();
  }

  async startVideo(question) {
    await this.start(['Record video', 'Record again'], question);
    await button(this.page, 'Start recording').click();
    await this.recordedASecond();
  }

  async stop(question) {
    await button(this.page, 'Stop recording').click();
    await this.saved('Record again', question);
  }

  async recordAudio(question) {
    await this.startAudio(question);
    await this.stop(question);
  }

  async recordVideo(question) {
    await this.startVideo(question);
    await this.stop(question);
  }

  /** Draws a line across the middle of the pad. */
  async sign(question) {
    await this.start(['Sign', 'Sign again'], question);
    const pad = this.page.getByRole('img', { name: 'Signature pad' });
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    await this.page.mouse.move(x + width * 0.2, y + height * 0.7);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.8, y + height * 0.3, { steps: 8 });
    await this.page.mouse.up();
    await button(this.page, 'Done').click();
    await expect(pad).toBeHidden();
    await this.saved('Sign again', question);
  }

  /** The `{ mime, bytes, sha256 }` of the file that an img, audio or video element shows. */
  static fileShownBy(element) {
    return element.evaluate(async ({ src }) => {
      const blob = await (await fetch(src)).blob();
      const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
      const hex = [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0'));
      return { mime: blob.type, bytes: blob.size, sha256: hex.join('') };
    });
  }
}
