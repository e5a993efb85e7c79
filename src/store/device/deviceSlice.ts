import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: false },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { networkChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;

export const keyboardShown = createAction('device/keyboardShown');
