import { expect } from '@playwright/test';
import { button, text } from '../support/browser.js';

export class TeamPage {
  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog').last();
  }

  /** From any dashboard screen. */
  async open() {
    await button(this.page, 'Team').click();
    await this.page.getByRole('table', { name: 'Members' }).waitFor();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** The table rows that show these words, or all but the heading. */
  rows(words) {
    return this.page.getByRole('rowgroup').getByRole('row').filter({ hasText: words });
  }

  checkbox(name) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  /** A member's card in Field status. */
  status(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async paste(list) {
    await this.openTab('Invite');
    await this.page.getByLabel('People to invite').fill(list);
  }

  sendInvitations() {
    return button(this.page, /^Send \d+ invitation/).click();
  }

  /** Selects people in Members, and opens the dialog of an action such as 'Remove'. */
  async begin(action, ...names) {
    await this.openTab('Members');
    for (const name of names) await this.checkbox(`Select ${name}`).click();
    await button(this.page, action).click();
  }

  async finish(action) {
    await button(this.dialog, action).click();
    await this.dialog.waitFor({ state: 'hidden' });
  }

  /** `cell` is a checkbox of the grid, such as 'Wells for Test enumerator'. */
  async setTarget(cell, target) {
    await this.page.getByRole('button', { name: `Target of ${cell}:` }).click();
    await this.dialog.getByRole('textbox').fill(String(target));
    await this.finish('Save');
  }

  expectSaved(options) {
    return expect(text(this.page, /^Saving$/)).toBeHidden(options);
  }
}
