import { screen } from '@testing-library/react-native';
import { buildSteps } from '../../../../test/support/practiceActions';
import {
  advanceTime,
  press,
  readStoredLog,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';
import { saveFlowDraft } from '../../../stores/flows';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) });
  const draft = { course: 'appointment', phase: 1, steps: buildSteps().slice(0, 1) };
  services = await renderApp({ actions: [saveFlowDraft(draft)] });
  for (const name of ['Learn', 'Situation practice', 'Refusal to talk']) await press(name);
});

async function rewordReply(reply) {
  await press('Edit wording');
  await typeText('Your reply', reply);
  await press('Save');
}

test('a flow cannot be saved before it reaches an end', () => {
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a reply over 500 characters is refused', async () => {
  await rewordReply('a'.repeat(501));

  expect(screen.getByText(/at most 500 characters/)).toBeVisible();
});

test("stepping back over the user's own wording asks first", async () => {
  await rewordReply('In my own words');
  await press('Step back');

  expect(screen.getByText('Remove this reply?')).toBeVisible();
});

test('time in the builder and the wording editor is logged once', async () => {
  await advanceTime(40_000);
  await press('Edit wording');
  await advanceTime(40_000);
  await press('Back');
  await press('Back');

  expect(await readStoredLog(services, 'sessions', '2027-01')).toMatchObject([
    { skillId: 'situation', seconds: 80 },
  ]);
});
