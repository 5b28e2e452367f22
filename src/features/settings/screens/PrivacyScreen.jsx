import { StackPage } from '../../../components/StackPage';
import { Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { PageIntroduction } from '../components/PageIntroduction';
import { PrivacyTopicCard } from '../components/PrivacyTopicCard';

export function PrivacyScreen() {
  const { t } = useLocale('settings');
  return (
    <StackPage title={t('privacy.title')}>
      <PageIntroduction
        icon="privacy"
        title={t('privacy.heading')}
        message={t('privacy.message')}
      />
      <Section title={t('privacy.exceptions')}>
        <PrivacyTopicCard topic="scan" icon="scan" />
        <PrivacyTopicCard topic="verification" icon="verified" />
        <PrivacyTopicCard topic="export" icon="export" />
      </Section>
      <Section title={t('privacy.also')}>
        <PrivacyTopicCard topic="speech" icon="speaker" />
        <PrivacyTopicCard topic="deletion" icon="delete" />
      </Section>
    </StackPage>
  );
}
