import { createSlice } from '@reduxjs/toolkit';

const setDraft = (state, key, text) => {
  if (text) {
    state[key] = text;
  } else {
    delete state[key];
  }
};

/** The composer's text, by conversation key (see `utils/messages.js`). */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    messageDraftChanged: (state, { payload: { key, text } }) =>
      setDraft(state, key, text),
    // Queuing a photo takes time, so the draft can hold more than the sent `text` by now.
    messageDraftSent: (state, { payload: { key, text } }) =>
      setDraft(state, key, state[key]?.replace(text, '')),
  },
  selectors: {
    selectMessageDraft: (state, key) => state[key] ?? '',
  },
});

export const { messageDraftChanged, messageDraftSent } =
  messageDraftsSlice.actions;
export const { selectMessageDraft } = messageDraftsSlice.selectors;
