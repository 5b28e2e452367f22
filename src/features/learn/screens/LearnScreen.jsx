import { CourseSwitch } from '../../../components/CourseSwitch';
import { ROUTES } from '../../../components/routes';
import { TabPage } from '../../../components/TabPage';
import { MenuCard, MenuItem, Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { DrillGrid } from '../components/DrillGrid';
import { SituationCard } from '../components/SituationCard';

export function LearnScreen({ navigation }) {
  const { t } = useLocale('learn');

  function renderLink(name, icon, route) {
    return (
      <MenuItem
        icon={icon}
        title={t(`common:screen.${name}`)}
        subtitle={t(`about.${name}`)}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <TabPage caption={t('caption')} title={t('common:tab.Learn')}>
      <CourseSwitch />
      <SituationCard />
      <DrillGrid />
      <Section title={t('section.field')}>
        <MenuCard>
          {renderLink('addObjection', 'add', ROUTES.objectionEditor)}
          {renderLink('objections', 'objection', ROUTES.objections)}
          {renderLink('progress', 'progress', ROUTES.progress)}
        </MenuCard>
      </Section>
      <Section title={t('section.foundations')}>
        <MenuCard>
          {renderLink('mindset', 'mindset', ROUTES.mindset)}
          {renderLink('salesSkill', 'idea', ROUTES.salesSkill)}
          {renderLink('salesOs', 'layers', ROUTES.salesOs)}
        </MenuCard>
      </Section>
    </TabPage>
  );
}
