import { StackPage } from '../../../components/StackPage';
import { EmptyView, Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { TopicCard } from '../components/TopicCard';

const OUTGOING_TOPICS = [
  { name: 'scan', icon: 'scan' },
  { name: 'verification', icon: 'verified' },
  { name: 'export', icon: 'export' },
];
const OTHER_TOPICS = [
  { name: 'speech', icon: 'speaker' },
  { name: 'deletion', icon: 'delete' },
];

const renderTopic = ({ name, icon }) => (
  <TopicCard key={name} textKey={`privacy.${name}`} icon={icon} />
);

export function PrivacyScreen() {
  const { t } = useLocale('settings');
  return (
    <StackPage title={t('privacy.title')}>
      <EmptyView icon="privacy" title={t('privacy.heading')} message={t('privacy.message')} />
      <Section title={t('privacy.exceptions')}>{OUTGOING_TOPICS.map(renderTopic)}</Section>
      <Section title={t('privacy.also')}>{OTHER_TOPICS.map(renderTopic)}</Section>
    </StackPage>
  );
}
