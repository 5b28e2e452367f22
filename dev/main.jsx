import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createBackend } from '../src/api';
import App from '../src/app/App';
import { resolveLanguage } from '../src/i18n';
import { createFakeBackend } from './fakeBackend';
import './page.css';
import { hasSample } from './samples/hasSample';
import { createBrowserServices } from './services';
import { createLocale } from './services/locale';
import { browserViews } from './views';

/** `?sample=NAME` opens sample data in a store of its own; `?backend=MODE` uses the fake backend. */
async function startApp() {
  const query = new URLSearchParams(window.location.search);
  const sampleName = query.get('sample');
  const backendMode = query.get('backend');
  const language = resolveLanguage('system', createLocale().getLanguageCodes());
  const storeName = sampleName ? `urigeiko-sample-${sampleName}-${language}` : 'urigeiko';
  const services = {
    ...createBrowserServices({ storeName }),
    backend: backendMode
      ? createFakeBackend({ mode: backendMode })
      : createBackend({ baseUrl: `${window.location.origin}/api` }),
  };

  if (sampleName && !(await hasSample(services.storage))) {
    const { installSample } = await import('./samples');
    await installSample(services.storage, sampleName, language);
  }

  // The phone has every font installed, so load them all now: none may need the network later.
  document.fonts.forEach(font => font.load());
  document.documentElement.lang = language;

  // Detaches inactive tabs, as on the phone.
  enableScreens();
  AppRegistry.registerComponent('Urigeiko', () => App);
  AppRegistry.runApplication('Urigeiko', {
    rootTag: document.getElementById('root'),
    initialProps: { services, views: browserViews },
  });
}

startApp().catch(error => {
  document.getElementById('root').textContent = error.message;
  throw error;
});
