import fc from 'fast-check';
import { installSample } from '../../dev/samples';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { userActionArbitrary } from '../support/userActions';
import { Simulation } from './Simulation';

const START_TIME = new Date(2027, 0, 29, 21);
const SEQUENCE_COUNT = 1000;
const MIN_EVENT_COUNT = 100;

const faultArbitrary = fc.option(
  fc.record({
    type: fc.constantFrom('failWrite', 'failRead', 'fillDisk', 'killBefore', 'killAfter'),
    callIndex: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  }),
  { freq: 2 },
);

function createStepArbitrary(weight, type, options) {
  const network = fc.constantFrom('online', 'offline', 'replyLost');
  const arbitrary = fc.record({
    type: fc.constant(type),
    fault: faultArbitrary,
    network,
    ...options,
  });
  return { weight, arbitrary };
}

const stepsArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(28, 'act', { action: userActionArbitrary, waitsForSave: fc.boolean() }),
    createStepArbitrary(3, 'exportData'),
    createStepArbitrary(3, 'restore'),
    createStepArbitrary(3, 'verify'),
    createStepArbitrary(3, 'deleteAccount', { erasesNewData: fc.boolean() }),
    createStepArbitrary(1, 'cancelDeletion'),
    createStepArbitrary(1, 'waitForRetry'),
    createStepArbitrary(1, 'closeApp'),
  ),
  { maxLength: 50, size: 'max' },
);

test('what was shown as saved survives any storage failure or kill, and nothing is half applied', async () => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['setImmediate'] });
  const demoStorage = createMemoryStorage();
  await installSample(demoStorage, 'demo', 'ja');
  const totalCounts = {};

  async function runSequence(steps, startsWithData) {
    jest.clearAllTimers();
    jest.setSystemTime(START_TIME);
    const simulation = new Simulation(startsWithData ? Object.fromEntries(demoStorage.values) : {});
    await simulation.launch();
    for (const step of steps) await simulation.runStep(step);
    await simulation.relaunch();
    for (const [name, count] of Object.entries(simulation.counts)) {
      totalCounts[name] = (totalCounts[name] ?? 0) + count;
    }
  }

  const hasDataArbitrary = fc.noBias(fc.constantFrom(false, false, false, true));
  await fc.assert(fc.asyncProperty(stepsArbitrary, hasDataArbitrary, runSequence), {
    seed: 20_270_129,
    numRuns: SEQUENCE_COUNT,
  });

  // Guards against sequences that stop reaching the failures.
  expect(Math.min(...Object.values(totalCounts))).toBeGreaterThan(MIN_EVENT_COUNT);
}, 300_000);
