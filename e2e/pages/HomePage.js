import { expect } from '@playwright/test';
import { button, text } from '../support/browser.js';
import { OutboxPage } from './OutboxPage.js';

export class HomePage {
  constructor(page) {
    this.page = page;
  }

  /** A form's card. Without a title, the only one. */
  form(title) {
    return this.page.getByRole('main').getByRole('group', { name: title, exact: true });
  }

  /** Waits until the form and all that it needs are on the device. */
  async expectReady(title) {
    await expect(this.form(title).getByText('Ready for offline', { exact: true })).toBeVisible();
  }

  async expectVersion(title, version) {
    await expect(this.form(title)).toContainText(new RegExp(`Version ${version}(?!\\d)`));
  }

  async expectUnsent(count) {
    const status = this.page.getByRole('status');
    await expect(text(status, count ? `${count} unsent` : 'Nothing to send')).toBeVisible();
  }

  /** Opens a new interview, or the entity list of a monitoring form. */
  start(title) {
    return button(this.form(title), /Version \d/).click();
  }

  openDrafts(title) {
    return button(this.form(title), /^\d+ drafts?$/).click();
  }

  /** Without a label, the draft that was saved last. */
  async resumeDraft(title, label) {
    await this.openDrafts(title);
    const draft = this.page.getByRole('article').filter({ hasText: label }).first();
    await button(draft, /Saved/).click();
  }

  sync() {
    return button(this.page, 'Sync').click();
  }

  async openOutbox() {
    await button(this.page, 'Outbox').click();
    return new OutboxPage(this.page);
  }

  openMap() {
    return button(this.page, 'Map').click();
  }

  openSettings() {
    return button(this.page, 'Settings').click();
  }
}
