import { expect } from '@playwright/test';
import { button, text } from '../support/browser.js';

/** Form fill, in the English interface. `scope` is a page, or the frame of a preview. */
export class FillPage {
  constructor(scope) {
    this.scope = scope;
    this.page = scope.page?.() ?? scope;
    this.dialog = this.page.getByRole('dialog').last();
    this.error = scope.getByRole('alert');
    this.nextButton = button(scope, 'Next');
    this.finalizeButton = button(scope, 'Finalize');
    this.addButton = button(scope, /^Add (another|the first)$/);
  }

  #control = (role, name) => this.scope.getByRole(role, { name, exact: true });

  question = (label) => this.#control('heading', label);
  field = (label) => this.#control('textbox', label);
  choice = (label) => this.#control('radio', label).or(this.#control('checkbox', label));
  /** A roster's entry, by the start of its line, such as '2. Anan'. */
  entry = (name) => button(this.scope, new RegExp(`^${name}`));

  type = (label, typed) => this.field(label).fill(typed);
  next = () => this.nextButton.click();
  back = () => button(this.scope, 'Back').click();
  addEntry = () => this.addButton.click();
  saveDraft = () => button(this.page, 'Save draft').click();
  saved = () => text(this.scope, /^Saved$/).waitFor();

  /** Types an answer and presses Next. */
  async answer(label, typed) {
    await this.type(label, typed);
    await this.next();
  }

  /** Fills several fields by their labels, such as `{ Day: '4', Month: '5', Year: '1990' }`. */
  async typeAll(typedByLabel) {
    for (const [label, typed] of Object.entries(typedByLabel)) await this.type(label, typed);
  }

  async choose(...labels) {
    for (const label of labels) await this.choice(label).click();
  }

  /** Chooses from a list that is long enough to have a search. */
  async search(question, query, label) {
    await this.scope.getByRole('button', { name: `${question}: ` }).click();
    await this.dialog.getByRole('textbox', { name: 'Search' }).fill(query);
    await this.dialog.getByLabel(label, { exact: true }).click();
  }

  async removeEntry(name) {
    await button(this.scope, `Remove ${name}`).click();
    await button(this.dialog, 'Remove').click();
  }

  async jumpTo(section) {
    await button(this.scope, 'Sections').click();
    await this.dialog.getByRole('button', { name: section }).click();
  }

  async setLanguage(name) {
    await button(this.scope, 'Form language').click();
    await this.dialog.getByRole('radio', { name }).click();
  }

  async review() {
    await this.nextButton.or(this.finalizeButton).waitFor();
    if (await this.nextButton.isVisible()) await this.jumpTo('Go to review');
  }

  /** Finalizes from any page, and waits until the interview has closed. */
  async finalize() {
    await this.review();
    await this.finalizeButton.click();
    await this.finalizeButton.waitFor({ state: 'hidden' });
    // The address changes a moment after the screen, and a reload would go back to the old one.
    await expect(this.page).not.toHaveURL(/\/fill\//);
  }
}
