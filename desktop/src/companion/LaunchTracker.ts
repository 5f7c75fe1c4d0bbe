import { RateLimiter, type TabletAdvertisement } from '@outboard/protocol';

/** Several launches of each of MAX_PEER_COUNT tablets. The oldest launch is deleted first. */
const MAX_LAUNCH_COUNT = 1_024;
/** TXT records are unauthenticated, so forged launches must not cause endless handshakes. */
const LAUNCH_LIMIT = { maxCount: 10, windowMs: 60_000 };

/** Recognises each opening of a tablet's app once, however often mDNS repeats its record. */
export class LaunchTracker {
  private readonly seenLaunches = new Set<string>();
  private readonly rateLimiter = new RateLimiter(LAUNCH_LIMIT);

  /** Returns true at the first sighting of this launch. */
  recordLaunch({ id, launchId }: TabletAdvertisement): boolean {
    const launch = `${id}/${launchId}`;
    if (this.seenLaunches.has(launch)) return false;
    const [oldestLaunch] = this.seenLaunches;
    if (oldestLaunch && this.seenLaunches.size === MAX_LAUNCH_COUNT) {
      this.seenLaunches.delete(oldestLaunch);
    }
    this.seenLaunches.add(launch);
    return this.rateLimiter.tryAcquire(id);
  }
}
