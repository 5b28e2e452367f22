import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { selectPendingDeletion } from '../../../stores/account';
import { useDeletion } from './useDeletion';

/** Retries a pending deletion at launch. */
export function DeletionRetry() {
  const store = useStore();
  const { retryDeletion } = useDeletion();
  const handlePendingDeletion = useEffectEvent(retryDeletion);

  useEffect(() => {
    if (selectPendingDeletion(store.getState())) handlePendingDeletion();
  }, [store]);

  return null;
}
