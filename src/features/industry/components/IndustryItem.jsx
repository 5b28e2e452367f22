import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { listQuizItems } from '../../../content/industries';
import { MenuItem, StatusTag } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useAnswerCounts } from '../useAnswerCounts';

export function IndustryItem({ industry }) {
  const { t } = useLocale('industry');
  const navigation = useNavigation();
  const items = listQuizItems(industry);
  const { understoodCount } = useAnswerCounts(items);
  const progress = t('understoodCount', { understoodCount, total: items.length });
  const progressTag = (
    <StatusTag
      label={`${understoodCount}/${items.length}`}
      tone={understoodCount === items.length ? 'success' : 'accent'}
    />
  );
  return (
    <MenuItem
      testID="industry-item"
      icon={industry.id}
      title={industry.name}
      subtitle={industry.tagline}
      accessibilityHint={`${industry.tagline}, ${progress}`}
      status={understoodCount > 0 ? progressTag : undefined}
      onPress={() => navigation.navigate(ROUTES.industry, { industryId: industry.id })}
    />
  );
}
