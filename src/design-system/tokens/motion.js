export const motion = {
  pressedScale: 0.97,
  pressMs: 160,
  transitionMs: 220,
  /** Cubic Bézier control points of a curve that overshoots like a spring. */
  springCurve: [0.34, 1.56, 0.64, 1],
  staggerMs: 40,
  staggeredRowCount: 8,
};
