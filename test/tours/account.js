export const accountTours = [];
