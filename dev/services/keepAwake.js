export function createKeepAwake() {
  let lockRequest = null;

  return {
    activate() {
      // The browser refuses the lock on a hidden page or a low battery; playback continues.
      lockRequest ??= navigator.wakeLock?.request('screen').catch(() => null);
    },

    deactivate() {
      lockRequest?.then(lock => lock?.release());
      lockRequest = null;
    },
  };
}
