export const stepsFeature = {};
