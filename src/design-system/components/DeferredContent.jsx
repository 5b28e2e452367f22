import { useDeferredValue } from 'react';
import { View } from 'react-native';

/**
 * Mounts `children` in a background render after their parent's first paint, so that a tap starts
 * its transition at once however much content follows.
 */
export function DeferredContent({ children }) {
  const hasPainted = useDeferredValue(true, false);
  // The key stops React from reusing the placeholder as a child View.
  return hasPainted ? children : <View key="placeholder" testID="pending-content" />;
}
