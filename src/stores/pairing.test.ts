import { encodeRecord, RecordType } from '@outboard/protocol';

import { HANDSHAKE_LIMIT } from '@/domain/session/createControlChannel';
import { PROMPT_LIMIT } from '@/domain/session/SessionController';

import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { WIFI_INTERFACE } from '../../dev/fakes/FakeLocalNetwork';
import {
  advanceTime,
  createTrustedComputer,
  installFakeTimers,
  requestConnection,
  startSession,
  startTablet,
} from './testing/startTablet';

installFakeTimers();

async function startPrompt(script) {
  const tablet = await startTablet();
  const computer = new FakeComputer(tablet.services, script);
  return { ...tablet, computer, connection: await requestConnection(computer) };
}

function dialTablet(tablet, sourceAddress) {
  return tablet.services.network
    .createSockets(sourceAddress)
    .connect(WIFI_INTERFACE.address, tablet.getPresence().port);
}

function listMessageTypes(connection) {
  return [...new Set(connection.receivedMessages.map(({ type }) => type))];
}

describe('an untrusted computer', () => {
  it('gets a prompt with the code that it computed', async () => {
    const { getSession, connection } = await startPrompt();
    expect(getSession().pairing).toMatchObject({
      step: 'prompt',
      code: connection.pairingCode,
      hasKeyChanged: false,
    });
  });

  it('receives only pings before the user accepts', async () => {
    const { actions, connection } = await startPrompt();
    actions.sendInput({ type: 'pointerMove', x: 0.5, y: 0.5 });
    await advanceTime(3_000);
    expect(listMessageTypes(connection)).toEqual(['ping']);
  });

  it('streams once the user accepts', async () => {
    const { actions, states } = await startPrompt();
    actions.acceptPairing(false);
    await advanceTime();
    expect(states).toEqual(['idle', 'pairing', 'negotiating', 'streaming']);
  });

  it('is saved when Trust is on', async () => {
    const { actions, computer, getTrustedComputers } = await startPrompt();
    actions.acceptPairing(true);
    expect(getTrustedComputers()).toMatchObject([
      { id: computer.identity.id, publicKeyFingerprint: await computer.getFingerprint() },
    ]);
  });

  it('is not saved when Trust is off', async () => {
    const { actions, getTrustedComputers } = await startPrompt();
    actions.acceptPairing(false);
    expect(getTrustedComputers()).toEqual([]);
  });

  it('is not saved when its own user declines', async () => {
    const { actions, connection, getTrustedComputers } = await startPrompt({
      acceptsAtOnce: false,
    });
    actions.acceptPairing(true);
    connection.end('declined');
    await advanceTime();
    expect(getTrustedComputers()).toEqual([]);
  });

  it('receives "declined" when the user declines', async () => {
    const { actions, connection } = await startPrompt();
    actions.declinePairing();
    await advanceTime();
    expect(connection.endReason).toBe('declined');
  });

  it('receives "timeout" after 60 s without an answer', async () => {
    const { connection, states } = await startPrompt();
    await advanceTime(60_000);
    expect([connection.endReason, states]).toEqual(['timeout', ['idle', 'pairing', 'idle']]);
  });

  it('loses its prompt when the network goes silent', async () => {
    const { services, getEndReason } = await startPrompt();
    services.network.isPartitioned = true;
    await advanceTime(12_000);
    expect(getEndReason()).toBe('connection-lost');
  });

  it('is ended by an answer before both sides accept', async () => {
    const { connection } = await startPrompt();
    const answer = {
      mode: 'mirror',
      codec: 'h264',
      transport: 'tcp',
      width: 640,
      height: 480,
      fps: 30,
      ssrc: 1,
    };
    connection.send({ type: 'answer', offerIndex: 0, mediaKey: '00'.repeat(32), ...answer });
    await advanceTime();
    expect(connection.endReason).toBe('protocol-error');
  });
});

describe('a trusted computer', () => {
  it('streams without a prompt', async () => {
    expect((await startSession()).getSession().state).toBe('streaming');
  });

  it('shows the code when the computer does not trust the tablet', async () => {
    const { getSession, connection } = await startSession({
      script: { trustsTablet: false, acceptsAtOnce: false },
    });
    expect(getSession().pairing).toMatchObject({ step: 'waiting', code: connection.pairingCode });
  });

  it('is prompted for again after Forget', async () => {
    const tablet = await startTablet();
    const computer = await createTrustedComputer(tablet);
    tablet.stores.trust.getState().forgetComputer(await computer.getFingerprint());
    await requestConnection(computer);
    expect(tablet.getSession().pairing.step).toBe('prompt');
  });

  it('is not saved again when it was forgotten while its own user decided', async () => {
    const { stores, connection, getTrustedComputers } = await startSession({
      script: { acceptsAtOnce: false },
    });
    stores.trust.getState().forgetAllComputers();
    connection.accept();
    await advanceTime();
    expect(getTrustedComputers()).toEqual([]);
  });
});

describe("a peer with a trusted computer's id and name but another key", () => {
  async function connectImpostor() {
    const tablet = await startTablet();
    const { id, name } = (await createTrustedComputer(tablet)).identity;
    const impostor = new FakeComputer(tablet.services, { id, name });
    await requestConnection(impostor);
    return { ...tablet, impostor };
  }

  it('gets the warning prompt', async () => {
    expect((await connectImpostor()).getSession().pairing).toMatchObject({
      step: 'prompt',
      hasKeyChanged: true,
    });
  });

  it('replaces the old key once the user trusts it', async () => {
    const { actions, impostor, getTrustedComputers } = await connectImpostor();
    actions.acceptPairing(true);
    expect(getTrustedComputers()).toMatchObject([
      { publicKeyFingerprint: await impostor.getFingerprint() },
    ]);
  });
});

describe('an automatic connection from a computer that the tablet does not trust', () => {
  it('is refused without a prompt', async () => {
    const { actions, computer, connection, states } = await startPrompt();
    const requiredFingerprint = connection.tabletFingerprint;
    actions.declinePairing();
    const automaticConnection = await requestConnection(computer, { requiredFingerprint });
    expect([automaticConnection.endReason, states]).toEqual([
      'not-trusted',
      ['idle', 'pairing', 'idle'],
    ]);
  });
});

describe('after a Disconnect that a partition kept from the computer', () => {
  async function disconnectInPartition() {
    const session = await startSession();
    session.services.network.isPartitioned = true;
    session.actions.disconnect();
    session.services.network.isPartitioned = false;
    return { ...session, automatic: { requiredFingerprint: session.connection.tabletFingerprint } };
  }

  it('its reconnection gets "disconnected"', async () => {
    const { computer, automatic } = await disconnectInPartition();
    expect((await requestConnection(computer, automatic)).endReason).toBe('disconnected');
  });

  it("its user's request streams", async () => {
    const { computer, getSession } = await disconnectInPartition();
    await requestConnection(computer);
    expect(getSession().state).toBe('streaming');
  });

  it('it reconnects within a later session', async () => {
    const { computer, automatic, getSession } = await disconnectInPartition();
    (await requestConnection(computer)).resetSocket();
    await advanceTime();
    await requestConnection(computer, automatic);
    expect(getSession().state).toBe('streaming');
  });

  it('it connects automatically once the app opens again', async () => {
    const { services, computer, automatic, getSession } = await disconnectInPartition();
    services.lifecycle.setState('background');
    services.lifecycle.setState('active');
    await advanceTime();
    await requestConnection(computer, automatic);
    expect(getSession().state).toBe('streaming');
  });
});

describe('a second computer', () => {
  it('gets "busy" during a session', async () => {
    const { services } = await startSession();
    expect((await requestConnection(new FakeComputer(services))).endReason).toBe('busy');
  });

  it('gets "busy" during a prompt', async () => {
    const { services } = await startPrompt();
    expect((await requestConnection(new FakeComputer(services))).endReason).toBe('busy');
  });

  it('gets "busy" when both handshakes overlap', async () => {
    const { services } = await startTablet();
    const connections = await Promise.all([
      new FakeComputer(services).connect(),
      new FakeComputer(services).connect(),
    ]);
    expect(connections.map(({ endReason }) => endReason)).toEqual([null, 'busy']);
  });

  it('costs the running stream no frame', async () => {
    const { services, connection } = await startSession();
    await requestConnection(new FakeComputer(services));
    await advanceTime(1_000);
    expect(services.videoDecoder.decodedFrameCount).toBe(connection.stream.sentFrameCounts.rtp);
  });
});

describe('limits on requests', () => {
  it('refuses a computer outside the subnet', async () => {
    const tablet = await startTablet();
    const connection = await requestConnection(
      await createTrustedComputer(tablet, { address: '203.0.113.5' }),
    );
    expect([connection.endReason, tablet.states]).toEqual(['connection-lost', ['idle']]);
  });

  it('refuses prompts past the limit', async () => {
    const tablet = await startTablet();
    const computer = new FakeComputer(tablet.services);
    const endReasons = [];
    for (let index = 0; index <= PROMPT_LIMIT.maxCount; index += 1) {
      const connection = await requestConnection(computer);
      tablet.actions.declinePairing();
      await advanceTime();
      endReasons.push(connection.endReason);
    }
    expect(endReasons).toEqual([...Array(PROMPT_LIMIT.maxCount).fill('declined'), 'rate-limited']);
  });

  it('refuses handshakes past the limit', async () => {
    const tablet = await startTablet();
    const computer = new FakeComputer(tablet.services);
    for (let index = 0; index < HANDSHAKE_LIMIT.maxCount; index += 1) {
      (await dialTablet(tablet, computer.address)).write(
        encodeRecord({ type: RecordType.handshake, payload: Uint8Array.of(1) }),
      );
    }
    expect((await requestConnection(computer)).endReason).toBe('rate-limited');
  });

  it('admits a trusted computer however often it reconnects', async () => {
    const { actions, computer, getSession } = await startSession();
    for (let index = 0; index <= HANDSHAKE_LIMIT.maxCount; index += 1) {
      actions.disconnect();
      await requestConnection(computer);
    }
    expect(getSession().state).toBe('streaming');
  });

  it('admits a trusted computer past hundreds of idle connections from its address', async () => {
    const tablet = await startTablet();
    const computer = await createTrustedComputer(tablet);
    for (let index = 0; index < 300; index += 1) await dialTablet(tablet, computer.address);
    await requestConnection(computer);
    expect(tablet.getSession().state).toBe('streaming');
  });
});

describe('Connect on the tablet', () => {
  async function listComputer(script) {
    const tablet = await startTablet();
    const computer = await createTrustedComputer(tablet, script);
    await computer.startAdvertising();
    await advanceTime(1_000);
    const pressConnect = async () => {
      await tablet.actions.connectToComputer(tablet.getPresence().computers[0]);
      await advanceTime();
    };
    return { ...tablet, computer, pressConnect };
  }

  it('starts a session', async () => {
    const { pressConnect, getSession } = await listComputer();
    await pressConnect();
    expect(getSession().state).toBe('streaming');
  });

  it("waits for the computer's user", async () => {
    const { pressConnect, getSession } = await listComputer({ acceptsAtOnce: false });
    await pressConnect();
    expect(getSession().pairing).toMatchObject({ step: 'trusted', isStartedByTablet: true });
  });

  it('reports a computer that refuses the connection', async () => {
    const { pressConnect, computer, getEndReason } = await listComputer();
    computer.stopAdvertising();
    await pressConnect();
    expect(getEndReason()).toBe('unreachable');
  });

  it('warns when another key answers for a trusted computer', async () => {
    const { pressConnect, services, computer, getSession } = await listComputer();
    computer.stopAdvertising();
    await new FakeComputer(services, { address: computer.address }).startAdvertising();
    await pressConnect();
    expect(getSession().pairing).toMatchObject({ step: 'prompt', hasKeyChanged: true });
  });

  it('warns when another trusted computer answers for the one that the user picked', async () => {
    const { pressConnect, computer, getSession, ...tablet } = await listComputer();
    computer.stopAdvertising();
    await (await createTrustedComputer(tablet, { address: computer.address })).startAdvertising();
    await pressConnect();
    expect(getSession().pairing).toMatchObject({ step: 'prompt', hasKeyChanged: true });
  });
});
