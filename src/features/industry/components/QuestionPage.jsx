import { StyleSheet } from 'react-native';
import { StackPage } from '../../../components/StackPage';
import {
  Button,
  Card,
  Disclosure,
  FadeIn,
  IconAction,
  IconTile,
  Meter,
  Row,
  spacing,
  Stack,
  Typography,
  useAnnouncement,
} from '../../../design-system';
import { useLocale } from '../../../i18n';

export function QuestionPage({ book, itemIndex, onAnswer, onUndo }) {
  const { t } = useLocale('industry');
  const { id, prompt, explanation } = book.quizItems[itemIndex];
  const total = book.quizItems.length;
  const position = t('common:position', { position: itemIndex + 1, total });
  useAnnouncement(`${position}. ${prompt}`);

  const footer = (
    <Row align="stretch">
      <Button
        fill
        size="thumb"
        kind="outline"
        label={t('quiz.dontUnderstand')}
        onPress={() => onAnswer(false)}
      />
      <Button fill size="thumb" label={t('quiz.understand')} onPress={() => onAnswer(true)} />
    </Row>
  );
  return (
    <StackPage
      title={t('quiz.title')}
      subtitle={book.title}
      headerAction={
        itemIndex > 0 && <IconAction icon="undo" label={t('quiz.undo')} onPress={onUndo} />
      }
      footer={footer}
    >
      <Row>
        <Stack fill>
          <Meter ratio={(itemIndex + 1) / total} />
        </Stack>
        <Typography variant="tag" color="muted">
          {position}
        </Typography>
      </Row>
      <FadeIn key={id} style={styles.question}>
        <Card style={styles.prompt}>
          <IconTile icon={book.industry.id} />
          <Typography color="muted" align="center">
            {t('quiz.instruction')}
          </Typography>
          <Typography variant="heading" align="center" role="heading" aria-level={2}>
            {prompt}
          </Typography>
        </Card>
        <Card style={styles.explanation}>
          <Disclosure label={t('quiz.explanation')}>
            <Typography variant="reading" style={styles.explanationText}>
              {explanation}
            </Typography>
          </Disclosure>
        </Card>
      </FadeIn>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: spacing.md },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  explanation: { paddingVertical: spacing.xs },
  explanationText: { paddingBottom: spacing.sm },
});
