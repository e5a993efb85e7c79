import { buffers, channel, type Channel } from 'redux-saga';
import {
  call,
  delay,
  put,
  race,
  take,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';
import { MAX_RECORDING_MS } from '../../constants/limits';
import type { Recording } from '../../platform/types';
import { transcribeRecording } from '../../services/api/ai';
import { getServices } from '../context';
import { callWithFallback } from '../effects';
import {
  callAiService,
  describeAiError,
  type AiFailure,
} from './callAiService';
import {
  dictationDiscarded,
  dictationFailed,
  levelMeasured,
  microphoneNeeded,
  permissionChecked,
  recordingCancelled,
  recordingRequested,
  recordingStarted,
  recordingStopped,
  transcriptionRetried,
  transcriptionStarted,
  transcriptReceived,
} from './dictationSlice';
import { RecordingSession } from './RecordingSession';

const NO_SPEECH: AiFailure = { message: "Didn't catch that", canRetry: false };
const RECORDER_FAILED: AiFailure = {
  message: "Couldn't start the microphone. Another app may be using it.",
  canRetry: false,
};

function* publishLevels(levels: Channel<number>): SagaGenerator<void> {
  const startedAtMs = Date.now();
  while (true) {
    const decibels = yield* take(levels);
    yield* put(
      levelMeasured({ decibels, elapsedMs: Date.now() - startedAtMs }),
    );
  }
}

function* recordUntilLimit(
  session: RecordingSession,
  levels: Channel<number>,
): SagaGenerator<void> {
  yield* call(() => session.started);
  yield* race([call(publishLevels, levels), delay(MAX_RECORDING_MS)]);
}

/** After a failure that can be retried, waits for the user and uploads again. */
function* uploadRecording(recording: Recording): SagaGenerator<void> {
  while (true) {
    yield* put(transcriptionStarted());
    try {
      const text = yield* callAiService((http, signal) =>
        transcribeRecording(http, recording, signal),
      );
      yield* put(text ? transcriptReceived(text) : dictationFailed(NO_SPEECH));
      return;
    } catch (error) {
      const failure = describeAiError(error);
      yield* put(dictationFailed(failure));
      if (!failure.canRetry) {
        return;
      }
    }
    yield* take(transcriptionRetried);
  }
}

function* recordAndTranscribe(
  session: RecordingSession,
  levels: Channel<number>,
): SagaGenerator<void> {
  yield* put(recordingStarted());
  try {
    const { cancellation } = yield* race({
      limit: call(recordUntilLimit, session, levels),
      stop: take(recordingStopped),
      cancellation: take(recordingCancelled),
    });
    if (cancellation) {
      yield* put(dictationDiscarded());
      return;
    }
  } catch {
    yield* put(dictationFailed(RECORDER_FAILED));
    return;
  }
  const recording = yield* call(() => session.stop());
  if (recording === null) {
    yield* put(dictationFailed(NO_SPEECH));
  } else {
    yield* call(uploadRecording, recording);
  }
}

function* runDictation(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const levels = channel<number>(buffers.sliding(1));
  const session = new RecordingSession(platform.audioRecorder, levels.put);
  try {
    yield* race([
      call(recordAndTranscribe, session, levels),
      take(dictationDiscarded),
    ]);
  } finally {
    yield* call(() => session.discard());
  }
}

function* watchPermission(): SagaGenerator<void> {
  const { microphonePermission } = (yield* getServices()).platform;
  // The prompt hides the keyboard and the panel opens again afterwards, so
  // prompting on every opening would never end for a user who declines.
  let hasPrompted = false;

  async function obtainPermission(): Promise<boolean> {
    const isGranted = await microphonePermission.checkPermission();
    if (isGranted || hasPrompted) {
      return isGranted;
    }
    hasPrompted = true;
    return microphonePermission.requestPermission();
  }

  yield* takeLatest(microphoneNeeded, function* () {
    const isGranted = yield* callWithFallback(obtainPermission, false);
    yield* put(permissionChecked(isGranted));
  });
}

/** A process that was killed during a dictation leaves its file behind. */
export function* deleteLeftoverRecordings(): SagaGenerator<void> {
  const { audioRecorder } = (yield* getServices()).platform;
  yield* callWithFallback(() => audioRecorder.deleteRecordings(), undefined);
}

export function* dictationSaga(): SagaGenerator<void> {
  yield* takeLeading(recordingRequested, runDictation);
  yield* call(watchPermission);
}
