import type { Size } from '@outboard/protocol';

import type { Helper } from '../HelperProcess';
import {
  PlatformError,
  type PlatformProblem,
  type VirtualDisplay,
  type VirtualDisplayOptions,
} from '../platform';
import { type DisplayDriver, DRIVER_DOWNLOAD_URL } from './DisplayDriver';
import {
  addRequirement,
  type DriverRequirement,
  listMissingSizes,
  listSizes,
} from './driverSettings';
import type { MonitorRequest } from './monitorProcess';

type MonitorHelper = Helper<MonitorRequest, string>;

/** Creates virtual displays from the driver's monitors, and tracks what the driver lacks. */
export class WindowsVirtualDisplays {
  private helper: MonitorHelper | undefined;
  private readonly displayIds = new Set<string>();
  private unmetRequirement: DriverRequirement | undefined;

  constructor(
    private readonly driver: DisplayDriver,
    private readonly startHelper: () => MonitorHelper,
  ) {}

  listProblems(): PlatformProblem[] {
    if (!this.driver.isInstalled()) return ['display-driver-missing'];
    return this.unmetRequirement ? ['display-driver-needs-setup'] : [];
  }

  async createDisplay({ fingerprint, size }: VirtualDisplayOptions): Promise<VirtualDisplay> {
    if (!this.driver.isInstalled()) {
      throw new PlatformError(
        'display-driver-missing',
        `Extend needs the Virtual Display Driver: ${DRIVER_DOWNLOAD_URL}`,
      );
    }
    const id = await this.attachMonitor(fingerprint, size);
    this.displayIds.add(id);
    let isRemoved = false;
    return {
      displayId: id,
      resize: async (newSize) => {
        const sizes = listSizes(await this.driver.readSettings());
        await this.sendRequest({ type: 'resize', id, size: findClosestSize(sizes, newSize) });
      },
      remove: async () => {
        // By a second call, the monitor may belong to another tablet.
        if (isRemoved) return;
        isRemoved = true;
        if (this.displayIds.delete(id)) await this.sendRequest({ type: 'detach', id });
      },
    };
  }

  /** Adds what the last refused display needed. */
  async setUpDriver(): Promise<void> {
    if (!this.unmetRequirement) return;
    const settings = await this.driver.readSettings();
    await this.driver.applySettings(addRequirement(settings, this.unmetRequirement));
    this.unmetRequirement = undefined;
  }

  async close(): Promise<void> {
    this.displayIds.clear();
    await this.helper?.close();
  }

  private async attachMonitor(fingerprint: string, size: Size): Promise<string> {
    // Both orientations, so that a rotation needs no further setup.
    const sizes = [size, { width: size.height, height: size.width }];
    if (listMissingSizes(await this.driver.readSettings(), sizes).length > 0) {
      throw this.requireSetup(sizes);
    }
    try {
      const id = await this.sendRequest({ type: 'attach', fingerprint, size });
      this.unmetRequirement = undefined;
      return id;
    } catch (error) {
      throw error instanceof PlatformError ? this.requireSetup(sizes, error) : error;
    }
  }

  private requireSetup(sizes: Size[], cause?: Error): PlatformError {
    const monitorCount = this.displayIds.size + 1;
    this.unmetRequirement = { sizes, monitorCount };
    const resolutions = sizes.map(({ width, height }) => `${width}×${height}`).join(' and ');
    return new PlatformError(
      'display-driver-needs-setup',
      `The Virtual Display Driver needs the resolutions ${resolutions}, ` +
        `a display count of at least ${monitorCount}, and then a restart of its device.`,
      { cause },
    );
  }

  private sendRequest(request: MonitorRequest): Promise<string> {
    if (!this.helper || this.helper.hasExited) this.helper = this.startHelper();
    return this.helper.sendRequest(request);
  }
}

/** Prefers the aspect ratio of `size`, which fills the tablet, and then its width. */
function findClosestSize(sizes: Size[], size: Size): Size {
  const getAspectErrorPercent = ({ width, height }: Size): number =>
    Math.round(100 * Math.abs(Math.log(width / height / (size.width / size.height))));
  const getWidthError = ({ width }: Size): number => Math.abs(width - size.width);
  const [closestSize = size] = sizes.toSorted(
    (first, second) =>
      getAspectErrorPercent(first) - getAspectErrorPercent(second) ||
      getWidthError(first) - getWidthError(second),
  );
  return closestSize;
}
