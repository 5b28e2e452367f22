import { createCollectionSlice } from './createCollectionSlice';

export const salaryMonthsSlice = createCollectionSlice('salaryMonths');

export const { selectAll: selectSalaryMonths } = salaryMonthsSlice.selectors;
