import type { Helper } from '../HelperProcess';
import type { VirtualDisplay, VirtualDisplayOptions } from '../platform';

type DisplayHelper = Helper<VirtualDisplayOptions, string>;

/** Runs one helper process for each virtual display. */
export class MacosVirtualDisplays {
  private readonly helpers = new Set<DisplayHelper>();

  constructor(private readonly startHelper: () => DisplayHelper) {}

  async createDisplay(options: VirtualDisplayOptions): Promise<VirtualDisplay> {
    const helper = this.startHelper();
    this.helpers.add(helper);
    try {
      return {
        displayId: await helper.sendRequest(options),
        async resize(size) {
          await helper.sendRequest({ ...options, size });
        },
        remove: () => this.closeHelper(helper),
      };
    } catch (error) {
      await this.closeHelper(helper);
      throw error;
    }
  }

  async close(): Promise<void> {
    await Promise.all([...this.helpers].map((helper) => this.closeHelper(helper)));
  }

  private async closeHelper(helper: DisplayHelper): Promise<void> {
    await helper.close();
    this.helpers.delete(helper);
  }
}
