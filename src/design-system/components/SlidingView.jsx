import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens/motion';

/** A view that slides horizontally to `offset`: points, or a percentage of its own width. */
export function SlidingView({ offset, style }) {
  const isMotionReduced = useReducedMotion();
  const slide = {
    transform: [{ translateX: offset }],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : motion.transitionMs,
  };
  return <Animated.View style={[style, slide]} />;
}
