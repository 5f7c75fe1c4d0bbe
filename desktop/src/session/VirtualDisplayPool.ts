import { isSameSize, SessionError, type Size } from '@outboard/protocol';

import type { Platform, VirtualDisplay, VirtualDisplayOptions } from '../platforms/platform';
import { TaskQueue } from '../TaskQueue';

interface Entry {
  display: VirtualDisplay;
  size: Size;
  sessionId: string;
}

/**
 * One virtual display per tablet. It outlives a connection, so that windows keep their positions,
 * and passes to a newer session with the same tablet.
 */
export class VirtualDisplayPool {
  private readonly entriesByFingerprint = new Map<string, Entry>();
  /** Each change moves the system's other displays, so changes must not overlap. */
  private readonly queue = new TaskQueue();

  constructor(private readonly platform: Platform) {}

  isVirtual(displayId: string): boolean {
    return [...this.entriesByFingerprint.values()].some(
      ({ display }) => display.displayId === displayId,
    );
  }

  /** Creates or resizes the tablet's display, and returns its id. Rejects with a SessionError. */
  async acquire(sessionId: string, options: VirtualDisplayOptions): Promise<string> {
    const { fingerprint, size } = options;
    try {
      return await this.queue.run(async () => {
        const entry = await this.findAttachedEntry(fingerprint);
        if (entry && !isSameSize(entry.size, size)) await entry.display.resize(size);
        const display = entry?.display ?? (await this.platform.createVirtualDisplay(options));
        this.entriesByFingerprint.set(fingerprint, { display, size, sessionId });
        return display.displayId;
      });
    } catch (error) {
      const message = `No virtual display of ${size.width}x${size.height}`;
      throw new SessionError('virtual-display-failed', message, { cause: error });
    }
  }

  /** Removes the display that `sessionId` acquired last, if it has one. Never rejects. */
  release(sessionId: string): Promise<void> {
    return this.queue.run(async () => {
      for (const [fingerprint, entry] of this.entriesByFingerprint) {
        if (entry.sessionId === sessionId) await this.removeEntry(fingerprint, entry);
      }
    });
  }

  /** The system can drop a display, for example during sleep. Its entry is then removed. */
  private async findAttachedEntry(fingerprint: string): Promise<Entry | undefined> {
    const entry = this.entriesByFingerprint.get(fingerprint);
    if (!entry) return undefined;
    const displays = await this.platform.listDisplays();
    if (displays.some(({ id }) => id === entry.display.displayId)) return entry;
    await this.removeEntry(fingerprint, entry);
    return undefined;
  }

  private async removeEntry(fingerprint: string, { display }: Entry): Promise<void> {
    // If removal fails, the system still removes the display when the companion exits.
    await display.remove().catch(() => undefined);
    this.entriesByFingerprint.delete(fingerprint);
  }
}
