import { useNavigation } from '@react-navigation/native';
import { StackPage } from '../../../components/StackPage';
import { Button, EmptyView, useAnnouncement } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** The last state of a task's screen, with a button that closes it. */
export function SuccessPage({ pageTitle, icon, title, message, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  useAnnouncement(title);
  return (
    <StackPage
      title={pageTitle}
      footer={<Button label={t('action.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyView icon={icon} tone="success" title={title} message={message} />
      {children}
    </StackPage>
  );
}
