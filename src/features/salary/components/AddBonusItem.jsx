import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { MenuItem } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function AddBonusItem() {
  const { t } = useLocale('salary');
  const navigation = useNavigation();
  return (
    <MenuItem
      icon="add"
      title={t('bonus.add')}
      onPress={() => navigation.navigate(ROUTES.bonusEditor)}
    />
  );
}
