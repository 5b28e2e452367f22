/**
 * The refusal of a file to restore. `code` is 'unreadable', 'tooLarge', 'wrongEncoding', 'foreign',
 * 'storageDump', 'truncated', 'newerFormat' or 'invalidValue'. For 'invalidValue', `path` holds the
 * keys from the file's root to the value, and `reason` is 'missing', 'invalid', 'impossibleDate',
 * 'tooLong' or 'duplicate'.
 */
export class BackupError extends Error {
  constructor(code, { reason = null, path = [], cause } = {}) {
    super(`The backup was refused: ${reason ?? code}`, { cause });
    this.name = 'BackupError';
    this.code = code;
    this.reason = reason;
    this.path = path;
  }
}
