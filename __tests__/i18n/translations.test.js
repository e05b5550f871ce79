import i18n from '../../src/i18n';
import en from '../../src/i18n/en';
import fr from '../../src/i18n/fr';

/** Returns a `[key, text]` pair for each text under `node`. */
const flattenTexts = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([name, child]) =>
        flattenTexts(child, [...path, name]),
      );

const getPlaceholdersByKey = resources =>
  Object.fromEntries(
    flattenTexts(resources).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );

it('has the same keys and placeholders in English and French', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

it('has no empty text', () => {
  expect(
    flattenTexts({ en, fr }).filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

it('uses the French singular for a count of 0', () => {
  expect(
    i18n.t('labelWithCount', { lng: 'fr', label: 'Messages', count: 0 }),
  ).toBe('Messages, 0 nouveauté');
});

it.each([
  ['hier', 'Publié hier'],
  ['14 déc.', 'Publié le 14 déc.'],
])('writes the French day %s as "%s"', (day, expected) => {
  expect(i18n.t('advice:published', { lng: 'fr', day })).toBe(expected);
});

it.each([
  ['Léo', 'Ordonnance de Léo'],
  ['Éléonore', 'Ordonnance d’Éléonore'],
])('writes the French possessive of %s as "%s"', (name, expected) => {
  expect(i18n.t('prescriptions:name.dependant', { lng: 'fr', name })).toBe(
    expected,
  );
});

it.each([
  '{{name}}',
  '{{count}}',
  '{{- count}}',
  '$t(actions.save)',
  '$& $1 $$',
  "O'Neil <b> & a/b",
])('interpolates the user text %s as typed', label => {
  expect(i18n.t('labelWithCount', { label, count: 2 })).toBe(`${label}, 2 new`);
});
