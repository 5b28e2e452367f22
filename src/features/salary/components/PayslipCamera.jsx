import { useRef, useState } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  IconAction,
  radius,
  Row,
  sizes,
  spacing,
  Stack,
  Touchable,
  Typography,
} from '../../../design-system';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useNativeViews } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';

/**
 * A full-screen camera over the editor, which stays mounted. `onShutterPress` receives a function
 * that takes the photo.
 */
export function PayslipCamera({ onShutterPress, onError, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale('salary');
  const { Camera } = useNativeViews();
  const isForeground = useIsForeground();
  const cameraRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);

  function pressShutter() {
    setIsCapturing(true);
    onShutterPress(() => cameraRef.current.capturePhoto());
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('scan.action')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Stack gap="lg" fill style={styles.content}>
          <Row>
            <IconAction icon="close" label={t('scan.closeCamera')} onPress={onClose} />
            <Typography color="onFill" maxFontSizeMultiplier={1.3} style={styles.guidance}>
              {t('scan.cameraGuidance')}
            </Typography>
          </Row>
          <View style={styles.viewfinder}>
            <Camera
              ref={cameraRef}
              isActive={isForeground}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <Touchable
            aria-label={t('scan.takePhoto')}
            disabled={isCapturing}
            onPress={pressShutter}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
        </Stack>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.scrim },
  content: { padding: spacing.lg },
  guidance: { flex: 1 },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.onFillSoft,
  },
  shutter: {
    width: sizes.thumbButton,
    height: sizes.thumbButton,
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.onFill,
    borderRadius: radius.round,
  },
  shutterDisc: { flex: 1, borderRadius: radius.round, backgroundColor: colors.onFill },
}));
