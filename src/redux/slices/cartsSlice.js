import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { productsApi } from '../../api/products';
import { reservationsApi } from '../../api/reservations';
import { upsertById } from '../../utils/collections';
import { getMaxQuantity } from '../../utils/products';

const { listCartProducts } = productsApi.endpoints;
const { createReservation, listOfflineReservations } =
  reservationsApi.endpoints;

const EMPTY_CART = { lines: [], reservationId: null };

const refreshProducts = (state, { meta, payload: products }) => {
  const { pharmacyId, ids } = meta.arg.originalArgs;
  state[pharmacyId]?.lines
    .filter(line => ids.includes(line.id))
    .forEach(line => {
      // The response omits archived products.
      line.product = products.find(({ id }) => id === line.id) ?? {
        ...line.product,
        stock: 0,
      };
    });
};

const removeReservedCarts = (state, { payload }) =>
  [payload].flat().forEach(({ id, pharmacyId }) => {
    if (state[pharmacyId]?.reservationId === id) {
      delete state[pharmacyId];
    }
  });

/**
 * `{ [pharmacyId]: { lines: [{ id, product, qty }], reservationId } }`. `reservationId` is stored
 * before the first attempt, so a lost response cannot lead to a second reservation.
 */
export const cartsSlice = createSlice({
  name: 'carts',
  initialState: {},
  reducers: {
    quantityChanged: (state, { payload: { product, qty } }) => {
      const cart = state[product.pharmacyId] ?? EMPTY_CART;
      const lines = upsertById(cart.lines, {
        id: product.id,
        product,
        qty: Math.min(qty, getMaxQuantity(product)),
      }).filter(line => line.qty > 0);
      if (lines.length > 0) {
        state[product.pharmacyId] = { ...cart, lines };
      } else {
        delete state[product.pharmacyId];
      }
    },
    cartSubmitted: (state, { payload: { pharmacyId, reservationId } }) => {
      state[pharmacyId].reservationId = reservationId;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(listCartProducts.matchFulfilled, refreshProducts)
      .addMatcher(
        isAnyOf(
          createReservation.matchFulfilled,
          listOfflineReservations.matchFulfilled,
        ),
        removeReservedCarts,
      ),
  selectors: {
    selectCart: (state, pharmacyId) => state[pharmacyId] ?? EMPTY_CART,
  },
});

export const { cartSubmitted, quantityChanged } = cartsSlice.actions;
export const { selectCart } = cartsSlice.selectors;
