export const settingsFeature = {};
