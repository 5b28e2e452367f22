import { Button, Row } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function BuilderFooter({ isSaved, canSave, onStepBack, onSave, onReadAloud }) {
  const { t } = useLocale('situation');
  return (
    <Row align="stretch">
      <Button
        fill
        kind="soft"
        icon="undo"
        label={t('question.stepBack.confirm')}
        onPress={onStepBack}
      />
      {isSaved ? (
        <Button fill icon="speaker" label={t('readAloud')} onPress={onReadAloud} />
      ) : (
        <Button fill label={t('common:action.save')} disabled={!canSave} onPress={onSave} />
      )}
    </Row>
  );
}
