export const studyLogFeature = {};
