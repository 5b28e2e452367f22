import { Card, IconTile, ItemText, Row, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** One way in which data leaves the device: when it happens, and what becomes of the data. */
export function PrivacyTopicCard({ topic, icon }) {
  const { t } = useLocale('settings');
  return (
    <Card>
      <Row>
        <IconTile icon={icon} />
        <ItemText title={t(`privacy.${topic}.title`)} subtitle={t(`privacy.${topic}.trigger`)} />
      </Row>
      <Typography color="muted">{t(`privacy.${topic}.detail`)}</Typography>
    </Card>
  );
}
