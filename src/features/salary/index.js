export const salaryFeature = {};
