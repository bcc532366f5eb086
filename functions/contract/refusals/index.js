import access from './access.js';
import exporting from './exports.js';
import media from './media.js';
import recovery from './recovery.js';
import regions from './regions.js';
import submissions from './submissions.js';
import surveys from './surveys.js';
import team from './team.js';

/** Every reason for which the server says no, by code. The app translates them by that code. */
export const REFUSALS = {
  ...access,
  ...team,
  ...surveys,
  ...submissions,
  ...media,
  ...regions,
  ...recovery,
  ...exporting,
};

export class Refusal extends Error {
  constructor(code, params = {}, message) {
    super(message ?? REFUSALS[code].replace(/%\{(\w+)\}/g, (_, name) => params[name]));
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
  }

  /** Keeps the server's own words, since it may be newer than this app. */
  static fromJSON({ code, params, message }) {
    return new Refusal(code, params, message);
  }

  toJSON() {
    return { code: this.code, params: this.params, message: this.message };
  }
}
