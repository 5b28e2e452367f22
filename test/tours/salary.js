export const salaryTours = [];
