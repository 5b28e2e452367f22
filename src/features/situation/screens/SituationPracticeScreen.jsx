import { useSelector } from 'react-redux';
import { CourseSwitch } from '../../../components/CourseSwitch';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { Button, FadeIn, Stack, Typography } from '../../../design-system';
import { PHASES } from '../../../domain/catalog';
import { useLocale } from '../../../i18n';
import { selectCourseReplies } from '../../../stores/replies';
import { PhaseCard } from '../components/PhaseCard';

export function SituationPracticeScreen({ navigation }) {
  const { t } = useLocale('situation');
  const hasReplies = useSelector(state => selectCourseReplies(state).length > 0);
  const footer = hasReplies && (
    <Button
      icon="handsFree"
      label={t('playCourse')}
      onPress={() => navigation.navigate(ROUTES.readAloud)}
    />
  );
  return (
    <StackPage title={t('common:skill.situation')} footer={footer}>
      <CourseSwitch />
      <Typography color="muted">{t('introduction')}</Typography>
      <Stack>
        {PHASES.map((phase, index) => (
          <FadeIn key={phase} index={index}>
            <PhaseCard phase={phase} />
          </FadeIn>
        ))}
      </Stack>
    </StackPage>
  );
}
