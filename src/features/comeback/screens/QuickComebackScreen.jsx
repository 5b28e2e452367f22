import { useSelector } from 'react-redux';
import { StackPage } from '../../../components/StackPage';
import { EmptyView } from '../../../design-system';
import { MIN_REPLY_COUNT } from '../../../domain/comeback';
import { useStudyClock } from '../../../hooks/useStudyClock';
import { useLocale } from '../../../i18n';
import { selectCourseReplies } from '../../../stores/replies';
import { selectCourse } from '../../../stores/settings';
import { Introduction } from '../components/Introduction';
import { Prompt } from '../components/Prompt';
import { Reveal } from '../components/Reveal';
import { RoundTrack } from '../components/RoundTrack';
import { Score } from '../components/Score';
import { SessionControls } from '../components/SessionControls';
import { useComebackSession } from '../hooks';

export function QuickComebackScreen({ route }) {
  const { t } = useLocale('comeback');
  const course = useSelector(selectCourse);
  const canStart = useSelector(state => selectCourseReplies(state).length >= MIN_REPLY_COUNT);
  const session = useComebackSession({
    startImmediately: canStart && route.params?.startImmediately,
  });
  const { stage, prompt, results } = session;
  useStudyClock({ skillId: 'comeback', course, isEnabled: stage !== 'idle' });

  return (
    <StackPage
      title={t('common:skill.comeback')}
      subtitle={t(`common:course.${course}`)}
      footer={canStart && <SessionControls session={session} />}
    >
      {stage !== 'idle' && stage !== 'finished' && (
        <RoundTrack results={results} position={results.length + (stage === 'revealed' ? 0 : 1)} />
      )}
      {stage === 'idle' && <Introduction canStart={canStart} />}
      {stage === 'starting' && (
        <EmptyView icon="comeback" title={t('getReady')} message={t('introduction.title')} />
      )}
      {stage === 'prompt' && <Prompt prompt={prompt} />}
      {stage === 'voided' && (
        <EmptyView icon="pause" title={t('voided.title')} message={t('voided.message')} />
      )}
      {stage === 'revealed' && <Reveal result={results[results.length - 1]} />}
      {stage === 'finished' && <Score results={results} />}
    </StackPage>
  );
}
