import type { AppLinks } from '../../src/platform/types';
import { Emitter } from './Emitter';

export class FakeAppLinks extends Emitter<string> implements AppLinks {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.emit(url);
  }
}
