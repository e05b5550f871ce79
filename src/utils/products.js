export const MAX_STOCK = 100_000;
export const MAX_CART_LINE_COUNT = 30;
export const LOW_STOCK_THRESHOLD = 5;

const MAX_LINE_QUANTITY = 10;

export const PRODUCT_CATEGORIES = [
  'skin_care',
  'cold_and_flu',
  'vitamins',
  'first_aid',
  'pain_relief',
  'digestion',
  'baby',
  'oral_care',
  'hygiene',
  'sun_care',
  'other',
];

export const getMaxQuantity = product =>
  Math.min(product.stock, MAX_LINE_QUANTITY);

export const countUnits = lines =>
  lines.reduce((sum, line) => sum + line.qty, 0);

export const getTotalCents = lines =>
  lines.reduce((sum, line) => sum + line.qty * line.product.priceCents, 0);
