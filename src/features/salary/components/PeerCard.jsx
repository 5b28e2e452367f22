import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem, ToggleItem } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { PeerResult } from './PeerResult';

export const PeerCard = memo(({ salaryMonths }) => {
  const { t } = useLocale('salary');
  const navigation = useNavigation();
  const [isEnabled, setIsEnabled] = useSetting('peerCompare');
  const [birthYear] = useSetting('birthYear');
  return (
    <MenuCard>
      <ToggleItem
        icon="peers"
        title={t('peer.title')}
        subtitle={t('peer.subtitle')}
        isOn={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && <PeerResult salaryMonths={salaryMonths} birthYear={birthYear} />}
      {isEnabled && (
        <MenuItem
          icon="birthYear"
          title={t('common:birthYear.label')}
          value={birthYear ?? t('peer.notSet')}
          onPress={() => navigation.navigate(ROUTES.birthYear)}
        />
      )}
    </MenuCard>
  );
});
