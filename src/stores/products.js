import { createSelector, nanoid } from '@reduxjs/toolkit';
import { toLocalDate } from '../domain/calendar';
import { sortBy } from '../domain/collections';
import { applyRead, applyReciteScore, applySummary, createProduct } from '../domain/product';
import { createCollectionSlice } from './createCollectionSlice';
import { markDrillFinished } from './finishedDrillDates';

export const productsSlice = createCollectionSlice('products');

const { saved: productSaved } = productsSlice.actions;

export const { removed: productRemoved } = productsSlice.actions;

export const { selectAll: selectProducts, selectById: selectProduct } = productsSlice.selectors;

/** The products in training, then those that are done, each newest first. */
export const selectOrderedProducts = createSelector([selectProducts], products => {
  const newestFirst = sortBy(products, product => product.startedAt, 'desc');
  return sortBy(newestFirst, product => Number(product.currentWeek === 'done'));
});

/** Creates a product, or renames and redescribes the one with `id`. */
export function saveProduct({ id = nanoid(), name, description }) {
  return (dispatch, getState) => {
    const existing = selectProduct(getState(), id);
    const product = existing
      ? { ...existing, name, description }
      : createProduct({ id, name, description, startedAt: toLocalDate(Date.now()) });
    dispatch(productSaved(product));
  };
}

function recordTask(productId, updateProduct) {
  return (dispatch, getState) => {
    const product = selectProduct(getState(), productId);
    if (!product) return;
    dispatch(productSaved(updateProduct(product)));
    dispatch(markDrillFinished());
  };
}

export function saveSummary(productId, summary) {
  return recordTask(productId, product => applySummary(product, summary));
}

export function recordRead(productId) {
  return recordTask(productId, applyRead);
}

export function recordReciteScore(productId, score) {
  return recordTask(productId, product => applyReciteScore(product, score));
}
