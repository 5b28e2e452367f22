import { ROUTES } from '../../../components/routes';
import { TabPage } from '../../../components/TabPage';
import { Card, MenuCard, MenuItem, Section, THEMES } from '../../../design-system';
import { LANGUAGES, useLocale } from '../../../i18n';
import { AccountCard } from '../components/AccountCard';
import { RemindersItem } from '../components/RemindersItem';
import { SalarySettingsCard } from '../components/SalarySettingsCard';
import { SettingSegments } from '../components/SettingSegments';

export function SettingsScreen({ navigation }) {
  const { t } = useLocale('settings');
  return (
    <TabPage caption={t('caption')} title={t('common:tab.Settings')}>
      <Card gap="lg">
        <SettingSegments
          name="language"
          label={t('language.label')}
          getValueLabel={value => t(`language.${value}`)}
          values={['system', ...LANGUAGES]}
        />
        <SettingSegments
          name="theme"
          label={t('theme.label')}
          getValueLabel={value => t(`theme.${value}`)}
          values={['system', ...Object.keys(THEMES)]}
        />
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
            icon="export"
            title={t('export.title')}
            subtitle={t('export.subtitle')}
            onPress={() => navigation.navigate(ROUTES.exportData)}
          />
          <MenuItem
            icon="restore"
            title={t('restore.title')}
            subtitle={t('restore.subtitle')}
            onPress={() => navigation.navigate(ROUTES.restoreData)}
          />
          <MenuItem
            icon="privacy"
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
        </MenuCard>
      </Section>
      <Section title={t('section.account')}>
        <AccountCard />
      </Section>
    </TabPage>
  );
}
