import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  dictationDiscarded,
  recordingCancelled,
  recordingRequested,
  recordingStopped,
  transcriptionRetried,
} from '../../../src/store/ai/dictationSlice';
import {
  sessionExpired,
  signedOut,
} from '../../../src/store/session/sessionSlice';
import { installFakeAiApi } from '../../support/fakeAiApi';
import { createSignedInStore, startStore } from '../../support/signedInStore';

const api = installFakeAiApi();

afterEach(() => jest.useRealTimers());

async function createDictation() {
  const { store, services } = await createSignedInStore();
  jest.useFakeTimers();
  async function dispatchAndWait(action, durationMs = 0) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  async function recordFor(durationMs) {
    await dispatchAndWait(recordingRequested(), durationMs);
    await dispatchAndWait(recordingStopped());
  }
  return {
    store,
    recorder: services.audioRecorder,
    getState: () => store.getState().ai.dictation,
    dispatchAndWait,
    recordFor,
  };
}

async function sendResponse(data, status?) {
  api.getLastRequest().respond(data, status);
  await jest.advanceTimersByTimeAsync(0);
}

test('uploads nothing until the recording stops', async () => {
  const { dispatchAndWait, getState } = await createDictation();

  await dispatchAndWait(recordingRequested(), 7000);

  expect(getState()).toMatchObject({ status: 'recording', elapsedMs: 7000 });
  expect(api.requests).toEqual([]);
});

test('deletes the file once the transcript has arrived', async () => {
  const { recordFor, getState, recorder } = await createDictation();

  await recordFor(1000);
  await sendResponse({ text: 'See you tomorrow' });

  expect(getState().transcript).toBe('See you tomorrow');
  expect(recorder.fileCount).toBe(0);
});

test('stops and uploads at 60 seconds', async () => {
  const { dispatchAndWait, recorder } = await createDictation();

  await dispatchAndWait(recordingRequested(), 59_900);
  expect(recorder.isRecording).toBe(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(recorder.isRecording).toBe(false);
  expect(api.requests).toHaveLength(1);
});

test('keeps a full-length recording when the held touch is cancelled afterwards', async () => {
  const { dispatchAndWait, getState } = await createDictation();
  await dispatchAndWait(recordingRequested(), 60_000);

  await dispatchAndWait(recordingCancelled());
  await sendResponse({ text: 'A long message' });

  expect(getState().transcript).toBe('A long message');
});

test('does not upload three seconds of silence', async () => {
  const { recordFor, getState, recorder } = await createDictation();
  recorder.isSilent = true;

  await recordFor(3000);

  expect(api.requests).toEqual([]);
  expect(getState().failure?.message).toBe("Didn't catch that");
  expect(recorder.fileCount).toBe(0);
});

test('reports an empty transcript as no speech', async () => {
  const { recordFor, getState } = await createDictation();

  await recordFor(1000);
  await sendResponse({ text: '' });

  expect(getState().failure?.message).toBe("Didn't catch that");
});

test('keeps the file after a failed upload and sends it again', async () => {
  const { recordFor, dispatchAndWait, getState, recorder } =
    await createDictation();
  await recordFor(1000);
  await sendResponse({ code: 'ai_failed' }, 502);
  expect(recorder.fileCount).toBe(1);

  await dispatchAndWait(transcriptionRetried());
  await sendResponse({ text: 'Hello' });

  expect(getState().transcript).toBe('Hello');
});

test('deletes the file after a refusal', async () => {
  const { recordFor, getState, recorder } = await createDictation();

  await recordFor(1000);
  await sendResponse({ code: 'ai_refused' }, 422);

  expect(getState().failure?.message).toBe('Request not allowed');
  expect(recorder.fileCount).toBe(0);
});

test.each([
  ['cancel', recordingCancelled()],
  ['discard', dictationDiscarded()],
  ['session expiry', sessionExpired()],
  ['sign-out', signedOut('deactivation')],
])('stops and deletes a recording on %s', async (_, action) => {
  const { dispatchAndWait, recorder } = await createDictation();
  await dispatchAndWait(recordingRequested(), 1000);

  await dispatchAndWait(action);

  expect(recorder).toMatchObject({ isRecording: false, fileCount: 0 });
  expect(api.requests).toEqual([]);
});

test('aborts the upload on discard', async () => {
  const { recordFor, dispatchAndWait, recorder } = await createDictation();
  await recordFor(1000);

  await dispatchAndWait(dictationDiscarded());

  expect(api.getLastRequest().config.signal?.aborted).toBe(true);
  expect(recorder.fileCount).toBe(0);
});

test.each([
  ['release', recordingStopped()],
  ['discard', dictationDiscarded()],
])('stops a recorder that starts only after the %s', async (_, action) => {
  const { dispatchAndWait, recorder } = await createDictation();
  const startRecording = recorder.startRecording.bind(recorder);
  jest.spyOn(recorder, 'startRecording').mockImplementation(async onLevel => {
    await new Promise(resolve => setTimeout(resolve, 200));
    return startRecording(onLevel);
  });

  await dispatchAndWait(recordingRequested());
  await dispatchAndWait(action, 200);

  expect(recorder).toMatchObject({ isRecording: false, fileCount: 0 });
});

test('records again after the recorder failed to start', async () => {
  const { dispatchAndWait, getState, recorder } = await createDictation();
  jest.spyOn(recorder, 'startRecording').mockRejectedValueOnce(new Error());
  await dispatchAndWait(recordingRequested());
  expect(getState().failure?.message).toMatch(/Couldn't start the microphone/);

  await dispatchAndWait(recordingRequested());

  expect(recorder.isRecording).toBe(true);
});

test('deletes leftover recordings at start, even while signed out', async () => {
  const services = createFakeServices();
  services.audioRecorder.fileCount = 2;

  await startStore(services);

  expect(services.audioRecorder.fileCount).toBe(0);
});
