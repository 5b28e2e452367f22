import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Button,
  createStyles,
  radius,
  Row,
  spacing,
  Stack,
  Typography,
} from '../../../design-system';
import { useLocale } from '../../../i18n';

export function StepControls({ pageIndex, pageCount, onPageChange }) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        fill
        kind="soft"
        label={t('action.previous')}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Stack gap="xs" align="center">
        <Typography variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {t('position', { position: pageIndex + 1, total: pageCount })}
        </Typography>
        <Row gap="xs">
          {Array.from({ length: pageCount }, (_, index) => (
            <View key={index} style={[styles.dot, index <= pageIndex && styles.reachedDot]} />
          ))}
        </Row>
      </Stack>
      {pageIndex < pageCount - 1 ? (
        <Button fill label={t('action.next')} onPress={() => onPageChange(pageIndex + 1)} />
      ) : (
        <Button fill label={t('action.done')} onPress={() => navigation.goBack()} />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  dot: {
    width: spacing.sm,
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  reachedDot: { backgroundColor: colors.accent },
}));
