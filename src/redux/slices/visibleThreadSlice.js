import { createSlice } from '@reduxjs/toolkit';

/** The thread that the user is looking at, for which no notification is shown. */
export const visibleThreadSlice = createSlice({
  name: 'visibleThread',
  initialState: { threadId: null },
  reducers: {
    visibleThreadChanged: (_state, { payload: threadId }) => ({ threadId }),
  },
  selectors: {
    selectVisibleThreadId: state => state.threadId,
  },
});

export const { visibleThreadChanged } = visibleThreadSlice.actions;
export const { selectVisibleThreadId } = visibleThreadSlice.selectors;
