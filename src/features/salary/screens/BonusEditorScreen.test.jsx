import { screen } from '@testing-library/react-native';
import { press, readStoredState, typeText } from '../../../../test/support/renderApp';
import { renderSalary } from '../../../../test/support/renderSalary';
import { createBonus } from '../../../../test/support/salaryRecords';
import { selectBonuses } from '../../../stores/bonuses';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) }));

const SUMMER_BONUS = createBonus('2026-06', 400_000, { label: 'Summer', gross: 500_000 });

const readStoredBonuses = async services => selectBonuses(await readStoredState(services));

async function openEditor(buttonName, settings) {
  const services = await renderSalary({ bonuses: [SUMMER_BONUS], settings });
  await press(buttonName);
  return services;
}

test('a month can have a second bonus', async () => {
  const services = await openEditor('Add bonus');
  await typeText('Month', 'June 2026');
  await typeText('Take-home', '5万');
  await press('Save');

  expect(await readStoredBonuses(services)).toEqual([
    SUMMER_BONUS,
    createBonus('2026-06', 50_000, { id: expect.any(String) }),
  ]);
});

test('a bonus needs its take-home', async () => {
  await openEditor('Add bonus');
  await typeText('Gross', '500000');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the take-home amount.');
});

test('an edit keeps the fields that were not changed', async () => {
  const services = await openEditor(/Summer/);
  await typeText('Name', ' Mid-year ');
  await press('Save');

  expect(await readStoredBonuses(services)).toEqual([{ ...SUMMER_BONUS, label: 'Mid-year' }]);
});

test('a confirmed deletion removes the bonus', async () => {
  const services = await openEditor(/Summer/);
  await press('Delete');
  await press('Delete');

  expect(await readStoredBonuses(services)).toEqual([]);
});

test('with amounts hidden, an opened bonus is masked until the user asks', async () => {
  await openEditor(/Summer/, { hideAmounts: true });
  expect(screen.queryByDisplayValue('400,000')).toBeNull();

  await press('Show amounts');
  expect(screen.getByDisplayValue('400,000')).toBeVisible();
});
