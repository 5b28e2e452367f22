export const progressFeature = {};
