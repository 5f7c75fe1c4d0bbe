import type { KeyValueStore } from '@outboard/protocol';

export class MemoryStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** While true, every call rejects, like a locked keychain or a full disk. */
  isRefusing = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isRefusing) throw new Error(`Store refused to read "${key}"`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isRefusing) throw new Error(`Store refused to write "${key}"`);
    this.items.set(key, value);
  }
}
