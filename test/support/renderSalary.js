import { saveBonus } from '../../src/stores/bonuses';
import { saveSalaryMonth, selectSortedSalaryMonths } from '../../src/stores/salaryMonths';
import { settingsChanged } from '../../src/stores/settings';
import { press, readStoredState, renderApp } from './renderApp';

/** Renders the app with the given records and settings, and opens the Salary tab. */
export async function renderSalary({ salaryMonths = [], bonuses = [], settings, ...options } = {}) {
  const actions = [
    ...salaryMonths.map(saveSalaryMonth),
    ...bonuses.map(saveBonus),
    settingsChanged(settings),
  ];
  const services = await renderApp({ ...options, actions });
  await press('Salary');
  return services;
}

export async function readStoredMonths(services) {
  return selectSortedSalaryMonths(await readStoredState(services));
}
