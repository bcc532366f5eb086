import { expect } from '@playwright/test';
import { button } from '../support/browser.js';

export class OutboxPage {
  constructor(page) {
    this.page = page;
  }

  /** The cards that show these words, or all of them. */
  items(words) {
    return this.page.getByRole('article').filter({ hasText: words });
  }

  /** One of 'Queued', 'Uploading', 'Failed' and 'Synced' for each item, from the top. */
  async expectStates(...states) {
    await expect(this.items()).toHaveText(states.map((state) => new RegExp(state)));
  }

  retry(words) {
    return button(this.items(words), 'Retry').click();
  }

  open(words) {
    return button(this.items(words), /Finalized/).click();
  }

  sync() {
    return button(this.page, 'Sync').click();
  }

  back() {
    return this.page.goBack();
  }
}
