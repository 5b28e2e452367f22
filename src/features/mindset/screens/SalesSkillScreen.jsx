import { ArticleSection } from '../../../components/ArticleSection';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { getTheoryPages } from '../../../content/theory';
import { Card, IconTile, MenuCard, MenuItem, Section, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function SalesSkillScreen({ navigation }) {
  const { t, language } = useLocale('mindset');
  const { lead, sections } = getTheoryPages(language).salesSkill;
  return (
    <StackPage title={t('common:screen.salesSkill')}>
      <Card>
        <IconTile icon="idea" />
        <Typography variant="spokenStrong">{lead}</Typography>
      </Card>
      {sections.map(({ id, heading, paragraphs }) => (
        <ArticleSection key={id} heading={heading} paragraphs={paragraphs} />
      ))}
      <Section title={t('readNext')}>
        <MenuCard>
          <MenuItem
            icon="layers"
            title={t('common:screen.salesOs')}
            subtitle={t('learn:about.salesOs')}
            onPress={() => navigation.navigate(ROUTES.salesOs)}
          />
        </MenuCard>
      </Section>
    </StackPage>
  );
}
