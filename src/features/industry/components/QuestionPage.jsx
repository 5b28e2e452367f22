import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { LabelledMeter } from '../../../components/LabelledMeter';
import { StackPage } from '../../../components/StackPage';
import {
  Button,
  Card,
  Disclosure,
  FadeIn,
  IconAction,
  IconTile,
  Row,
  spacing,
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

  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [id]);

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
      scrollRef={scrollRef}
    >
      <LabelledMeter ratio={(itemIndex + 1) / total} label={position} />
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
