import { expect, test } from '@playwright/test';
import { button, text } from '../support/browser.js';

/** Someone on a tour, who finds things by the keys of their words, so in any language. */
export class Visitor {
  constructor(page, { language, t }, inspect) {
    Object.assign(this, { page, language, t, inspect });
    this.dialog = page.getByRole('dialog').last();
  }

  button = (key, params) => button(this.page, this.t(key, params)).last();
  press = (key, params) => this.button(key, params).click();
  words = (key, params) => text(this.page, this.t(key, params));
  type = (key, typed) => this.page.getByRole('textbox', { name: this.t(key) }).fill(typed);

  async signIn({ email, password }) {
    await this.page.goto('/sign-in');
    await this.type('account.email', email);
    await this.type('account.password', password);
    await this.press('account.signIn');
    await expect(this.page).not.toHaveURL('/sign-in');
  }

  /** Inspects the page, once the `landmark` is there and nothing is loading. */
  stop(name, landmark) {
    return test.step(name, async () => {
      await landmark.first().waitFor();
      const spinners = this.page.getByRole('progressbar', { name: this.t('common.loading') });
      await expect(spinners.or(this.page.locator('[aria-busy=true]:visible'))).toHaveCount(0);
      await this.inspect(this.page, name);
    });
  }

  /** Opens a dialog with the control, inspects it and closes it from the keyboard. */
  async stopAtDialog(name, control) {
    await control.first().click();
    await this.stop(name, this.dialog);
    await this.page.keyboard.press('Escape');
    await expect(this.dialog).toBeHidden();
  }
}
