import { isDeepStrictEqual } from 'node:util';

import type { Display, PlatformProblem } from '../platforms/platform';
import type { SessionContext } from '../session/sessionContext';

/** Node has no event for a change of permissions, displays or addresses. */
export const SYSTEM_POLL_INTERVAL_MS = 2_000;

export interface SystemStatus {
  problems: PlatformProblem[];
  /** Without the tablets' virtual displays. */
  displays: Display[];
  addresses: string[];
}

/** Polls the computer's permissions, displays and network addresses. */
export class SystemMonitor {
  status: SystemStatus;

  private isStopped = false;
  private readonly timer = setInterval(() => void this.refresh(), SYSTEM_POLL_INTERVAL_MS);

  constructor(
    private readonly context: SessionContext,
    private readonly onChange: (previous: SystemStatus) => void,
  ) {
    this.status = { problems: [], displays: [], addresses: context.network.listAddresses() };
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    const { platform, network, virtualDisplays } = this.context;
    const [problems, allDisplays] = await Promise.all([
      platform.listProblems().catch(() => this.status.problems),
      // Without a display server this rejects, and `problems` gives the reason.
      platform.listDisplays().catch(() => []),
    ]);
    if (this.isStopped) return;
    const displays = allDisplays.filter(({ id }) => !virtualDisplays.isVirtual(id));
    const previous = this.status;
    this.status = { problems, displays, addresses: network.listAddresses() };
    if (!isDeepStrictEqual(this.status, previous)) this.onChange(previous);
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.timer);
  }
}
