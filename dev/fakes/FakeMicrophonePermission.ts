import type { MicrophonePermission } from '../../src/platform/types';

export class FakeMicrophonePermission implements MicrophonePermission {
  isGranted = false;
  /** What the user answers in the system prompt. */
  willGrant = true;
  requestCount = 0;
  openSettingsCount = 0;

  async checkPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.requestCount += 1;
    this.isGranted ||= this.willGrant;
    return this.isGranted;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
