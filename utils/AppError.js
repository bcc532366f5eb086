/** A failure that the user can understand. Its words are at `errors.<code>` in the locales. */
export class AppError extends Error {
  constructor(code, params = {}, options) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
