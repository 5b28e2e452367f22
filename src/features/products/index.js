export const productsFeature = {};
