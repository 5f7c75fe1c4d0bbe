import { startTablet } from '../testing/fixtures';
import { startPairedPeers } from '../testing/TestCompanion';

async function startAutomaticPeers() {
  const peers = await startPairedPeers();
  await peers.computer.updateTablet(peers.tablet, { connectsAutomatically: true });
  return peers;
}

function launchApp({ computer, tablet }, launchId) {
  computer.mdns.resolve(tablet.getService({ launchId }));
}

it('is off by default', async () => {
  const peers = await startPairedPeers();

  launchApp(peers, 'second');

  expect(peers.computer.state.sessions).toEqual([]);
});

it('extends onto the tablet when its app opens', async () => {
  const peers = await startAutomaticPeers();

  launchApp(peers, 'second');

  await peers.computer.waitForPhase('streaming');
  expect(peers.tablet.connection.answers).toMatchObject([{ mode: 'extend' }]);
});

it('does not connect again after a Disconnect, even if mDNS reports the tablet anew', async () => {
  const peers = await startAutomaticPeers();
  launchApp(peers, 'second');
  await peers.computer.waitForPhase('streaming');

  await peers.computer.executeOnSession('disconnect');
  peers.computer.mdns.remove(peers.tablet.getService());
  launchApp(peers, 'second');

  expect(peers.computer.state.sessions).toEqual([]);
});

it('connects again when the app returns from the background', async () => {
  const peers = await startAutomaticPeers();
  launchApp(peers, 'second');
  await peers.computer.waitForPhase('streaming');
  peers.tablet.connection.end('backgrounded');
  await peers.computer.waitForEnd();

  launchApp(peers, 'third');

  await peers.computer.waitForPhase('streaming');
  expect(peers.computer.state.sessions).toHaveLength(1);
});

it('never prompts for an impostor', async () => {
  const { computer, tablet } = await startAutomaticPeers();
  const impostor = await startTablet(tablet.identity);

  launchApp({ computer, tablet: impostor }, 'second');

  expect(await computer.waitForEnd()).toMatchObject({ reason: 'not-trusted' });
  expect(impostor.connections).toEqual([]);
});

it('limits the handshakes that forged launches cause', async () => {
  const peers = await startAutomaticPeers();
  peers.tablet.refusal = 'busy';

  for (let launchIndex = 0; launchIndex < 30; launchIndex++) {
    launchApp(peers, String(launchIndex));
    await peers.computer.waitForEnd();
  }

  expect(peers.tablet.attemptCount).toBe(10);
});
