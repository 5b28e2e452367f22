export const industryFeature = {};
