import { useState } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.pressMs,
  transitionTimingFunction: cubicBezier(...motion.springCurve),
};

/** The base of every tappable control: a button that shrinks, or under reduced motion dims. */
export function Touchable({ role = 'button', disabled = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      // VoiceOver has no tab trait.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        SPRING_TRANSITION,
        isPressed && (isMotionReduced ? styles.dimmed : styles.shrunk),
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
