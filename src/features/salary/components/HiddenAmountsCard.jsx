import { Button, Card, EmptyView } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** Stands in for an editor's amount fields until the user asks to see them. */
export function HiddenAmountsCard({ onShow }) {
  const { t } = useLocale('salary');
  return (
    <Card>
      <EmptyView icon="hide" title={t('hidden.title')} message={t('hidden.message')}>
        <Button kind="soft" label={t('hidden.show')} onPress={onShow} />
      </EmptyView>
    </Card>
  );
}
