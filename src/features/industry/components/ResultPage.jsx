import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { ScoreCard } from '../../../components/ScoreCard';
import { StackPage } from '../../../components/StackPage';
import { Button, Row, Section } from '../../../design-system';
import { indexById, sortBy } from '../../../domain/collections';
import { getQuizScore } from '../../../domain/quiz';
import { toWholePercent } from '../../../domain/score';
import { useLocale } from '../../../i18n';
import { describeAnswer } from '../describeAnswer';
import { ExplanationCard } from './ExplanationCard';

export function ResultPage({ book, answers }) {
  const { t } = useLocale('industry');
  const navigation = useNavigation();
  const itemsById = indexById(book.quizItems);
  const queuedCount = answers.filter(answer => !answer.understood).length;

  function renderAnswer({ itemId, understood }) {
    const { labelKey, ...tag } = describeAnswer(understood);
    return (
      <ExplanationCard key={itemId} item={itemsById[itemId]} tag={{ ...tag, label: t(labelKey) }} />
    );
  }

  const footer = (
    <Row align="stretch">
      {queuedCount > 0 && (
        <Button
          fill
          kind="soft"
          label={t('common:screen.reviewQueue')}
          onPress={() => navigation.popTo(ROUTES.reviewQueue)}
        />
      )}
      <Button fill label={t('common:action.done')} onPress={() => navigation.goBack()} />
    </Row>
  );
  return (
    <StackPage title={t('result.title')} subtitle={book.title} footer={footer}>
      <ScoreCard
        title={t('result.score')}
        value={`${toWholePercent(getQuizScore(answers))}%`}
        message={queuedCount > 0 ? t('queue.count', { count: queuedCount }) : t('queue.none')}
        color={queuedCount > 0 ? 'accent' : 'success'}
      />
      <Section title={t('result.explanations')}>
        {sortBy(answers, answer => Number(answer.understood)).map(renderAnswer)}
      </Section>
    </StackPage>
  );
}
