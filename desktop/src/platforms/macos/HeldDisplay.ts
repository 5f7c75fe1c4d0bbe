import { fitSize, isSameSize, type Size } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import { PlatformError } from '../platform';
import { createDisplayObject, type DisplayRequest, publishMode } from './cgVirtualDisplay';
import { hasMode, leaveMirrorSet, selectMode } from './displayConfiguration';
import { type DisplayMode, listDisplayIds } from './displays';
import { type Macos, processEvents } from './macos';

/** macOS refuses a HiDPI mode whose shorter side has fewer points. */
const MIN_HIDPI_POINTS = 526;
/** macOS can refuse a larger first mode, and accept the same mode once the display is online. */
const MAX_FIRST_SIDES = { longer: 3200, shorter: 1800 };
const UNASSIGNED_UNIT_NUMBER = 0xffff_ffff;

const POLL_INTERVAL_MS = 100;
/** For seconds after a change, macOS may restore a saved mode or mirror set. Later, the user may. */
const SETTLE_DURATION_MS = 5_000;

/** The virtual display that this process holds. */
export class HeldDisplay {
  private readonly display: Pointer;
  private target: { mode: DisplayMode; settleTimeMs: number } | undefined;

  constructor(
    private readonly macos: Macos,
    request: DisplayRequest,
  ) {
    this.display = createDisplayObject(macos, request);
    setInterval(() => this.maintainDisplay(), POLL_INTERVAL_MS).unref();
  }

  get id(): number {
    return this.macos.objc.sendMessage(this.display, 'displayID');
  }

  /** Resolves when the display extends the desktop. */
  async setSize(size: Size): Promise<void> {
    if (!this.target) {
      const firstSize = limitFirstSize(size);
      await this.applySize(firstSize);
      this.checkUnitNumber();
      if (isSameSize(firstSize, size)) return;
    }
    await this.applySize(size);
  }

  private async applySize(pixelSize: Size): Promise<void> {
    const isHiDpi = Math.min(pixelSize.width, pixelSize.height) / 2 >= MIN_HIDPI_POINTS;
    const mode = { pixelSize, scale: isHiDpi ? 2 : 1 };
    publishMode(this.macos, this.display, mode);
    const settleTimeMs = performance.now() + SETTLE_DURATION_MS;
    this.target = { mode, settleTimeMs };

    while (performance.now() < settleTimeMs) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      if (this.isExtending() && hasMode(this.macos, this.id, mode)) return;
    }
    // A display in another mode is still usable, because the stream is scaled to fit.
    if (!this.isExtending()) {
      throw new PlatformError('virtual-display-unsupported', `Display ${this.id} stayed inactive`);
    }
  }

  private maintainDisplay(): void {
    processEvents(this.macos);
    if (!this.target || performance.now() > this.target.settleTimeMs) return;
    const { mode } = this.target;
    leaveMirrorSet(this.macos, this.id);
    if (!hasMode(this.macos, this.id, mode)) selectMode(this.macos, this.id, mode);
  }

  private isExtending(): boolean {
    const { CGGetActiveDisplayList, CGDisplayMirrorsDisplay } = this.macos.frameworks;
    const { id } = this;
    return listDisplayIds(CGGetActiveDisplayList).includes(id) && !CGDisplayMirrorsDisplay(id);
  }

  /**
   * macOS numbers a display by the count of displays, so one added after the removal of an older
   * one can share a unit number. Its capture would then show the other tablet's picture.
   */
  private checkUnitNumber(): void {
    const { CGGetOnlineDisplayList, CGDisplayUnitNumber } = this.macos.frameworks;
    const unitNumber = CGDisplayUnitNumber(this.id);
    const isShared = listDisplayIds(CGGetOnlineDisplayList).some(
      (id) => id !== this.id && CGDisplayUnitNumber(id) === unitNumber,
    );
    if (isShared && unitNumber !== UNASSIGNED_UNIT_NUMBER) {
      throw new Error(
        'macOS cannot tell this display from another one. ' +
          'Disconnect the other tablets, then extend onto each of them again.',
      );
    }
  }
}

function limitFirstSize(size: Size): Size {
  const { longer, shorter } = MAX_FIRST_SIDES;
  const isLandscape = size.width >= size.height;
  return fitSize(
    size,
    isLandscape ? { width: longer, height: shorter } : { width: shorter, height: longer },
  );
}
