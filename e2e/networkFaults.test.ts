import { startEventRecorder } from '../dev/harness/x11EventRecorder';
import { listMonitors } from '../dev/harness/x11Queries';
import { setUpConnect, setUpDirectory, setUpNamespaces, setUpTablet } from './fixtures';
import { POLL_OPTIONS, setUpServer } from './x11Fixtures';

const SCREEN = { x: 0, y: 0, width: 1600, height: 600 };
const PRESS = { type: 'pointerButton', button: 'left', isPressed: true };

let namespaces, server;

beforeEach(async () => {
  namespaces = await setUpNamespaces();
  server = await setUpServer({ size: SCREEN });
});

function startTablet(...args) {
  return setUpTablet(
    ['--auto-accept', '--host', '0.0.0.0', '--size', '800x600', ...args],
    namespaces.tablet,
  );
}

function connectTo(tablet, options) {
  const address = `${namespaces.tablet.address}:${tablet.port}`;
  return setUpConnect({
    address,
    environment: server.environment,
    commandPrefix: namespaces.computer.commandPrefix,
    ...options,
  });
}

async function startStream({ tabletArgs = [], ...connectOptions } = {}) {
  const tablet = await startTablet(...tabletArgs);
  const companion = await connectTo(tablet, connectOptions);
  await tablet.waitForState('streaming');
  return { tablet, companion };
}

describe('with UDP blocked', () => {
  it('Auto starts over TCP', async () => {
    await namespaces.tablet.blockUdp();
    const tablet = await startTablet();
    await connectTo(tablet);
    expect(await tablet.waitForState('streaming', { transport: 'tcp' })).toMatchObject({
      endReason: null,
    });
  });

  it('Auto moves a running stream to TCP', async () => {
    const { tablet } = await startStream();
    await namespaces.tablet.blockUdp();
    await tablet.waitForState('streaming', { transport: 'tcp' });
    expect(tablet.stateLines.map(({ state }) => state)).not.toContain('ended');
  });

  it('forced RTP names the firewall', async () => {
    await namespaces.tablet.blockUdp();
    const companion = await connectTo(await startTablet('--transport', 'rtp'));
    expect([await companion.exit, companion.stderr]).toEqual([
      1,
      expect.stringContaining('firewall'),
    ]);
  });
});

describe('an unreachable tablet', () => {
  it('gives a timeout that names guest networks and VPNs', async () => {
    await namespaces.partition();
    const companion = await connectTo(await startTablet());
    expect([await companion.exit, companion.stderr]).toEqual([
      1,
      expect.stringMatching(/Guest networks, VPNs/),
    ]);
  });
});

describe('a silent partition', () => {
  it('that ends soon returns the same session to streaming', async () => {
    const { tablet } = await startStream();
    await namespaces.partition();
    await tablet.waitForState('reconnecting');
    await namespaces.clearFirewalls();
    await tablet.waitForState('streaming');
    expect(tablet.stateLines.map(({ state }) => state)).not.toContain('ended');
  });

  it('releases a pressed button', async () => {
    const recorder = await startEventRecorder(server, SCREEN);
    const { tablet } = await startStream();
    tablet.sendCommands(PRESS);
    await expect.poll(recorder.getButtonEvents, POLL_OPTIONS).toHaveLength(1);
    await namespaces.partition();
    await expect
      .poll(recorder.getButtonEvents, POLL_OPTIONS)
      .toMatchObject([{ isPressed: true }, { isPressed: false }]);
  });

  it('that lasts ends the session, and the companion reconnects afterwards', async () => {
    const { tablet } = await startStream();
    await namespaces.partition();
    await tablet.waitForState('ended', { endReason: 'connection-lost' });
    await namespaces.clearFirewalls();
    expect(await tablet.waitForState('streaming')).toMatchObject({ mode: 'mirror' });
  });
});

describe("a change of the computer's address", () => {
  it('is followed by a new session', async () => {
    const { tablet } = await startStream();
    await namespaces.computer.setAddress('10.77.0.9');
    await tablet.waitForState('ended');
    expect(await tablet.waitForState('streaming')).toMatchObject({ mode: 'mirror' });
  });
});

describe('a killed companion', () => {
  it.each([
    ['pairing', { answer: null }],
    ['streaming', {}],
  ])('in %s leaves the tablet ready for the next connection', async (state, connectOptions) => {
    const tablet = await startTablet();
    const companion = await connectTo(tablet, connectOptions);
    await tablet.waitForState(state);
    await companion.stop('SIGKILL');
    await tablet.waitForState('idle', { endReason: 'connection-lost' });
    await connectTo(tablet);
    expect(await tablet.waitForState('streaming')).toMatchObject({ mode: 'mirror' });
  });

  it('leaves no button pressed', async () => {
    const recorder = await startEventRecorder(server, SCREEN);
    const { tablet, companion } = await startStream();
    tablet.sendCommands(PRESS);
    await expect.poll(recorder.getButtonEvents, POLL_OPTIONS).toHaveLength(1);
    await companion.stop('SIGKILL');
    await expect
      .poll(recorder.getButtonEvents, POLL_OPTIONS)
      .toMatchObject([{ isPressed: true }, { isPressed: false }]);
  });
});

describe('a killed tablet', () => {
  it('in pairing ends the command, without a retry', async () => {
    const tablet = await startTablet();
    const companion = await connectTo(tablet, { answer: null });
    await companion.waitForOutput(/code/);
    await tablet.stop('SIGKILL');
    expect([await companion.exit, companion.stderr]).toEqual([
      1,
      expect.stringContaining('connection-lost'),
    ]);
  });

  it('in Extend finds its monitor still there when it restarts', async () => {
    const tabletArgs = ['--data-directory', await setUpDirectory()];
    const { tablet, companion } = await startStream({ tabletArgs, mode: 'extend' });
    const monitors = await listMonitors(server);
    await tablet.stop('SIGKILL');
    await companion.waitForOutput(/reconnect/i);
    expect(await listMonitors(server)).toEqual(monitors);
    await (
      await startTablet(...tabletArgs, '--port', String(tablet.port))
    ).waitForState('streaming');
  });
});

describe('the tablet in the background', () => {
  it('ends the command, which does not reconnect', async () => {
    const { tablet, companion } = await startStream();
    tablet.sendCommands({ type: 'appState', state: 'background' });
    expect([await companion.exit, companion.stdout]).toEqual([
      0,
      expect.stringContaining('backgrounded'),
    ]);
  });
});
