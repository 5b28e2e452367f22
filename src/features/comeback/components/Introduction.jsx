import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { Button, EmptyView, MetricCard, Notice, Row } from '../../../design-system';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import {
  selectCompleteFlowCount,
  selectCourseReplies,
  selectDueReplyCount,
} from '../../../stores/replies';

export function Introduction({ canStart }) {
  const { t } = useLocale('comeback');
  const navigation = useNavigation();
  const today = useToday();
  const hasCompleteFlow = useSelector(state => selectCompleteFlowCount(state) > 0);
  const replyCount = useSelector(state => selectCourseReplies(state).length);
  const dueCount = useSelector(state => selectDueReplyCount(state, today));

  if (!hasCompleteFlow) {
    return (
      <>
        <EmptyView icon="comeback" title={t('empty.title')} message={t('empty.message')}>
          <Button
            kind={canStart ? 'soft' : 'primary'}
            icon="situation"
            label={t('common:skill.situation')}
            onPress={() => navigation.navigate(ROUTES.situationPractice)}
          />
        </EmptyView>
        {canStart && <Notice message={t('empty.objections', { replyCount })} />}
      </>
    );
  }
  return (
    <>
      <EmptyView
        icon="comeback"
        title={t('introduction.title')}
        message={t('introduction.message')}
      />
      <Row align="stretch">
        <MetricCard
          icon="situation"
          label={t('introduction.replies')}
          value={t('common:number', { value: replyCount })}
        />
        <MetricCard
          icon="history"
          label={t('introduction.due')}
          value={t('common:number', { value: dueCount })}
        />
      </Row>
    </>
  );
}
