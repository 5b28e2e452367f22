import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Typography, useTheme } from '../../../design-system';
import { ROUND_TIMEOUT_MS } from '../../../domain/comeback';
import { useLocale } from '../../../i18n';

const SIZE = 112;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 4, strokeWidth: 8, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const POLL_INTERVAL_MS = 100;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Displays the time left in a round. The round's own timer decides when it ends. */
export function Countdown({ startTimestamp }) {
  const { t } = useLocale('comeback');
  const { colors } = useTheme();
  const [secondsLeft, setSecondsLeft] = useState(ROUND_TIMEOUT_MS / 1000);
  const dashOffset = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    const getRemainingMs = () => Math.max(0, startTimestamp + ROUND_TIMEOUT_MS - Date.now());
    dashOffset.set(
      withTiming(CIRCUMFERENCE, { duration: getRemainingMs(), easing: Easing.linear }),
    );
    const interval = setInterval(
      () => setSecondsLeft(Math.ceil(getRemainingMs() / 1000)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [dashOffset, startTimestamp]);

  return (
    <View
      accessible
      role="timer"
      aria-live="polite"
      aria-label={t('secondsLeft', { count: secondsLeft })}
      style={styles.countdown}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.track} />
          <AnimatedCircle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Typography variant="hero" color="accent">
        {secondsLeft}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
