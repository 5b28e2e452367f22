import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { Button, EmptyView } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function NoRoundsView() {
  const { t } = useLocale('progress');
  const navigation = useNavigation();
  return (
    <EmptyView icon="progress" title={t('empty.title')} message={t('empty.message')}>
      <Button
        icon="comeback"
        label={t('common:skill.comeback')}
        onPress={() => navigation.navigate(ROUTES.quickComeback)}
      />
    </EmptyView>
  );
}
