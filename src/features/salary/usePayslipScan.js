import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../../design-system';
import { useDialog } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../i18n';

const STATUS_BY_CAMERA_PERMISSION = {
  granted: 'capturing',
  denied: 'cameraDenied',
  unavailable: 'cameraUnavailable',
};

/**
 * Runs a payslip scan and passes the fields to `onRead`. `status` is one of:
 * - in progress: 'connecting', 'choosing', 'capturing', 'reading' (with the `image`)
 * - finished: 'idle', 'read', 'partlyRead', 'failed', 'cameraDenied', 'cameraUnavailable',
 *   'photosDenied'
 */
export function usePayslipScan(onRead) {
  const { t } = useLocale('salary');
  const { backend, camera, photos } = useServices();
  const { choose } = useDialog();
  const [state, setState] = useState({ status: 'idle' });
  const controllerRef = useRef(null);

  const cancelScan = useCallback(() => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => cancelScan, [cancelScan]));

  /** Runs `task(signal)`, which resolves to the next status, in place of any running task. */
  async function runTask(task) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const status = await task(signal).catch(() => 'failed');
    if (!signal.aborted) setState({ status });
  }

  async function readImage(image, signal) {
    try {
      if (signal.aborted) return 'idle';
      setState({ status: 'reading', image });
      const payslip = await backend.scanPayslip(image, { signal });
      if (signal.aborted) return 'idle';
      const values = Object.values(payslip);
      if (values.every(value => value === null)) return 'failed';
      onRead(payslip);
      return values.includes(null) ? 'partlyRead' : 'read';
    } finally {
      photos.discardImage(image).catch(() => showToast(t('scan.discardFailed'), 'warning'));
    }
  }

  async function readPickedImage(signal) {
    setState({ status: 'choosing' });
    const { status, image } = await photos.pickImage();
    if (status === 'picked') return readImage(image, signal);
    return status === 'denied' ? 'photosDenied' : 'idle';
  }

  async function chooseSource(signal) {
    setState({ status: 'connecting' });
    await backend.checkHealth();
    if (signal.aborted) return 'idle';
    setState({ status: 'choosing' });
    const source = await choose({
      title: t('scan.sourceTitle'),
      message: t('scan.privacy'),
      actions: [
        { value: 'camera', icon: 'camera', label: t('scan.useCamera') },
        { value: 'photos', icon: 'photo', label: t('scan.choosePhoto'), kind: 'soft' },
      ],
    });
    if (source === 'camera') return STATUS_BY_CAMERA_PERMISSION[await camera.requestPermission()];
    return source === 'photos' ? readPickedImage(signal) : 'idle';
  }

  return {
    ...state,
    cancelScan,
    startScan: () => runTask(chooseSource),
    pickPhoto: () => runTask(readPickedImage),
    /** `capturePhoto` resolves to the image to read. */
    takePhoto: capturePhoto => runTask(async signal => readImage(await capturePhoto(), signal)),
    reportCameraError: () => runTask(async () => 'cameraUnavailable'),
  };
}
