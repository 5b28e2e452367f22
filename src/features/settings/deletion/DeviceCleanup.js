import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useSetting } from '../../../hooks/useSetting';
import { clearDeviceServices } from '../../../stores/accountDeletion';

/**
 * Clears what lives outside storage whenever the app is not onboarded: after a deletion, after a
 * deletion that was interrupted, and after a reinstall, which the iOS keychain survives.
 */
export function DeviceCleanup() {
  const dispatch = useDispatch();
  const [isOnboarded] = useSetting('onboarded');

  useEffect(() => {
    if (!isOnboarded) dispatch(clearDeviceServices());
  }, [dispatch, isOnboarded]);

  return null;
}
