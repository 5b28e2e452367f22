export const reviewFeature = {};
