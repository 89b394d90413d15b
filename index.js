import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/device';
import { streetMapFor } from './src/device/map';

const services = {
  ...createPhoneServices(process.env.KEYGREET_SERVER_URL),
  billing: null,
};

const Keygreet = (build) =>
  createElement(App, {
    services: { ...services, StreetMap: streetMapFor(build) },
  });

AppRegistry.registerComponent(name, () => Keygreet);
