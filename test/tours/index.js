import { accountTours } from './account';
import { homeTours } from './home';
import { practiceTours } from './practice';
import { progressTours } from './progress';
import { salaryTours } from './salary';
import { studyTours } from './study';

/**
 * Together the tours open every screen. The accessibility test, the screenshot script and the tap
 * benchmark all run them. A tour is `{ name, data, prepare?(app), run(app, capture) }`:
 * - `data` is 'none' (a first launch), 'empty' (just after onboarding) or 'filled' (any sample)
 * - `run` taps by translated name, and calls `capture(name)` at each state that is worth checking
 */
export const TOURS = [
  ...homeTours,
  ...practiceTours,
  ...studyTours,
  ...progressTours,
  ...salaryTours,
  ...accountTours,
];

export async function runTour(app, tour, { sample, capture }) {
  await tour.prepare?.(app);
  if (tour.data === 'none') await app.load({ backend: 'ok' });
  else await app.open({ backend: 'ok', ...(tour.data === 'filled' && { sample }) });
  await tour.run(app, capture);
}
