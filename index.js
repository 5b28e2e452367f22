import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName, serverUrl } from './app.json';
import { createBackend } from './src/api';
import App from './src/app/App';
import { createDeviceServices, deviceViews } from './src/native';

// Created outside the root component: Android delivers notification events without mounting it.
const services = { ...createDeviceServices(), backend: createBackend({ baseUrl: serverUrl }) };

function Root() {
  return createElement(App, { services, views: deviceViews });
}

AppRegistry.registerComponent(appName, () => Root);
