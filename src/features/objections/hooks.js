import { useDeferredValue, useMemo } from 'react';
import { isAnswered } from '../../domain/replies';
import { normalizeForSearch } from '../../domain/text';

// Records are immutable, so each one is normalised once however many searches run.
const searchTextByObjection = new WeakMap();

function getSearchText(objection) {
  if (!searchTextByObjection.has(objection)) {
    const text = normalizeForSearch(`${objection.customerLine}\n${objection.reply}`);
    searchTextByObjection.set(objection, text);
  }
  return searchTextByObjection.get(objection);
}

/** Returns the objections that contain every word of `query`. `filter` is 'all' or 'unanswered'. */
export function useMatchingObjections(objections, query, filter) {
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => {
    const words = normalizeForSearch(deferredQuery).split(/\s+/).filter(Boolean);
    return objections
      .filter(objection => filter === 'all' || !isAnswered(objection))
      .filter(objection => words.every(word => getSearchText(objection).includes(word)));
  }, [objections, deferredQuery, filter]);
}
