import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items for the first render, then all in a background render. */
export function useProgressiveItems(items, initialCount) {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? items : items.slice(0, initialCount);
}
