import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { TEST_APP_SECRET } from './testConfig.js';
import { waitUntil } from './waitUntil.js';

export const RELEASE_ENTRY_URL = new URL('../../index.js', import.meta.url);
export const DEV_ENTRY_URL = new URL('../../../dev/server/index.mjs', import.meta.url);

/** Runs the entry point at `entryUrl` as a child process on a free loopback port. */
export function spawnServer(entryUrl, environment) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      APP_SECRET: TEST_APP_SECRET,
      // An empty value takes precedence over a real gateway in server/.env.
      SMS_GATEWAY_URL: '',
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    });
  }

  /** Returns the match of `pattern` in the process's output. */
  function waitForOutput(pattern) {
    return waitUntil(() => {
      if (!pattern.test(output) && child.exitCode !== null) {
        throw new Error(`Server exited with code ${child.exitCode}:\n${output}`);
      }
      return output.match(pattern);
    });
  }

  return {
    exitCode,
    getOutput: () => output,
    waitForOutput,
    async waitForUrl() {
      const [, port] = await waitForOutput(/"Server is listening","port":(\d+)/);
      return `http://127.0.0.1:${port}`;
    },
    /** Sends SIGTERM and returns the exit code. */
    terminate() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
