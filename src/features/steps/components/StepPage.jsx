import { memo } from 'react';
import { View } from 'react-native';
import { BulletList } from '../../../components/BulletList';
import { PageScrollView } from '../../../components/PageScrollView';
import {
  Card,
  createStyles,
  Disclosure,
  IconTile,
  radius,
  Row,
  Section,
  spacing,
  Stack,
  Typography,
} from '../../../design-system';
import { useLocale } from '../../../i18n';

export const StepPage = memo(function StepPageContent({ card }) {
  const styles = useStyles();
  const { t } = useLocale('steps');
  return (
    <PageScrollView>
      <Card style={styles.overview}>
        <Row>
          <IconTile text={card.order} />
          <Typography variant="title" role="heading" aria-level={2} style={styles.title}>
            {card.title}
          </Typography>
        </Row>
        <Stack gap="xs">
          <Typography variant="label" color="muted">
            {t('purpose')}
          </Typography>
          <Typography variant="reading">{card.body}</Typography>
        </Stack>
        <View style={styles.deeper}>
          <Disclosure label={t('deeper')}>
            {card.deepDive.map(paragraph => (
              <Typography key={paragraph} variant="reading" style={styles.paragraph}>
                {paragraph}
              </Typography>
            ))}
          </Disclosure>
        </View>
      </Card>
      <Section title={t('examples')}>
        {card.examples.map(example => (
          <View key={example} style={styles.example}>
            <Typography variant="spoken">{example}</Typography>
          </View>
        ))}
      </Section>
      <Section title={t('pitfalls')}>
        <Card>
          <BulletList items={card.pitfalls} icon="warning" color="warning" />
        </Card>
      </Section>
    </PageScrollView>
  );
});

const useStyles = createStyles(colors => ({
  overview: { paddingBottom: spacing.xs },
  title: { flex: 1 },
  deeper: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  paragraph: { paddingBottom: spacing.xs },
  example: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
}));
