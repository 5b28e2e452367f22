import { useState } from 'react';

const STEP_COUNT = 25;

/**
 * Returns `[ratio, runWithProgress]`. `runWithProgress(task)` resolves to `task(onProgress)`, and
 * `ratio` is null while no task runs. It moves in steps, so that most reports cause no render.
 */
export function useProgress() {
  const [ratio, setRatio] = useState(null);

  async function runWithProgress(task) {
    setRatio(0);
    try {
      return await task(exactRatio => setRatio(Math.floor(exactRatio * STEP_COUNT) / STEP_COUNT));
    } finally {
      setRatio(null);
    }
  }

  return [ratio, runWithProgress];
}
