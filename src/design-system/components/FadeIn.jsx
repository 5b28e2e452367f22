import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens/motion';

const fadeKeyframes = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });

/** Fades its children in on mount. In a list, `index` staggers the first rows. */
export function FadeIn({ index = 0, style, children }) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced || index >= motion.staggeredRowCount) {
    return <View style={style}>{children}</View>;
  }
  const animation = {
    animationName: fadeKeyframes,
    animationDuration: motion.transitionMs,
    animationDelay: index * motion.staggerMs,
    animationFillMode: 'backwards',
  };
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
