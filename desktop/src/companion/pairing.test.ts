import { PAIRING_TIMEOUT_MS } from '@outboard/protocol';

import { startTablet } from '../testing/fixtures';
import { createOffer } from '../testing/ScriptedTablet';
import {
  startPairedPeers,
  startPeers,
  startStreamingPeers,
  TestCompanion,
} from '../testing/TestCompanion';
import { advanceTime, waitUntil } from '../testing/time';

async function startPrompt({ acceptsAtOnce }) {
  const { computer, platform, tablet } = await startPeers();
  tablet.acceptsAtOnce = acceptsAtOnce;
  await computer.connect(tablet);
  const { prompt } = await computer.waitForPhase('pairing');
  return { computer, platform, tablet, prompt };
}

async function requestPictureAndClick(connection) {
  connection.send(createOffer());
  connection.send({ type: 'pointerButton', button: 'left', isPressed: true });
  await connection.flush();
}

describe('a new tablet', () => {
  it('shows the code that the tablet computed', async () => {
    const { tablet, prompt } = await startPrompt({ acceptsAtOnce: false });

    expect(prompt).toEqual({
      pairingCode: tablet.connection.handshake.pairingCode,
      needsAnswer: true,
      isStartRequest: false,
      hasKeyChanged: false,
    });
  });

  it('has its pings answered during the prompt', async () => {
    const { tablet } = await startPrompt({ acceptsAtOnce: false });

    tablet.connection.send({ type: 'ping', tabletTimeMs: 7.5 });

    const pong = await waitUntil(() => tablet.connection.listMessages('pong')[0]);
    expect(pong).toEqual({ type: 'pong', tabletTimeMs: 7.5, computerTimeMs: performance.now() });
  });

  it.each(['tablet', 'computer'])(
    'gets no picture, input or trust when only the %s has accepted',
    async (side) => {
      const { computer, platform, tablet } = await startPrompt({
        acceptsAtOnce: side === 'tablet',
      });
      if (side === 'computer') await computer.acceptPrompt();

      await requestPictureAndClick(tablet.connection);
      await advanceTime(1_000);

      expect(tablet.connection.answers).toEqual([]);
      expect(platform.captureCount).toBe(0);
      expect(platform.createdVirtualDisplays).toEqual([]);
      expect(platform.input.events).toEqual([]);
      expect(computer.state.trustedTablets).toEqual([]);
    },
  );

  it('keeps the code on screen until the tablet has accepted too', async () => {
    const { computer, prompt } = await startPrompt({ acceptsAtOnce: false });

    await computer.acceptPrompt();

    expect(computer.session.status.prompt).toEqual({ ...prompt, needsAnswer: false });
  });

  it('receives frames once both have accepted', async () => {
    const { tablet } = await startStreamingPeers();

    await waitUntil(() => tablet.connection.frames.length > 0);

    expect(tablet.connection.answers).toHaveLength(1);
  });

  it('is told when the user declines', async () => {
    const { computer, tablet } = await startPrompt({ acceptsAtOnce: true });

    await computer.executeOnSession('answerPrompt', { isAccepted: false });

    expect(await tablet.connection.waitForEnd()).toBe('declined');
    expect(computer.state).toMatchObject({ sessions: [], trustedTablets: [] });
  });

  it('times out when nobody answers for a minute', async () => {
    const { computer, tablet } = await startPrompt({ acceptsAtOnce: false });

    await advanceTime(PAIRING_TIMEOUT_MS);

    expect(await tablet.connection.waitForEnd()).toBe('timeout');
    expect(await computer.waitForEnd()).toMatchObject({ reason: 'timeout' });
  });

  it('is reported, and not dialled again, when it abandons the pairing', async () => {
    const { computer, tablet } = await startPrompt({ acceptsAtOnce: false });

    tablet.connection.drop();

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'connection-lost' });
    await advanceTime(5_000);
    expect(tablet.attemptCount).toBe(1);
  });
});

describe('a trusted tablet', () => {
  it('streams without a prompt after the companion restarts', async () => {
    const { computer, tablet } = await startPairedPeers();
    await computer.companion.close();
    const restarted = await TestCompanion.start({ dataDirectory: computer.dataDirectory });

    await restarted.connect(tablet);

    await restarted.waitForPhase('streaming');
    const [first, second] = tablet.connections.map(({ handshake }) => handshake);
    expect(second.isTrustedByPeer).toBe(true);
    expect(second.computer.fingerprint).toBe(first.computer.fingerprint);
  });

  it('has the code shown, without a question, when it does not trust the computer', async () => {
    const { computer, tablet } = await startPairedPeers();
    Object.assign(tablet, { trustsComputer: false, acceptsAtOnce: false });

    await computer.connect(tablet);

    const { prompt } = await computer.waitForPhase('pairing');
    expect(prompt).toMatchObject({
      pairingCode: tablet.connection.handshake.pairingCode,
      needsAnswer: false,
    });
  });

  it('needs the code again once it is forgotten', async () => {
    const { computer, tablet } = await startPairedPeers();

    await computer.execute({ type: 'forgetTablet', fingerprint: tablet.fingerprint });
    await computer.connect(tablet);

    expect((await computer.waitForPhase('pairing')).prompt.needsAnswer).toBe(true);
  });

  it('is disconnected when it is forgotten', async () => {
    const { computer, tablet } = await startStreamingPeers();

    await computer.execute({ type: 'forgetTablet', fingerprint: tablet.fingerprint });

    expect(await tablet.connection.waitForEnd()).toBe('disconnected');
  });
});

describe('an impostor with the id and name of a trusted tablet', () => {
  async function startImpostor() {
    const peers = await startPairedPeers();
    return { ...peers, impostor: await startTablet(peers.tablet.identity) };
  }

  it('gets a warning prompt and no picture', async () => {
    const { computer, impostor } = await startImpostor();

    await computer.connect(impostor);
    const { prompt } = await computer.waitForPhase('pairing');
    await requestPictureAndClick(impostor.connection);

    expect(prompt).toMatchObject({ needsAnswer: true, hasKeyChanged: true });
    expect(impostor.connection.listMessages('accept')).toEqual([]);
    expect(impostor.connection.answers).toEqual([]);
  });

  it('gets the warning at a typed address too', async () => {
    const { computer, impostor } = await startImpostor();

    await computer.execute({ type: 'connectAddress', address: impostor.address, mode: 'mirror' });

    expect((await computer.waitForPhase('pairing')).prompt.hasKeyChanged).toBe(true);
  });

  it('replaces the earlier key once the user accepts it', async () => {
    const { computer, impostor } = await startImpostor();

    await computer.stream(impostor);

    expect(computer.state.trustedTablets).toMatchObject([{ fingerprint: impostor.fingerprint }]);
  });
});

it('warns when another trusted tablet answers for the one that the user picked', async () => {
  const { computer, tablet } = await startPairedPeers();
  const otherTablet = await startTablet({ name: 'Kitchen iPad' });
  await computer.pair(otherTablet);
  computer.mdns.resolve({ ...tablet.getService(), port: otherTablet.port });

  await computer.execute({ type: 'connectTablet', tabletId: tablet.identity.id, mode: 'mirror' });

  const { prompt } = await computer.waitForPhase('pairing');
  expect(prompt).toMatchObject({ needsAnswer: true, hasKeyChanged: true });
});
