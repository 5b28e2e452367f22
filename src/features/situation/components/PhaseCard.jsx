import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { Button, MenuCard, MenuItem, StatusTag } from '../../../design-system';
import { isComplete } from '../../../domain/flow';
import { useLocale } from '../../../i18n';
import { selectFlow } from '../../../stores/flows';
import { selectCourse } from '../../../stores/settings';

const STATUS_TONES = { empty: 'neutral', draft: 'warning', complete: 'success' };

export function PhaseCard({ phase }) {
  const { t } = useLocale('situation');
  const navigation = useNavigation();
  const flow = useSelector(state => selectFlow(state, selectCourse(state), phase));
  const status = flow?.status ?? 'empty';
  const statusLabel = t(`status.${status}`);
  const subtitle = flow?.draftSteps ? t('hasRevision') : t(`aim.${phase}`);
  return (
    <MenuCard>
      <MenuItem
        number={phase}
        title={t(`common:phase.${phase}`)}
        subtitle={subtitle}
        accessibilityHint={`${statusLabel}, ${subtitle}`}
        status={<StatusTag label={statusLabel} tone={STATUS_TONES[status]} />}
        onPress={() => navigation.navigate(ROUTES.flowBuilder, { phase })}
      />
      {isComplete(flow) && (
        <Button
          kind="link"
          size="compact"
          icon="speaker"
          label={t('readAloud')}
          accessibilityHint={t(`common:phase.${phase}`)}
          onPress={() => navigation.navigate(ROUTES.readAloud, { phase })}
        />
      )}
    </MenuCard>
  );
}
