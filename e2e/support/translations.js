import { createInstance } from 'i18next';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/services/settings';

const readNamespaces = language => {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  return Object.fromEntries(
    fs
      .readdirSync(directory)
      .filter(name => name.endsWith('.json'))
      .map(name => [
        path.basename(name, '.json'),
        JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')),
      ]),
  );
};

const listStrings = value =>
  typeof value === 'string' ? value : Object.values(value).flatMap(listStrings);

/** Returns every text of the app in the language of `locale`. */
export const listTexts = locale =>
  listStrings(readNamespaces(new Intl.Locale(locale).language));

/** Returns a function from `namespace:key` to the app's text in the language of `locale`. */
export const createTranslator = locale => {
  const { language } = new Intl.Locale(locale);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: readNamespaces(language) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`No ${language} text has the key ${key}`);
    },
  });
  return i18n.getFixedT(language);
};
