import { useCallback, useEffect, useState } from 'react';
import { openStore } from '../stores/openStore';
import { StorageError } from '../stores/persistence/StorageError';

/** Opens the store. `failureCode` is a StorageError code or 'read_failed'. */
export function useLaunch(services) {
  const [result, setResult] = useState({ store: null, failureCode: null });

  const loadStore = useCallback(async () => {
    try {
      setResult({ store: await openStore(services), failureCode: null });
    } catch (error) {
      const failureCode = error instanceof StorageError ? error.code : 'read_failed';
      setResult({ store: null, failureCode });
    }
  }, [services]);

  useEffect(() => {
    loadStore();
  }, [loadStore]);

  function retryLaunch() {
    // Removing the recovery screen prevents a second tap from opening a second store.
    setResult({ store: null, failureCode: null });
    loadStore();
  }

  return { ...result, retryLaunch };
}
