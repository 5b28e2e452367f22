const LEVELS = ['info', 'warn', 'error'];

/** Returns { info, warn, error }. Each takes (message, fields) and writes one line of JSON. */
export function createLogger({ level: minimumLevel = 'info', stream = process.stdout } = {}) {
  function writeEntry(level, message, fields) {
    if (LEVELS.indexOf(level) >= LEVELS.indexOf(minimumLevel)) {
      const entry = { time: new Date().toISOString(), level, message, ...fields };
      stream.write(`${JSON.stringify(entry)}\n`);
    }
  }

  return {
    info: (message, fields) => writeEntry('info', message, fields),
    warn: (message, fields) => writeEntry('warn', message, fields),
    error: (message, fields) => writeEntry('error', message, fields),
  };
}

/**
 * Returns the fields of `error` that are safe to log. The message is omitted, because parsers,
 * the database driver and SMS senders quote their input in it.
 */
export function describeError(error) {
  const cause = error?.parent ?? error?.cause;
  return { errorName: error?.name, errorCode: error?.code ?? cause?.code };
}

/** Returns the call sites in `error.stack`, without the message. */
export function getStackFrames(error) {
  return String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '));
}
