import { StackPage } from '../../../components/StackPage';
import { EmptyView, MenuCard, MenuItem, Notice, Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { SuccessPage } from '../components/SuccessPage';
import { BackupSummary } from './BackupSummary';
import { describeRefusal } from './describeRefusal';
import { RestoreControls } from './RestoreControls';
import { useRestore } from './useRestore';

const STEPS = ['choose', 'check', 'replace'];

export function RestoreScreen() {
  const { t } = useLocale('settings');
  const restore = useRestore();
  const { status, error, fileName, backup } = restore.selection;

  if (status === 'restored') {
    return (
      <SuccessPage
        pageTitle={t('restore.title')}
        icon="success"
        title={t('restore.doneTitle')}
        message={t('restore.doneMessage')}
      >
        <BackupSummary fileName={fileName} backup={backup} />
      </SuccessPage>
    );
  }

  return (
    <StackPage title={t('restore.title')} footer={<RestoreControls restore={restore} />}>
      {status === 'none' && (
        <>
          <EmptyView icon="restore" title={t('restore.heading')} message={t('restore.message')} />
          <MenuCard>
            {STEPS.map((step, index) => (
              <MenuItem
                key={step}
                number={index + 1}
                title={t(`restore.step.${step}.title`)}
                subtitle={t(`restore.step.${step}.subtitle`)}
              />
            ))}
          </MenuCard>
        </>
      )}
      {error && (
        <>
          <EmptyView
            icon="document"
            tone="danger"
            title={t('restore.refusedTitle')}
            message={t('restore.unchanged')}
          />
          <Notice tone="danger" message={describeRefusal(t, error)} />
        </>
      )}
      {backup && (
        <Section title={t('restore.contents')}>
          <BackupSummary fileName={fileName} backup={backup} />
        </Section>
      )}
    </StackPage>
  );
}
