import { Callout } from '../../../components/Callout';
import { Card, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function MindsetCard({ card, position, total }) {
  const { t } = useLocale('mindset');
  return (
    <Card testID="mindset-card">
      <Stack gap="xs">
        <Typography variant="tag" color="faint">
          {t('common:position', { position, total })}
        </Typography>
        <Typography variant="heading" role="heading" aria-level={2}>
          {card.title}
        </Typography>
      </Stack>
      <Typography variant="reading" color="muted">
        {card.idea}
      </Typography>
      <Callout icon="goal" label={t('tryToday')} text={card.tryToday} />
    </Card>
  );
}
