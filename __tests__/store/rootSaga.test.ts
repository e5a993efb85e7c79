import { recordingRequested } from '../../src/store/ai/dictationSlice';
import { createOfflineDevice } from '../support/TestDevice';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function crashDictationSaga() {
  const device = await createOfflineDevice();
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(device.services.audioRecorder, 'startRecording')
    .mockImplementationOnce(() => {
      throw new TypeError('Unexpected');
    });
  device.dispatch(recordingRequested());
  return device;
}

test('an uncaught error in one saga leaves the others running', async () => {
  const device = await crashDictationSaga();

  device.services.foregroundStatus.setValue(true);

  expect(device.state.device.isForeground).toBe(true);
});

test('a saga runs again after an uncaught error', async () => {
  const device = await crashDictationSaga();
  await jest.advanceTimersByTimeAsync(1000);

  device.dispatch(recordingRequested());

  expect(device.state.ai.dictation.status).toBe('recording');
});
