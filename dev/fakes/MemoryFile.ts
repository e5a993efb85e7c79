import type { DatabaseFile } from './SqlJsDatabase';

/** Lets a new `SqlJsDatabase` open what an earlier one wrote, as after a restart. */
export class MemoryFile implements DatabaseFile {
  bytes: Uint8Array | null = null;

  async readBytes(): Promise<Uint8Array | null> {
    return this.bytes;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.bytes = bytes;
  }

  async deleteBytes(): Promise<void> {
    this.bytes = null;
  }
}
