import { ActivityIndicator, Image } from 'react-native';
import {
  Button,
  Card,
  createStyles,
  ItemText,
  radius,
  Row,
  useAnnouncement,
  useTheme,
} from '../../../design-system';
import { useLocale } from '../../../i18n';

export function ScanProgressCard({ image, onCancel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale('salary');
  useAnnouncement(t('scan.reading'));
  return (
    <Card>
      <Image
        accessible
        role="img"
        aria-label={t('scan.photo')}
        source={{ uri: image.uri }}
        resizeMethod="resize"
        style={styles.photo}
      />
      <Row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <ItemText title={t('scan.reading')} subtitle={t('scan.notKept')} />
      </Row>
      <Button kind="outline" size="compact" label={t('common:action.cancel')} onPress={onCancel} />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  photo: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
}));
