import i18n from '../i18n';

/** Returns the react-hook-form rules of a text field that holds an integer from `min` to `max`. */
export const buildIntegerRules = (min, max) => ({
  validate: text =>
    (/^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max) ||
    i18n.t('products:validation.integer', { min, max }),
});
