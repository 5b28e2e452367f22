import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { LabelledMeter } from '../../../components/LabelledMeter';
import { ROUTES } from '../../../components/routes';
import { Card, Icon, IconTile, Row, Stack, Typography } from '../../../design-system';
import { PHASES } from '../../../domain/catalog';
import { useLocale } from '../../../i18n';
import { selectCompleteFlowCount } from '../../../stores/replies';

export function SituationCard() {
  const { t } = useLocale('learn');
  const navigation = useNavigation();
  const completeCount = useSelector(selectCompleteFlowCount);
  const progressText = t('flowsBuilt', { completeCount, total: PHASES.length });
  return (
    <Card
      aria-label={t('common:skill.situation')}
      accessibilityHint={progressText}
      onPress={() => navigation.navigate(ROUTES.situationPractice)}
    >
      <Row>
        <IconTile icon="situation" />
        <Stack gap="xxs" fill>
          <Typography variant="heading">{t('common:skill.situation')}</Typography>
          <Typography variant="caption" color="muted">
            {t('about.situation')}
          </Typography>
        </Stack>
        <Icon name="next" color="faint" />
      </Row>
      <LabelledMeter ratio={completeCount / PHASES.length} label={progressText} />
    </Card>
  );
}
