import { expect } from '@playwright/test';
import { button, text } from '../support/browser.js';

/** The Form builder on a wide screen, in the English interface. */
export class BuilderPage {
  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog').last();
    this.tree = this.part('Questions');
    this.changes = this.part('What will change');
    this.problems = this.part('Problems');
  }

  part = (name) => this.page.getByRole('group', { name, exact: true });
  field = (name, scope = this.page) => scope.getByRole('textbox', { name, exact: true });
  row = (key) => button(this.tree, new RegExp(`^${key}: `));
  handle = (key) => button(this.tree, new RegExp(`^Move ${key}: `));
  press = (name, scope = this.page) => button(scope, name).click();
  select = (key) => this.row(key).click();

  pick = (name, label, scope = this.page) =>
    scope.getByRole('combobox', { name, exact: true }).selectOption(label);

  async goto(surveyId) {
    await this.page.goto(`/surveys/${surveyId}/form`);
    await button(this.page, 'Publish').waitFor();
    return this;
  }

  /** Fills fields of the selected node by their labels, such as `{ 'Label (English)': 'Age' }`. */
  async type(textByLabel) {
    for (const [label, typed] of Object.entries(textByLabel)) await this.field(label).fill(typed);
  }

  async add(typeName, textByLabel = {}) {
    await this.press('Add');
    await this.press(typeName, this.dialog);
    await this.type(textByLabel);
  }

  async replaceChoices(pasted) {
    await this.press('Paste choices');
    await this.type({ 'One choice a line': pasted });
    await this.dialog.getByRole('checkbox', { name: 'Replace the present choices' }).click();
    await this.press(/^Use \d/);
  }

  /** Builds a condition in the Logic editor from rules of `[key, operator, value]`. */
  async buildCondition(name, ...rules) {
    const scope = this.part(name);
    await this.press('Logic editor', scope);
    for (const [index, [key, operator, value]] of rules.entries()) {
      await this.press('Add a rule', scope);
      await this.pick(`Question of rule ${index + 1}`, key, scope);
      await this.pick(`Operator of rule ${index + 1}`, operator, scope);
      const label = `Value of rule ${index + 1}`;
      if (typeof value === 'number') await this.field(label, scope).fill(String(value));
      else if (value) await this.pick(label, value, scope);
    }
  }

  /** The keys of the rows in the tree, from the top. */
  async expectOrder(...keys) {
    const rows = this.tree.locator('[aria-current]');
    const shown = () => rows.evaluateAll((all) => all.map((row) => row.ariaLabel.split(':')[0]));
    await expect.poll(shown).toEqual(keys);
  }

  async expectSaved(where = 'on the server') {
    await expect(text(this.page, `Saved ${where}`)).toBeVisible();
  }

  async expectPublished(version) {
    await expect(text(this.page, `Version ${version} is published.`)).toBeVisible();
  }

  async publish(version) {
    await this.press('Publish');
    await this.expectPublished(version);
  }
}
