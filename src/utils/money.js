import i18n from '../i18n';

const MAX_AMOUNT_CENTS = 1_000_000;

// Only spaces group thousands: in "1,234" and "1.234" the separator is ambiguous.
const AMOUNT_PATTERN = /^(?=.*\d)(\d*|\d{1,3}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/;

/** "€23.80" or "23,80 €". */
export const formatPrice = cents =>
  i18n.t('products:price', { euros: cents / 100 });

/** "23.80" or "23,80", which `parseAmount` reads back. */
export const formatAmount = cents =>
  i18n.t('products:amount', { euros: cents / 100 });

/** Returns the cents of a typed amount in euros, or null if `text` is not one. */
export const parseAmount = text => {
  const match = AMOUNT_PATTERN.exec(text.replace(/^\s*€|€\s*$/, '').trim());
  if (!match) {
    return null;
  }
  const [, euros, fraction = ''] = match;
  return Number(euros.replace(/\s/g, '') + fraction.padEnd(2, '0'));
};

/** A react-hook-form validator for prices and purchases. */
export const validateAmount = text => {
  const cents = parseAmount(text);
  if (!cents) {
    return i18n.t('products:validation.amount');
  }
  return (
    cents <= MAX_AMOUNT_CENTS ||
    i18n.t('products:validation.maxAmount', {
      max: formatPrice(MAX_AMOUNT_CENTS),
    })
  );
};
