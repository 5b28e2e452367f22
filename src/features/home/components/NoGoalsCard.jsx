import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectGoals } from '../../../stores/goals';

export function NoGoalsCard() {
  const { t } = useLocale('home');
  const navigation = useNavigation();
  const hasEarlierGoals = useSelector(state => selectGoals(state).length > 0);
  return (
    <MenuCard>
      <MenuItem
        icon="goal"
        title={hasEarlierGoals ? t('goals.setNext') : t('goals.setFirst')}
        subtitle={t('goals.setHint')}
        onPress={() => navigation.navigate(ROUTES.goalEditor)}
      />
    </MenuCard>
  );
}
