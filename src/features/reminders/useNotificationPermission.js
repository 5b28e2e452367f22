import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';

/**
 * Tracks the notification permission, which can change while the app is in the background.
 * `requestPermission` resolves to whether it was granted.
 */
export function useNotificationPermission() {
  const { reminders } = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  // A failed check counts as a missing permission: device settings are the remedy for both.
  useEffect(() => {
    if (isForeground) reminders.hasPermission().then(setIsGranted, () => setIsGranted(false));
  }, [reminders, isForeground]);

  async function requestPermission() {
    const isNowGranted = await reminders.requestPermission().catch(() => false);
    setIsGranted(isNowGranted);
    setWasRequested(true);
    return isNowGranted;
  }

  return { isGranted, wasRequested, requestPermission };
}
