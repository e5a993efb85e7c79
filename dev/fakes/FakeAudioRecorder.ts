import type { AudioRecorder, Recording } from '../../src/platform/types';

const SAMPLE_RATE = 8000;
const LEVEL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -70;
const SPEECH_DECIBELS = [-30, -14, -22, -9, -18, -26, -12, -20, -34, -16];

/** Encodes a tone, or silence at amplitude 0, as a 16-bit mono WAV file. */
function encodeWav(durationMs: number, amplitude: number): Blob {
  const samples = Int16Array.from(
    { length: Math.round((durationMs / 1000) * SAMPLE_RATE) },
    (_, index) => amplitude * Math.sin(index / 4),
  );
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(36 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16), // Chunk size.
      Uint16Array.of(1, 1), // PCM, one channel.
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2),
      Uint16Array.of(2, 16), // Bytes and bits per sample.
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ],
    { type: 'audio/wav' },
  );
}

export class FakeAudioRecorder implements AudioRecorder {
  isSilent = false;
  /** Recordings that were started and not deleted since. */
  fileCount = 0;
  private activeRecording: {
    startedAtMs: number;
    levelTimer: ReturnType<typeof setInterval>;
  } | null = null;

  get isRecording(): boolean {
    return this.activeRecording !== null;
  }

  async startRecording(onLevel: (decibels: number) => void): Promise<void> {
    if (this.isRecording) {
      throw new Error('startRecording was called during a recording.');
    }
    let levelIndex = 0;
    const levelTimer = setInterval(() => {
      const speechLevel =
        SPEECH_DECIBELS[levelIndex++ % SPEECH_DECIBELS.length];
      onLevel(this.isSilent ? SILENCE_DECIBELS : (speechLevel ?? 0));
    }, LEVEL_INTERVAL_MS);
    this.activeRecording = { startedAtMs: Date.now(), levelTimer };
    this.fileCount += 1;
  }

  async stopRecording(): Promise<Recording> {
    if (this.activeRecording === null) {
      throw new Error('stopRecording was called without a recording.');
    }
    const { startedAtMs, levelTimer } = this.activeRecording;
    clearInterval(levelTimer);
    this.activeRecording = null;
    const audio = encodeWav(Date.now() - startedAtMs, this.isSilent ? 0 : 8000);
    return {
      appendToForm: (form, fieldName) =>
        form.append(fieldName, audio, 'recording.wav'),
    };
  }

  async deleteRecordings(): Promise<void> {
    this.fileCount = 0;
  }
}
