import { randomInt } from 'node:crypto';

import type { Helper } from '../HelperProcess';
import { PlatformError, type VirtualDisplay, type VirtualDisplayOptions } from '../platform';
import type { DisplayRequest } from './cgVirtualDisplay';

type DisplayHelper = Helper<DisplayRequest, string>;

const DEFAULT_PRODUCT_ID = 1;
const FALLBACK_PRODUCT_ID = 2;
const MAX_PRODUCT_ID = 0xffff;

/** Runs one helper process for each virtual display. */
export class MacosVirtualDisplays {
  private readonly helpers = new Set<DisplayHelper>();
  /** The last one that worked, which spares the next connection the failed attempts. */
  private readonly productIdsByFingerprint = new Map<string, number>();

  constructor(private readonly startHelper: () => DisplayHelper) {}

  /**
   * After "Stop Extending" in its menu bar, macOS never again brings a display of that identity
   * online. The fallback identity is fixed, so that macOS remembers its position too. The last one
   * is random, so that no saved state can block a tablet.
   */
  async createDisplay(options: VirtualDisplayOptions): Promise<VirtualDisplay> {
    const productIds = new Set([
      this.productIdsByFingerprint.get(options.fingerprint) ?? DEFAULT_PRODUCT_ID,
      FALLBACK_PRODUCT_ID,
      randomInt(FALLBACK_PRODUCT_ID + 1, MAX_PRODUCT_ID),
    ]);
    let refusal: PlatformError | undefined;
    for (const productId of productIds) {
      try {
        const display = await this.startDisplay({ ...options, productId });
        this.productIdsByFingerprint.set(options.fingerprint, productId);
        return display;
      } catch (error) {
        if (!(error instanceof PlatformError)) throw error;
        refusal = error;
      }
    }
    throw refusal;
  }

  async close(): Promise<void> {
    await Promise.all([...this.helpers].map((helper) => this.closeHelper(helper)));
  }

  private async startDisplay(request: DisplayRequest): Promise<VirtualDisplay> {
    const helper = this.startHelper();
    this.helpers.add(helper);
    try {
      return {
        displayId: await helper.sendRequest(request),
        async resize(size) {
          await helper.sendRequest({ ...request, size });
        },
        remove: () => this.closeHelper(helper),
      };
    } catch (error) {
      await this.closeHelper(helper);
      throw error;
    }
  }

  private async closeHelper(helper: DisplayHelper): Promise<void> {
    await helper.close();
    this.helpers.delete(helper);
  }
}
