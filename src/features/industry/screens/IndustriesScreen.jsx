import { StackPage } from '../../../components/StackPage';
import { listIndustries } from '../../../content/industries';
import { MenuCard, Typography } from '../../../design-system';
import { useProgressiveItems } from '../../../hooks/useProgressiveItems';
import { useLocale } from '../../../i18n';
import { IndustryItem } from '../components/IndustryItem';
import { ShortcutsCard } from '../components/ShortcutsCard';

const INITIAL_ROW_COUNT = 5;

export function IndustriesScreen() {
  const { t, language } = useLocale('industry');
  const industries = useProgressiveItems(listIndustries(language), INITIAL_ROW_COUNT);
  return (
    <StackPage title={t('common:skill.industry')}>
      <Typography color="muted">{t('introduction')}</Typography>
      <ShortcutsCard />
      <MenuCard>
        {industries.map(industry => (
          <IndustryItem key={industry.id} industry={industry} />
        ))}
      </MenuCard>
    </StackPage>
  );
}
