import { isSameSize, type Point, type Rectangle, type Size } from '@outboard/protocol';

import { PlatformError } from '../../platform';
import { getBottom, getRight, intersectRectangles } from '../rectangles';
import { getRemainderMonitorName, isRemainderMonitor, isVirtualMonitor } from './monitors';
import { findAdjacentBounds, findRightmostBounds } from './placement';
import type { Monitor, Randr } from './randr';

/** What a split leaves at least, so that the computer keeps a usable display of its own. */
export const MIN_REMAINDER_WIDTH = 320;

/**
 * Adds and removes virtual monitors, by the first method that has room:
 *
 * 1. A spare output, which enlarges the screen.
 * 2. A part of an enabled output that no monitor covers. The pointer cannot leave the outputs.
 * 3. The right part of a headless output. A remainder monitor stands in for the rest of it.
 *
 * All state is in the X server, so several processes can do this at once, and one can clean up
 * after another. The process that adds a monitor claims its name until it removes it or dies.
 */
export class VirtualMonitors {
  constructor(private readonly randr: Randr) {}

  add(name: string, size: Size): void {
    this.changeLayout(() => {
      if (this.randr.isClaimed(name)) throw new Error(`Monitor "${name}" is already in use`);
      this.createMonitor(name, size);
      this.randr.setClaimed(name, true);
    });
  }

  /** Keeps the previous size when it throws. */
  resize(name: string, size: Size): void {
    this.changeLayout(() => {
      const previous = this.findMonitor(name);
      if (previous && isSameSize(previous.bounds, size)) return;
      if (previous) this.destroyMonitor(previous);
      try {
        this.createMonitor(name, size, previous?.bounds);
      } catch (error) {
        if (previous) {
          const { width, height } = previous.bounds;
          this.createMonitor(name, { width, height }, previous.bounds);
        }
        throw error;
      }
    });
  }

  remove(name: string): void {
    this.changeLayout(() => {
      this.randr.setClaimed(name, false);
      this.destroyUnclaimedMonitors();
    });
  }

  /** Removes the virtual monitors of processes that died. */
  removeUnclaimed(): void {
    this.changeLayout(() => {});
  }

  /** Other clients see only the final layout. `action` sees headless outputs unsplit. */
  private changeLayout(action: () => void): void {
    this.randr.runExclusively(() => {
      try {
        for (const { name } of this.randr.listMonitors().filter(isRemainderMonitor)) {
          this.randr.deleteMonitor(name);
        }
        this.destroyUnclaimedMonitors();
        action();
      } finally {
        this.addRemainderMonitor();
      }
    });
  }

  private createMonitor(name: string, size: Size, previousPosition?: Point): void {
    if (this.createOnSpareOutput(name, size, previousPosition)) return;
    const bounds = this.findUncoveredBounds(size, previousPosition) ?? this.findSplitBounds(size);
    if (!bounds) {
      throw new PlatformError(
        'no-space-for-virtual-display',
        `The X screen has no spare output or free area for ${size.width}×${size.height} pixels`,
      );
    }
    this.randr.addMonitor({ name, isPrimary: false, bounds, outputIds: [] });
  }

  /** Returns false when there is no spare output, or the driver refuses each one. */
  private createOnSpareOutput(name: string, size: Size, previousPosition?: Point): boolean {
    const maxArea = { x: 0, y: 0, ...this.randr.getMaxScreenSize() };
    const bounds = findAdjacentBounds(size, maxArea, this.listOccupied(), previousPosition);
    if (!bounds) return false;
    for (const output of this.randr.listOutputs().filter(({ isSpare }) => isSpare)) {
      this.fitScreen([...this.listOccupied(), bounds]);
      if (this.randr.enableOutput(output.id, name, bounds)) {
        this.randr.addMonitor({ name, isPrimary: false, outputIds: [output.id] });
        return true;
      }
      this.releaseOutput(output.id, name);
    }
    return false;
  }

  private findUncoveredBounds(size: Size, previousPosition?: Point): Rectangle | undefined {
    const occupied = this.randr.listMonitors().map(({ bounds }) => bounds);
    return this.randr
      .listOutputs()
      .map(({ bounds }) => bounds && findAdjacentBounds(size, bounds, occupied, previousPosition))
      .find((bounds) => bounds !== undefined);
  }

  private findSplitBounds(size: Size): Rectangle | undefined {
    const splittable = this.findSplittableMonitor();
    if (!splittable) return undefined;
    const occupied = this.randr
      .listMonitors()
      .filter(({ name }) => name !== splittable.name)
      .map(({ bounds }) => bounds);
    const reserved = { ...splittable.bounds, width: MIN_REMAINDER_WIDTH };
    return findRightmostBounds(size, splittable.bounds, [...occupied, reserved]);
  }

  private addRemainderMonitor(): void {
    const splittable = this.findSplittableMonitor();
    if (!splittable) return;
    const { bounds, isPrimary, outputIds } = splittable;
    const monitors = this.randr.listMonitors();
    const leftEdges = monitors
      .filter((monitor) => isVirtualMonitor(monitor) && intersectRectangles(monitor.bounds, bounds))
      .map((monitor) => monitor.bounds.x);
    if (leftEdges.length === 0) return;
    this.randr.addMonitor({
      name: getRemainderMonitorName(splittable),
      // Without a primary monitor, panels and new windows go to the first, which is a virtual one.
      isPrimary: isPrimary || !monitors.some((monitor) => monitor.isPrimary),
      bounds: { ...bounds, width: Math.min(...leftEdges) - bounds.x },
      outputIds,
    });
  }

  /** Splitting a monitor that a panel shows would show the tablet's picture there too. */
  private findSplittableMonitor(): Monitor | undefined {
    const headless = this.randr.listOutputs().filter(({ isHeadless }) => isHeadless);
    return this.randr
      .listMonitors()
      .find(
        ({ isAutomatic, outputIds }) =>
          isAutomatic && headless.some(({ id }) => outputIds.includes(id)),
      );
  }

  private destroyUnclaimedMonitors(): void {
    for (const monitor of this.randr.listMonitors().filter(isVirtualMonitor)) {
      if (!this.randr.isClaimed(monitor.name)) this.destroyMonitor(monitor);
    }
  }

  private destroyMonitor({ name, outputIds }: Monitor): void {
    this.randr.deleteMonitor(name);
    for (const outputId of outputIds) this.releaseOutput(outputId, name);
  }

  private releaseOutput(outputId: number, modeName: string): void {
    this.randr.disableOutput(outputId);
    this.randr.deleteMode(outputId, modeName);
    this.fitScreen(this.listOccupied());
  }

  private fitScreen(areas: Rectangle[]): void {
    if (areas.length === 0) return;
    const width = Math.max(...areas.map(getRight));
    const height = Math.max(...areas.map(getBottom));
    this.randr.setScreenSize({ width, height });
  }

  private listOccupied(): Rectangle[] {
    const items = [...this.randr.listMonitors(), ...this.randr.listOutputs()];
    return items.flatMap(({ bounds }) => bounds ?? []);
  }

  private findMonitor(name: string): Monitor | undefined {
    return this.randr.listMonitors().find((monitor) => monitor.name === name);
  }
}
