import { useState } from 'react';
import { Button, Stack } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { usePayslipScan } from '../usePayslipScan';
import { PayslipCamera } from './PayslipCamera';
import { ScanNotice } from './ScanNotice';
import { ScanProgressCard } from './ScanProgressCard';

/** "Scan payslip" with its camera, progress and outcome. `children` are other ways to fill the form. */
export function PayslipScanner({ onRead, children }) {
  const { t } = useLocale('salary');
  const [unreadNames, setUnreadNames] = useState([]);
  const scan = usePayslipScan(payslip => {
    setUnreadNames(Object.keys(payslip).filter(name => payslip[name] === null));
    onRead(payslip);
  });

  if (scan.status === 'reading') {
    return <ScanProgressCard image={scan.image} onCancel={scan.cancelScan} />;
  }
  return (
    <Stack gap="sm">
      <Button
        kind="soft"
        icon="scan"
        label={t('scan.action')}
        isBusy={scan.status === 'connecting'}
        onPress={scan.startScan}
      />
      <ScanNotice status={scan.status} unreadNames={unreadNames} onPickPhoto={scan.pickPhoto} />
      {children}
      {scan.status === 'capturing' && (
        <PayslipCamera
          onShutterPress={scan.takePhoto}
          onError={scan.reportCameraError}
          onClose={scan.cancelScan}
        />
      )}
    </Stack>
  );
}
