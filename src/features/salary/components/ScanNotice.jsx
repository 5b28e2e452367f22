import { Button, Notice } from '../../../design-system';
import { useServices } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';

const NOTICE_BY_STATUS = {
  read: { tone: 'success' },
  partlyRead: { tone: 'success' },
  failed: { tone: 'danger' },
  cameraDenied: { tone: 'warning', offersSettings: true, offersPhotos: true },
  cameraUnavailable: { tone: 'warning', offersPhotos: true },
  photosDenied: { tone: 'warning', offersSettings: true },
};

/** The outcome of a scan, with what the user can do next. Other statuses show nothing. */
export function ScanNotice({ status, unreadNames, onPickPhoto }) {
  const { t } = useLocale('salary');
  const { system } = useServices();
  if (!NOTICE_BY_STATUS[status]) return null;

  const { tone, offersSettings, offersPhotos } = NOTICE_BY_STATUS[status];
  const unreadFields = unreadNames.map(name => t(`field.${name}`)).join(t('scan.listSeparator'));
  return (
    <Notice tone={tone} message={t(`scan.status.${status}`, { unreadFields })}>
      {(offersSettings || offersPhotos) && (
        <>
          {offersSettings && (
            <Button
              kind="link"
              size="compact"
              label={t('common:action.openSettings')}
              onPress={() => system.openSettings()}
            />
          )}
          {offersPhotos && (
            <Button
              size="compact"
              icon="photo"
              label={t('scan.choosePhoto')}
              onPress={onPickPhoto}
            />
          )}
        </>
      )}
    </Notice>
  );
}
