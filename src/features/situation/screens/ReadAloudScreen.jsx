import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PlayerPage } from '../../../components/player/PlayerPage';
import { ROUTES } from '../../../components/routes';
import { Button } from '../../../design-system';
import { PHASES } from '../../../domain/catalog';
import { getFlowId } from '../../../domain/flow';
import { toConversationLines } from '../../../domain/playback';
import { useStudyClock } from '../../../hooks/useStudyClock';
import { useLocale } from '../../../i18n';
import { selectCourseReplies } from '../../../stores/replies';
import { selectCourse } from '../../../stores/settings';
import { ReviewNotes } from '../components/ReviewNotes';

export function ReadAloudScreen({ navigation, route }) {
  const { phase, objectionsOnly } = route.params ?? {};
  const { t } = useLocale('situation');
  const course = useSelector(selectCourse);
  const courseReplies = useSelector(selectCourseReplies);
  const flowId = phase ? getFlowId(course, phase) : null;
  const isWholeCourse = !phase && !objectionsOnly;
  useStudyClock({ skillId: 'situation', refId: flowId, course });

  // Own objections are the replies whose flowId is null.
  const replies = useMemo(
    () => courseReplies.filter(reply => isWholeCourse || reply.flowId === flowId),
    [courseReplies, isWholeCourse, flowId],
  );
  const lines = useMemo(() => toConversationLines(replies), [replies]);
  const playedPhases = PHASES.filter(value => replies.some(reply => reply.phase === value));
  const sourceName = phase ? t(`common:phase.${phase}`) : t('common:screen.objections');

  return (
    <PlayerPage
      title={t('readAloud')}
      subtitle={isWholeCourse ? t(`common:course.${course}`) : sourceName}
      lines={lines}
      hasHandsFree
      finishedAction={
        <Button
          fill
          label={t('common:skill.comeback')}
          onPress={() => navigation.popTo(ROUTES.quickComeback)}
        />
      }
    >
      <ReviewNotes course={course} phases={playedPhases} />
    </PlayerPage>
  );
}
