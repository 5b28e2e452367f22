import { REQUIRED_READ_COUNT } from '../../domain/product';

/** Formats as "2 of 3 reads" or, past the required number, as "5 reads". */
export function formatReadCount(t, readCount) {
  return readCount > REQUIRED_READ_COUNT
    ? t('products:read.total', { readCount })
    : t('products:read.progress', { readCount, requiredCount: REQUIRED_READ_COUNT });
}
