import { useDeferredValue } from 'react';

/** Mounts `children` after the screen's first paint. For the lower part of a long screen. */
export function DeferredContent({ children }) {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
