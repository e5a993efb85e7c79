import { createAudioRecorder } from '../../../src/platform/android/createAudioRecorder';

const RECORDING_PATH = '/data/user/0/com.replydeck/cache/recordings/1.m4a';

// The results are those of the library's Sound.kt.
const mockSound = {
  path: null,
  listener: null,
  setSubscriptionDuration: jest.fn(),
  async startRecorder(path, _audioSet, isMeteringEnabled) {
    Object.assign(this, { path, isMeteringEnabled });
    return `file://${path}`;
  },
  stopRecorder: jest.fn(async () => `file://${mockSound.path}`),
  addRecordBackListener(listener) {
    this.listener = listener;
  },
  removeRecordBackListener() {
    this.listener = null;
  },
  emitLevel(decibels) {
    this.listener?.({
      isRecording: true,
      currentPosition: 100,
      currentMetering: this.isMeteringEnabled ? decibels : 0,
      recordSecs: 100,
    });
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

const recorder = createAudioRecorder({
  createRecordingPath: async () => RECORDING_PATH,
});

test('a recording is uploaded from the cache directory as an m4a file', async () => {
  const form = { append: jest.fn() };

  await recorder.startRecording(() => {});
  (await recorder.stopRecording()).appendToForm(form, 'audio');

  expect(form.append).toHaveBeenCalledWith('audio', {
    uri: `file://${RECORDING_PATH}`,
    name: 'recording.m4a',
    type: 'audio/mp4',
  });
});

test('levels are reported in decibels while recording', async () => {
  const onLevel = jest.fn();
  await recorder.startRecording(onLevel);

  mockSound.emitLevel(-23.5);

  expect(onLevel.mock.calls).toEqual([[-23.5]]);
});

test('no level is reported after a stop that fails', async () => {
  const onLevel = jest.fn();
  await recorder.startRecording(onLevel);
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed.');
  mockSound.emitLevel(-23.5);

  expect(onLevel).not.toHaveBeenCalled();
});
