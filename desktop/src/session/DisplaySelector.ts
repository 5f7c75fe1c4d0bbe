import { isDeepStrictEqual } from 'node:util';

import { type AuthenticatedTablet, SessionError, type Size } from '@outboard/protocol';

import type { Display } from '../platforms/platform';
import type { SessionContext } from './sessionContext';
import type { SessionSettings } from './sessionState';
import { areDisplaysAsleep } from './SleepDetector';

/** Finds the display that one connection streams: a virtual one, or the one chosen for Mirror. */
export class DisplaySelector {
  private virtualDisplayId: string | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly sessionId: string,
    private readonly tablet: AuthenticatedTablet,
  ) {}

  /** Rejects with a SessionError. It never returns another display in place of a missing one. */
  async selectDisplay({ mode, displayId }: SessionSettings, tabletSize: Size): Promise<Display> {
    const { virtualDisplays } = this.context;
    if (mode === 'mirror') {
      this.virtualDisplayId = null;
      await virtualDisplays.release(this.sessionId);
      return this.getDisplay(displayId);
    }
    // A virtual display that the user switched off during this connection is not created again.
    if (this.virtualDisplayId !== null) await this.getDisplay(this.virtualDisplayId);
    const { fingerprint, name } = this.tablet;
    const options = { fingerprint, name, size: tabletSize };
    this.virtualDisplayId = await virtualDisplays.acquire(this.sessionId, options);
    return this.getDisplay(this.virtualDisplayId);
  }

  /** Resolves to whether `display` was moved, resized or removed. Never rejects. */
  async hasDisplayChanged(display: Display): Promise<boolean> {
    const current = await this.getDisplay(display.id).catch(() => null);
    return (
      !isDeepStrictEqual(current?.bounds, display.bounds) ||
      !isDeepStrictEqual(current?.pixelSize, display.pixelSize)
    );
  }

  /** A `displayId` of null selects the primary display. */
  private async getDisplay(displayId: string | null): Promise<Display> {
    const displays = await this.context.platform.listDisplays().catch((cause: unknown) => {
      throw new SessionError('capture-failed', 'Displays could not be listed', { cause });
    });
    const display =
      displayId === null
        ? (displays.find(({ isPrimary }) => isPrimary) ?? displays[0])
        : displays.find(({ id }) => id === displayId);
    if (display) return display;
    throw new SessionError(
      (await areDisplaysAsleep(this.context.platform)) ? 'sleep' : 'display-removed',
      `Display ${displayId ?? 'primary'} is not listed`,
    );
  }
}
