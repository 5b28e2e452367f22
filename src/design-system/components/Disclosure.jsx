import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../Icon';
import { sizes, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { DeferredContent } from './DeferredContent';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A header that expands to show `children`, which are mounted only while it is expanded. */
export function Disclosure({ label, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const expansion = {
    height: isExpanded ? contentHeight : 0,
    transitionProperty: 'height',
    transitionDuration: isMotionReduced ? 0 : motion.transitionMs,
  };
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Typography variant="label" color="accent" style={styles.label}>
          {label}
        </Typography>
        <Icon name={isExpanded ? 'collapse' : 'expand'} />
      </Touchable>
      <Animated.View style={[styles.clip, expansion]}>
        {isExpanded && (
          <DeferredContent>
            <View
              style={styles.content}
              onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
            >
              {children}
            </View>
          </DeferredContent>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  label: { flex: 1 },
  clip: { overflow: 'hidden' },
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
