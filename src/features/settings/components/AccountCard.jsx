import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { selectDeletionStatus } from '../../../stores/account';
import { useDeletion } from '../deletion/useDeletion';

export function AccountCard() {
  const { t } = useLocale('settings');
  const navigation = useNavigation();
  const { requestDeletion } = useDeletion();
  const [isVerified] = useSetting('verifiedPhone');
  const isDeleting = useSelector(state => selectDeletionStatus(state) === 'running');
  return (
    <MenuCard>
      <MenuItem
        icon="verified"
        tone={isVerified ? 'success' : 'accent'}
        title={t('verification.title')}
        subtitle={isVerified ? t('verification.verified') : t('verification.notVerified')}
        onPress={() => navigation.navigate(ROUTES.verification)}
      />
      <MenuItem
        icon="delete"
        tone="danger"
        title={t('deletion.title')}
        subtitle={t('deletion.subtitle')}
        disabled={isDeleting}
        onPress={requestDeletion}
      />
    </MenuCard>
  );
}
