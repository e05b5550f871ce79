// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { secondsInMinute } from 'date-fns/constants';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import fr from './fr';
import { addDateArticle, addPossessivePreposition } from './frenchGrammar';

const resources = { en, fr };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: Object.keys(resources),
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as "&#39;".
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('minutes', seconds =>
  Math.ceil(seconds / secondsInMinute),
);
i18n.services.formatter.add('dateArticle', addDateArticle);
i18n.services.formatter.add('possessive', addPossessivePreposition);

export default i18n;
