import { MESSAGES } from './messages.js';

const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** What is wrong with an answer or a form. It is no Error: half-typed text makes one per key. */
export class Flaw {
  constructor(code, params = {}, place = {}) {
    this.code = code;
    this.params = params;
    this.place = place;
  }

  /** As callers get it: `{ code, params, message }`, with its `position` or `cell`. */
  describe() {
    const params = { ...this.params };
    if (params.limit) params.limit = withCommas(params.limit);
    const message = MESSAGES[this.code].replace(/%\{(\w+)\}/g, (_, name) => params[name]);
    return { code: this.code, params, message, ...this.place };
  }
}
