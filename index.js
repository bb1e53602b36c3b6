import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createHttpApi } from './src/services/api/httpApi';
import { deviceServices } from './src/services/device';
import { getApiBaseUrl } from './src/services/device/apiBaseUrl';

const services = { ...deviceServices, api: createHttpApi(getApiBaseUrl()) };

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
