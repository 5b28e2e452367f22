import { useNavigation } from '@react-navigation/native';
import { Card, Icon, Row, showToast, Stack, StatusTag, Typography } from '../../design-system';
import { COURSES } from '../../domain/catalog';
import { getFlowId } from '../../domain/flow';
import { useSetting } from '../../hooks/useSetting';
import { useLocale } from '../../i18n';
import { ROUTES } from '../routes';

/** A reply and how often it was missed. It opens the flow or the objection that holds the reply. */
export function MissedReplyCard({ reply, missLabel }) {
  const { t } = useLocale('progress');
  const navigation = useNavigation();
  const [currentCourse, setCourse] = useSetting('course');
  const { flowId, objectionId, phase } = reply;

  function openFlow() {
    // The flow builder shows only the current course.
    const course = COURSES.find(candidate => getFlowId(candidate, phase) === flowId);
    if (course !== currentCourse) {
      setCourse(course);
      showToast(t('courseSwitched', { course: t(`common:course.${course}`) }));
    }
    navigation.navigate(ROUTES.flowBuilder, { phase });
  }

  function openObjection() {
    navigation.navigate(ROUTES.objectionEditor, { objectionId });
  }

  return (
    <Card
      testID="most-missed-reply"
      aria-label={reply.customerLine}
      accessibilityHint={missLabel}
      onPress={flowId ? openFlow : openObjection}
    >
      <Row gap="sm">
        <Stack gap="sm" fill>
          <Typography variant="label" numberOfLines={2}>
            {reply.customerLine}
          </Typography>
          <Typography color="muted" numberOfLines={2}>
            {reply.reply}
          </Typography>
          <Row gap="sm" wrap>
            <StatusTag tone="warning" label={missLabel} />
            <Typography variant="caption" color="muted">
              {t(`common:phase.${phase}`)}
            </Typography>
          </Row>
        </Stack>
        <Icon name="next" color="faint" />
      </Row>
    </Card>
  );
}
