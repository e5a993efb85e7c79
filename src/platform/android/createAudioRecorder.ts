import { Sound, type AudioSet } from 'react-native-nitro-sound';
import type { AudioRecorder } from '../types';
import type { Spec as NativeHost } from './NativeReplydeckHost';

/** Mono AAC at the rate that speech models use: about 240 kB a minute. */
const SPEECH_AUDIO_SET: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
};
const LEVEL_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -160;

export function createAudioRecorder(host: NativeHost): AudioRecorder {
  return {
    async startRecording(onLevel) {
      // The library's default path is in permanent storage, and is never deleted.
      const path = await host.createRecordingPath();
      Sound.setSubscriptionDuration(LEVEL_INTERVAL_SECONDS);
      await Sound.startRecorder(path, SPEECH_AUDIO_SET, true);
      Sound.addRecordBackListener(({ currentMetering }) =>
        onLevel(currentMetering ?? SILENCE_DECIBELS),
      );
    },
    async stopRecording() {
      Sound.removeRecordBackListener();
      const uri = await Sound.stopRecorder();
      return {
        appendToForm: (form, fieldName) =>
          form.append(fieldName, {
            uri,
            name: 'recording.m4a',
            type: 'audio/mp4',
          }),
      };
    },
    deleteRecordings: () => host.deleteRecordings(),
  };
}
