/** A failure that users can act on: `code` is for programs, `message` is shown as it is. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
