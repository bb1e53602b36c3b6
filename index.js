import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { deviceServices } from './src/services/device';

const services = deviceServices;

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
