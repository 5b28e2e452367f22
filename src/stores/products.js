import { createCollectionSlice } from './createCollectionSlice';

export const productsSlice = createCollectionSlice('products');

export const { selectAll: selectProducts } = productsSlice.selectors;
