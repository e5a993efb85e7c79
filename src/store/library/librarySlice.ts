import { createSlice } from '@reduxjs/toolkit';

/** SQLite holds the library. The store only counts its changes, so that reads know when to reload. */
export const librarySlice = createSlice({
  name: 'library',
  initialState: { revision: 0 },
  reducers: {
    libraryChanged(state) {
      state.revision += 1;
    },
    cacheCorrupted(state) {
      state.revision += 1;
    },
  },
  selectors: { selectLibraryRevision: state => state.revision },
});

export const { libraryChanged, cacheCorrupted } = librarySlice.actions;
export const { selectLibraryRevision } = librarySlice.selectors;
