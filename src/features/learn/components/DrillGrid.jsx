import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SKILL_ROUTES } from '../../../components/routes';
import { Card, IconTile, Row, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useDrillSummaries } from '../hooks';

const MIN_TILE_WIDTH = 136;

/** Tiles two to a row, or one to a row when large system text needs the width. */
export function DrillGrid() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const summaries = useDrillSummaries();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, 2);
  return (
    <Row align="stretch" wrap>
      {Object.entries(summaries).map(([skillId, summary]) => (
        <Card
          key={skillId}
          aria-label={t(`skill.${skillId}`)}
          accessibilityHint={summary}
          onPress={() => navigation.navigate(SKILL_ROUTES[skillId])}
          style={[styles.tile, { minWidth }]}
        >
          <IconTile icon={skillId} />
          <Stack gap="xxs">
            <Typography variant="label">{t(`skill.${skillId}`)}</Typography>
            <Typography variant="caption" color="muted">
              {summary}
            </Typography>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '40%', flexGrow: 1 } });
