import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './resources/en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  // React draws these as text, so a label's & or < needs no escaping.
  interpolation: { escapeValue: false },
});
