import type { Clipboard } from '../../src/platform/types';

export class FakeClipboard implements Clipboard {
  /** Null stands for an empty clipboard or one that holds an image. */
  text: string | null = null;
  readCount = 0;

  async readText(): Promise<string | null> {
    this.readCount += 1;
    return this.text;
  }
}
