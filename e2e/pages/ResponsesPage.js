import { button, text } from '../support/browser.js';

/** A survey's Responses table, and the Response detail that a row opens. */
export class ResponsesPage {
  constructor(page) {
    this.page = page;
    this.body = page.getByRole('table', { name: 'Responses' }).getByRole('rowgroup');
    /** The rows that are drawn, newest first. */
    this.rows = this.body.getByRole('row');
    this.total = text(page, /^[\d,]+ responses?$/);
    this.chart = page.getByRole('group', { name: 'Responses by day' });
  }

  /** Waits until the screen is live, with rows or without. */
  async goto(surveyId, search = '') {
    await this.page.goto(`/surveys/${surveyId}/responses${search}`);
    await this.total.or(text(this.page, /^No responses/)).waitFor();
    return this;
  }

  row(words) {
    return this.rows.filter({ hasText: words });
  }

  /** Opens the row that has those words, or else the newest. */
  async openResponse(words) {
    await this.row(words).first().getByRole('link').click();
    await this.fact('Submission ID').waitFor();
  }

  /** On Response detail: the Enumerator, Version, Received, Submission ID and so on. */
  fact(name) {
    return this.page.getByRole('group', { name, exact: true }).locator('> :last-child');
  }

  choose(label, option) {
    return this.page.getByRole('combobox', { name: label }).selectOption({ label: option });
  }

  /** Types the first and last day, each `YYYY-MM-DD`. */
  async chooseDates(from, to) {
    await button(this.page, /^Received: /).click();
    for (const [name, date] of Object.entries({ 'First day': from, 'Last day': to })) {
      const [Year, Month, Day] = date.split('-');
      for (const [label, digits] of Object.entries({ Day, Month, Year }))
        await this.page.getByRole('group', { name }).getByLabel(label).fill(digits);
    }
    await button(this.page, 'Apply').click();
  }
}
