import { button } from '../support/browser.js';
import { mailsTo } from '../support/mail.js';

/** The screens of someone who was invited or has a join code. */
export class JoiningPage {
  constructor(page) {
    this.page = page;
  }

  field(name) {
    return this.page.getByRole('textbox', { name });
  }

  async openLastMail(address) {
    await this.page.goto((await mailsTo(address)).at(-1).oobLink);
  }

  async submitAccount({ name, email, password }, action) {
    await this.field('Your name').fill(name);
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await button(this.page, action).click();
  }

  /** Without a code, with the one that a link has filled in. */
  async askToJoin(code) {
    if (code) await this.field('Join code').fill(code);
    await button(this.page, 'Ask to join').click();
  }
}
