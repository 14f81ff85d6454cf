// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-GB',
  defaultNS: 'common',
  resources: { 'en-GB': namespaces },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
