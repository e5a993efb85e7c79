import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AiFailure } from './callAiService';

/** How many of the latest levels the meter shows. */
export const LEVEL_HISTORY_LENGTH = 36;

export interface DictationState {
  permission: 'unknown' | 'granted' | 'denied';
  status: 'idle' | 'recording' | 'transcribing';
  elapsedMs: number;
  /** In dBFS, oldest first. */
  levels: number[];
  /** While `failure.canRetry` is true, the recording is still on the device. */
  failure: AiFailure | null;
  transcript: string | null;
}

const IDLE_STATE: Omit<DictationState, 'permission'> = {
  status: 'idle',
  elapsedMs: 0,
  levels: [],
  failure: null,
  transcript: null,
};

const initialState: DictationState = { ...IDLE_STATE, permission: 'unknown' };

export const microphoneNeeded = createAction('dictation/microphoneNeeded');
export const recordingRequested = createAction('dictation/recordingRequested');
export const recordingStopped = createAction('dictation/recordingStopped');
export const recordingCancelled = createAction('dictation/recordingCancelled');
export const transcriptionRetried = createAction(
  'dictation/transcriptionRetried',
);

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState,
  reducers: {
    permissionChecked(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.permission = isGranted ? 'granted' : 'denied';
    },
    recordingStarted: state => ({
      ...state,
      ...IDLE_STATE,
      status: 'recording' as const,
    }),
    levelMeasured(
      state,
      { payload }: PayloadAction<{ decibels: number; elapsedMs: number }>,
    ) {
      state.elapsedMs = payload.elapsedMs;
      state.levels = [...state.levels, payload.decibels].slice(
        -LEVEL_HISTORY_LENGTH,
      );
    },
    transcriptionStarted(state) {
      state.status = 'transcribing';
      state.failure = null;
    },
    transcriptReceived: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      ...IDLE_STATE,
      transcript: payload,
    }),
    dictationFailed: (state, { payload }: PayloadAction<AiFailure>) => ({
      ...state,
      ...IDLE_STATE,
      failure: payload,
    }),
    dictationDiscarded: state => ({ ...state, ...IDLE_STATE }),
  },
});

export const {
  permissionChecked,
  recordingStarted,
  levelMeasured,
  transcriptionStarted,
  transcriptReceived,
  dictationFailed,
  dictationDiscarded,
} = dictationSlice.actions;
