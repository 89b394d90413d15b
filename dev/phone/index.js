// What debug builds of android/ and ios/ load in place of index.js.
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import { createPhoneServices } from '../../src/device';
import { streetMapFor } from '../../src/device/map';
import { createBilling } from '../standIns/billing';

/** Where an emulator or a simulator finds the computer that runs `npm run dev`. */
const computer = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const services = {
  ...createPhoneServices(
    process.env.KEYGREET_SERVER_URL || `http://${computer}:4000`,
  ),
  billing: createBilling().service,
};

const KeygreetDev = (build) =>
  createElement(App, {
    services: { ...services, StreetMap: streetMapFor(build) },
  });

AppRegistry.registerComponent(name, () => KeygreetDev);
