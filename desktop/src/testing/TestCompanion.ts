import { onTestFinished } from 'vitest';

import { startCompanion } from '../companion/startCompanion';
import { X264 } from '../media/encoderCandidates';
import { LocalNetwork } from '../network/LocalNetwork';
import { FakeMdns } from './FakeMdns';
import { FakeNetworkSystem } from './FakeNetworkSystem';
import { FakePlatform } from './FakePlatform';
import { createTemporaryDirectory, startTablet } from './fixtures';
import { installFakeClock, waitUntil } from './time';

/** The real companion on loopback under a fake clock, with doubles for the platform and mDNS. */
export class TestCompanion {
  platform = new FakePlatform();
  mdns = new FakeMdns();
  networkSystem = new FakeNetworkSystem();
  companion;
  dataDirectory;

  static async start(options = {}) {
    if (!vi.isFakeTimers()) {
      installFakeClock();
      onTestFinished(() => void vi.useRealTimers());
    }
    const computer = new TestCompanion();
    computer.dataDirectory = options.dataDirectory ?? (await createTemporaryDirectory());
    computer.companion = await startCompanion({
      platform: computer.platform,
      mdns: computer.mdns,
      network: new LocalNetwork(computer.networkSystem),
      dataDirectory: computer.dataDirectory,
      encoders: [X264],
      computerName: 'Desk',
      listenHost: '127.0.0.1',
      controlPort: 0,
      ...options,
    });
    onTestFinished(() => computer.companion.close());
    return computer;
  }

  get state() {
    return this.companion.getState();
  }

  /** The latest session. */
  get session() {
    return this.state.sessions.at(-1);
  }

  execute(command) {
    return this.companion.executeCommand(command);
  }

  executeOnSession(type, fields = {}) {
    return this.execute({ type, sessionId: this.session.id, ...fields });
  }

  updateTablet({ fingerprint }, changes) {
    return this.execute({ type: 'updateTablet', fingerprint, changes });
  }

  /** Resolves to the latest session's status once it has `phase`. */
  async waitForPhase(phase, options) {
    await waitUntil(() => this.session?.status.phase === phase, options);
    return this.session.status;
  }

  async waitForEnd(options) {
    return (await this.waitForPhase('ended', options)).end;
  }

  /** Lists `tablet` as nearby, and picks it. */
  connect(tablet, settings = {}) {
    this.mdns.resolve(tablet.getService());
    const tabletId = tablet.identity.id;
    return this.execute({ type: 'connectTablet', tabletId, mode: 'extend', ...settings });
  }

  async acceptPrompt() {
    await this.waitForPhase('pairing');
    await this.executeOnSession('answerPrompt', { isAccepted: true });
  }

  /** Pairs a new tablet, and waits for its stream and its stored trust. */
  async stream(tablet, settings) {
    await this.connect(tablet, settings);
    await this.acceptPrompt();
    await this.waitForPhase('streaming');
    await waitUntil(() => this.isTrusted(tablet));
  }

  /** Leaves `tablet` trusted, nearby and without a session. */
  async pair(tablet) {
    await this.stream(tablet, { mode: 'mirror' });
    await this.executeOnSession('disconnect');
    await waitUntil(() => tablet.connection.endReason && this.platform.openCaptures.length === 0);
  }

  isTrusted({ fingerprint }) {
    return this.state.trustedTablets.some((tablet) => tablet.fingerprint === fingerprint);
  }
}

export async function startPeers(options) {
  const computer = await TestCompanion.start(options);
  return { computer, platform: computer.platform, tablet: await startTablet() };
}

export async function startPairedPeers() {
  const peers = await startPeers();
  await peers.computer.pair(peers.tablet);
  return peers;
}

export async function startStreamingPeers(settings) {
  const peers = await startPeers();
  await peers.computer.stream(peers.tablet, settings);
  return peers;
}
