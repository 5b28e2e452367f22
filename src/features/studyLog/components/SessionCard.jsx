import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem } from '../../../design-system';
import { isManualSession } from '../../../domain/sessionEntry';
import { useLocale } from '../../../i18n';
import { useDurationFormat } from '../hooks';

export function SessionCard({ session }) {
  const { t, formatDate } = useLocale('studyLog');
  const formatDuration = useDurationFormat();
  const navigation = useNavigation();
  const { skillId, course, startedAt, seconds } = session;
  const origin = isManualSession(session) ? t('manual') : formatDate(startedAt, 'time');
  return (
    <MenuCard>
      <MenuItem
        testID="session-card"
        icon={skillId}
        title={t(`common:skill.${skillId}`)}
        subtitle={course ? `${origin} · ${t(`common:course.${course}`)}` : origin}
        value={formatDuration(seconds)}
        onPress={() => navigation.navigate(ROUTES.sessionEditor, { session })}
      />
    </MenuCard>
  );
}
