import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useStudyClock } from '../../hooks/useStudyClock';
import { selectProduct } from '../../stores/products';

/**
 * Returns a product and logs the screen's time to it. After a deletion it returns the last version,
 * so that the screen keeps its content while it slides away.
 */
export function useStudiedProduct(productId) {
  const storedProduct = useSelector(state => selectProduct(state, productId));
  const [lastProduct, setLastProduct] = useState(storedProduct);
  if (storedProduct && storedProduct !== lastProduct) setLastProduct(storedProduct);
  useStudyClock({ skillId: 'product', refId: productId });
  return storedProduct ?? lastProduct;
}
