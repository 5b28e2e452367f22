import { StackPage } from '../../../components/StackPage';
import { listIndustries } from '../../../content/industries';
import { MenuCard, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { IndustryItem } from '../components/IndustryItem';
import { ShortcutsCard } from '../components/ShortcutsCard';

export function IndustriesScreen() {
  const { t, language } = useLocale('industry');
  return (
    <StackPage title={t('common:skill.industry')}>
      <Typography color="muted">{t('introduction')}</Typography>
      <ShortcutsCard />
      <MenuCard>
        {listIndustries(language).map(industry => (
          <IndustryItem key={industry.id} industry={industry} />
        ))}
      </MenuCard>
    </StackPage>
  );
}
