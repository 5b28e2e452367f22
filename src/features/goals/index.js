export const goalsFeature = {};
