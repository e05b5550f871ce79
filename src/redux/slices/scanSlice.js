import { createSlice } from '@reduxjs/toolkit';

import { MAX_PAGE_COUNT } from '../../utils/prescriptions';

/** The pages of the scan under review, as temporary files: `{ uri }`. */
export const scanSlice = createSlice({
  name: 'scan',
  initialState: { pages: [] },
  reducers: {
    pageAdded: (state, { payload: page }) => {
      if (state.pages.length < MAX_PAGE_COUNT) {
        state.pages.push(page);
      }
    },
    pageReplaced: (state, { payload: { index, page } }) => {
      state.pages[index] = page;
    },
    pageMoved: (state, { payload: { fromIndex, toIndex } }) => {
      const [page] = state.pages.splice(fromIndex, 1);
      state.pages.splice(toIndex, 0, page);
    },
    pageRemoved: (state, { payload: index }) => {
      state.pages.splice(index, 1);
    },
    scanCleared: () => ({ pages: [] }),
  },
  selectors: {
    selectScanPages: state => state.pages,
  },
});

export const { pageAdded, pageMoved, pageRemoved, pageReplaced, scanCleared } =
  scanSlice.actions;
export const { selectScanPages } = scanSlice.selectors;
