import noop from 'lodash/noop';
import type { AudioRecorder, Recording } from '../../platform/types';

/** A peak at or below this level, in dBFS, is room noise. */
export const SILENCE_DECIBELS = -48;

/**
 * One recording, from its start to the deletion of its file. `stop` and
 * `discard` are safe at any time: they wait for the recorder to have started.
 */
export class RecordingSession {
  readonly started: Promise<void>;
  private stopped: Promise<Recording | null> | null = null;
  private hasSound = false;

  constructor(
    private readonly recorder: AudioRecorder,
    onLevel: (decibels: number) => void,
  ) {
    this.started = recorder.startRecording(decibels => {
      this.hasSound ||= decibels > SILENCE_DECIBELS;
      onLevel(decibels);
    });
  }

  /**
   * Resolves to null when nothing was captured, or only silence, for which
   * speech models invent text.
   */
  stop(): Promise<Recording | null> {
    this.stopped ??= this.started
      .then(() => this.recorder.stopRecording())
      .then(
        recording => (this.hasSound ? recording : null),
        () => null,
      );
    return this.stopped;
  }

  /** A file that cannot be deleted now goes with the next recording's. */
  async discard(): Promise<void> {
    await this.stop();
    await this.recorder.deleteRecordings().catch(noop);
  }
}
