export function createSystem() {
  return {
    async openSettings() {
      // A page cannot open the browser's settings.
      // eslint-disable-next-line no-alert
      window.alert('Change this permission in the site settings, next to the address bar.');
    },
  };
}
