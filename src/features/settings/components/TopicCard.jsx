import { Card, IconTile, ItemText, Row, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** Shows the `title`, `subtitle` and `detail` under the translation key `textKey`. */
export function TopicCard({ textKey, icon, children }) {
  const { t } = useLocale('settings');
  return (
    <Card>
      <Row>
        <IconTile icon={icon} />
        <ItemText title={t(`${textKey}.title`)} subtitle={t(`${textKey}.subtitle`)} />
      </Row>
      <Typography color="muted">{t(`${textKey}.detail`)}</Typography>
      {children}
    </Card>
  );
}
