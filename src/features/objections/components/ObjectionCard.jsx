import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { Card, Row, StatusTag, Typography } from '../../../design-system';
import { isAnswered } from '../../../domain/replies';
import { useLocale } from '../../../i18n';

export function ObjectionCard({ objection }) {
  const { t } = useLocale('objections');
  const navigation = useNavigation();
  return (
    <Card
      gap="sm"
      testID="objection-card"
      aria-label={objection.customerLine}
      accessibilityHint={isAnswered(objection) ? objection.reply : t('needsReply')}
      onPress={() => navigation.navigate(ROUTES.objectionEditor, { objectionId: objection.id })}
    >
      <Typography variant="subheading" numberOfLines={2}>
        {objection.customerLine}
      </Typography>
      {isAnswered(objection) && (
        <Typography color="muted" numberOfLines={2}>
          {objection.reply}
        </Typography>
      )}
      <Row gap="sm" wrap>
        <StatusTag label={t(`common:phase.${objection.phase}`)} tone="neutral" />
        {!isAnswered(objection) && <StatusTag icon="edit" label={t('needsReply')} tone="warning" />}
      </Row>
    </Card>
  );
}
