import { RecognizerError } from '../RecognizerError.js';

function ignoreSignal() {}

function serializeError(error) {
  if (error instanceof RecognizerError) {
    return { code: error.code, message: error.message };
  }
  // An unexpected error's message could quote recognized text, so only its frames are reported.
  const frames = String(error.stack)
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return { code: 'worker_crashed', message: [`Task threw ${error.name}`, ...frames].join('\n') };
}

/**
 * The child process's side of the worker pool. `createHandler` resolves to the function that
 * turns one task's input into its result.
 */
export async function serveTasks(createHandler) {
  // A signal sent to the whole process group must not abort the scans that the server is draining.
  process.on('SIGINT', ignoreSignal);
  process.on('SIGTERM', ignoreSignal);
  process.on('disconnect', () => process.exit());

  const handleTask = await createHandler();
  const sendMessage = message => process.connected && process.send(message);
  process.on('message', async ({ input }) => {
    try {
      sendMessage({ type: 'result', result: await handleTask(input) });
    } catch (error) {
      sendMessage({ type: 'error', error: serializeError(error) });
    }
  });
  sendMessage({ type: 'ready' });
}
