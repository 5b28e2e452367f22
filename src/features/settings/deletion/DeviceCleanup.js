import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useSetting } from '../../../hooks/useSetting';
import { clearCachedFiles, clearDeviceServices } from '../../../stores/accountDeletion';

/**
 * Clears what lives outside storage whenever the app is not onboarded: after a deletion, after a
 * deletion that was interrupted, and after a reinstall, which the iOS keychain survives.
 * Otherwise it clears only the cache, where a scan that was killed leaves its photo.
 */
export function DeviceCleanup() {
  const dispatch = useDispatch();
  const [isOnboarded] = useSetting('onboarded');

  useEffect(() => {
    dispatch(isOnboarded ? clearCachedFiles() : clearDeviceServices());
  }, [dispatch, isOnboarded]);

  return null;
}
