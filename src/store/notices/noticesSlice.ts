import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from '../../domain/records';

export interface QueuedNotice extends Notice {
  id: string;
}

/** Notices wait while the app is closed, so only the latest ones are kept. */
const MAX_NOTICE_COUNT = 10;

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as QueuedNotice[],
  reducers: {
    noticeRaised: {
      prepare: (notice: Notice) => ({ payload: { ...notice, id: nanoid() } }),
      reducer: (state, action: PayloadAction<QueuedNotice>) =>
        [...state, action.payload].slice(-MAX_NOTICE_COUNT),
    },
    noticeShown: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
  selectors: { selectNextNotice: state => state[0] },
});

export const { noticeRaised, noticeShown } = noticesSlice.actions;
export const { selectNextNotice } = noticesSlice.selectors;
