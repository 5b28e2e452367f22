import { ROUTES } from '../../../components/routes';
import { TabPage } from '../../../components/TabPage';
import { Card, MenuCard, MenuItem, Section, THEMES } from '../../../design-system';
import { LANGUAGES, useLocale } from '../../../i18n';
import { RemindersItem } from '../components/RemindersItem';
import { SalarySettingsCard } from '../components/SalarySettingsCard';
import { SettingSegments } from '../components/SettingSegments';

export function SettingsScreen({ navigation }) {
  const { t } = useLocale('settings');
  return (
    <TabPage caption={t('caption')} title={t('common:tab.Settings')}>
      <Card gap="lg">
        <SettingSegments name="language" values={['system', ...LANGUAGES]} />
        <SettingSegments name="theme" values={['system', ...Object.keys(THEMES)]} />
      </Card>
      <MenuCard>
        <RemindersItem />
      </MenuCard>
      <Section title={t('section.salary')}>
        <SalarySettingsCard />
      </Section>
      <Section title={t('section.data')}>
        <MenuCard>
          <MenuItem
            icon="privacy"
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
        </MenuCard>
      </Section>
    </TabPage>
  );
}
