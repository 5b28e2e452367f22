import { useRef } from 'react';
import { Animated, Easing, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const springEasing = Easing.bezier(...motion.springCurve);

/** The base of every tappable control: a button that shrinks, or under reduced motion dims. */
export function Touchable({ role = 'button', disabled = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const feedback = useRef(new Animated.Value(1)).current;

  function animateTo(toValue) {
    Animated.timing(feedback, {
      toValue,
      duration: motion.pressMs,
      easing: springEasing,
      // A natively driven opacity would override the disabled style.
      useNativeDriver: Platform.OS !== 'web' && !isMotionReduced,
    }).start();
  }

  return (
    <AnimatedPressable
      // VoiceOver has no tab trait.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      onPressIn={() => animateTo(isMotionReduced ? 0.7 : motion.pressedScale)}
      onPressOut={() => animateTo(1)}
      style={[
        style,
        isMotionReduced ? { opacity: feedback } : { transform: [{ scale: feedback }] },
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
