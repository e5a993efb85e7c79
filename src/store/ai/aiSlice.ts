import { combineSlices } from '@reduxjs/toolkit';
import { dictationSlice } from './dictationSlice';
import { draftsSlice } from './draftsSlice';

export const aiReducer = combineSlices(draftsSlice, dictationSlice);
