export function createLocale() {
  return {
    getLanguageCodes: () => [...new Set(navigator.languages.map(tag => tag.split('-')[0]))],
  };
}
