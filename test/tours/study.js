export const studyTours = [];
