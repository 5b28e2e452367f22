const VIBRATION_PATTERNS_MS = { selection: [10], success: [15, 60, 25], warning: [40, 60, 40] };

export function createHaptics() {
  return {
    trigger(type) {
      // Chromium logs an error for a vibration that precedes the first user gesture.
      if (navigator.userActivation?.hasBeenActive) {
        navigator.vibrate?.(VIBRATION_PATTERNS_MS[type]);
      }
    },
  };
}
