/** Stored data that cannot be used. `code` is 'corrupt' or 'newer_format'. */
export class StorageError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}
