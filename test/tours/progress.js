export const progressTours = [];
