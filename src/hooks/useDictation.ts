import { useEffect } from 'react';
import {
  dictationDiscarded,
  microphoneNeeded,
  recordingCancelled,
  recordingRequested,
  recordingStopped,
  transcriptionRetried,
  type DictationState,
} from '../store/ai/dictationSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useBoundActions } from './useBoundActions';

const DICTATION_ACTIONS = {
  startRecording: recordingRequested,
  stopRecording: recordingStopped,
  cancelRecording: recordingCancelled,
  retryTranscription: transcriptionRetried,
  discard: dictationDiscarded,
};

export interface Dictation extends DictationState {
  startRecording: () => void;
  /** Stops the recording and sends it to be transcribed. */
  stopRecording: () => void;
  /** Has no effect once the recording has stopped, as it does by itself at the limit. */
  cancelRecording: () => void;
  retryTranscription: () => void;
  /** Ends any step, deletes the recording and clears the transcript. */
  discard: () => void;
}

/** Mounting obtains the microphone permission; unmounting discards everything. */
export function useDictation(): Dictation {
  const dispatch = useAppDispatch();
  const state = useAppSelector(root => root.ai.dictation);
  const actions = useBoundActions(DICTATION_ACTIONS);

  useEffect(() => {
    dispatch(microphoneNeeded());
    return () => {
      dispatch(dictationDiscarded());
    };
  }, [dispatch]);

  return { ...state, ...actions };
}
