import { StyleSheet, View } from 'react-native';
import { radius, Row, spacing, Stack, Typography, useTheme } from '../../../design-system';
import { SKILL_IDS } from '../../../domain/catalog';
import { useLocale } from '../../../i18n';

/** One bar divided by each skill's share of the minutes, above its legend. */
export function SkillShareBar({ minutesBySkill }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const shares = SKILL_IDS.map((skillId, index) => ({
    skillId,
    minutes: minutesBySkill[skillId],
    backgroundColor: colors.series[index],
  })).filter(share => share.minutes > 0);

  return (
    <Stack gap="sm">
      <Row gap="xxs" style={styles.bar}>
        {shares.map(({ skillId, minutes, backgroundColor }) => (
          <View key={skillId} style={[styles.segment, { flexGrow: minutes, backgroundColor }]} />
        ))}
      </Row>
      <View style={styles.legend}>
        {shares.map(({ skillId, minutes, backgroundColor }) => (
          <Row key={skillId} gap="xs" style={styles.shrinkable}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Typography variant="caption" color="muted" style={styles.shrinkable}>
              {`${t(`skill.${skillId}`)} ${t('minutes', { count: minutes })}`}
            </Typography>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.round, overflow: 'hidden' },
  segment: { height: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round },
  shrinkable: { flexShrink: 1 },
});
