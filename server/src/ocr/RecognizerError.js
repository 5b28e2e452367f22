/**
 * A scan that produced no result. `code` is 'queue_full', 'undecodable_image', 'timeout' or
 * 'worker_crashed'. The message never contains image content.
 */
export class RecognizerError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RecognizerError';
    this.code = code;
  }
}
