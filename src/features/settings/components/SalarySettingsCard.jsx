import { useNavigation } from '@react-navigation/native';
import { CurrencyItem } from '../../../components/CurrencyItem';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem, ToggleItem } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';

export function SalarySettingsCard() {
  const { t } = useLocale('settings');
  const navigation = useNavigation();
  const [birthYear] = useSetting('birthYear');
  const [isPeerCompareOn, setIsPeerCompareOn] = useSetting('peerCompare');
  return (
    <MenuCard>
      <CurrencyItem />
      <MenuItem
        icon="birthYear"
        title={t('common:birthYear.label')}
        value={birthYear === null ? t('notSet') : String(birthYear)}
        onPress={() => navigation.navigate(ROUTES.birthYear)}
      />
      <ToggleItem
        icon="peers"
        title={t('peerComparison.title')}
        subtitle={
          isPeerCompareOn && birthYear === null
            ? t('peerComparison.needsBirthYear')
            : t('peerComparison.subtitle')
        }
        isOn={isPeerCompareOn}
        onChange={setIsPeerCompareOn}
      />
    </MenuCard>
  );
}
