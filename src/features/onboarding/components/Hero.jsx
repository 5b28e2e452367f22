import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  createStyles,
  Icon,
  radius,
  Row,
  spacing,
  Stack,
  Typography,
  useTheme,
} from '../../../design-system';
import { useLocale } from '../../../i18n';

const BENEFIT_ICONS = { build: 'situation', recall: 'comeback', pay: 'salary', privacy: 'lock' };

export function Hero() {
  const styles = useStyles();
  const { t } = useLocale('onboarding');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={styles.hero}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="hero" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accentFill} />
            <Stop offset="1" stopColor={colors.accentFillDeep} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#hero)" />
      </Svg>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="xs">
          <Typography variant="display" color="onFill" role="heading">
            {t('common:appName')}
          </Typography>
          <Typography variant="subheading" color="onFill">
            {t('tagline')}
          </Typography>
        </Stack>
        <Stack gap="sm">
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <Row key={benefit} align="flex-start">
              <Icon name={icon} color="onFill" />
              <Typography color="onFill" style={styles.benefit}>
                {t(`benefit.${benefit}`)}
              </Typography>
            </Row>
          ))}
        </Stack>
      </Stack>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.accentFill,
  },
  content: {
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl + spacing.xl,
  },
  benefit: { flex: 1 },
}));
