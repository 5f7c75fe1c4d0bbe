import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { KeyValueStore } from '@outboard/protocol';
import writeFileAtomic from 'write-file-atomic';

/** One JSON file per key. Writes are atomic, and only the owning user can read the files. */
export class FileStore implements KeyValueStore {
  constructor(private readonly directory: string) {}

  getPath(key: string): string {
    return join(this.directory, `${key}.json`);
  }

  async getItem(key: string): Promise<string | null> {
    try {
      return await readFile(this.getPath(key), 'utf8');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
    await writeFileAtomic(this.getPath(key), value, { mode: 0o600 });
  }
}
