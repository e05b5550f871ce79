import { createSlice } from '@reduxjs/toolkit';

/** The composer's text, by conversation key (see `utils/messages.js`). */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    messageDraftChanged: (state, { payload: { key, text } }) => {
      if (text) {
        state[key] = text;
      } else {
        delete state[key];
      }
    },
  },
  selectors: {
    selectMessageDraft: (state, key) => state[key] ?? '',
  },
});

export const { messageDraftChanged } = messageDraftsSlice.actions;
export const { selectMessageDraft } = messageDraftsSlice.selectors;
