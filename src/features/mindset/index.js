export const mindsetFeature = {};
