import { execFile, spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ScriptProcess } from '../dev/harness/ScriptProcess';
import { terminateProcess } from '../dev/harness/x11Server';
import { setUpDirectory, setUpNamespaces, setUpTablet } from './fixtures';
import { POLL_OPTIONS, setUpServer } from './x11Fixtures';

const TABLET_NAME = 'Küche 🍳';

let namespaces, tablet;

beforeEach(async () => {
  namespaces = await setUpNamespaces();
  tablet = await setUpTablet(
    ['--advertise', '--auto-accept', '--name', TABLET_NAME, '--size', '960x600'],
    namespaces.tablet,
  );
});

function listComputers() {
  return tablet.lines.findLast((line) => line.computers)?.computers ?? [];
}

/** Runs the companion with its page and real mDNS, and returns a client for the page's API. */
async function setUpCompanion() {
  const { environment } = await setUpServer({ size: { width: 2000, height: 800 } });
  const args = ['--no-open', '--data-directory', await setUpDirectory()];
  const companion = new ScriptProcess('desktop', args, {
    commandPrefix: namespaces.computer.commandPrefix,
    environment,
  });
  onTestFinished(() => companion.stop());
  const [, origin, token] = await companion.waitForOutput(/(http:\S+)\/#token=(\S+)/);

  // The page's port is on the namespace's own loopback, so the requests must come from inside it.
  const runScript = (script) =>
    namespaces.computer.run(process.execPath, '--input-type=module', '-e', script);
  const getUrl = (path) => JSON.stringify(`${origin}${path}?token=${token}`);
  return {
    companion,
    async getState() {
      const event = await runScript(`
        const { body } = await fetch(${getUrl('/api/state')});
        console.log(Buffer.from((await body.getReader().read()).value).toString());
        process.exit();`);
      return JSON.parse(/^data: (.*)$/m.exec(event)[1]);
    },
    sendCommand: (command) =>
      runScript(`
        const headers = { 'content-type': 'application/json', origin: ${JSON.stringify(origin)} };
        await fetch(${getUrl('/api/commands')}, { method: 'POST', headers, body: ${JSON.stringify(JSON.stringify(command))} });`),
  };
}

describe('over real mDNS between two network namespaces', () => {
  it('the computer finds the tablet', async () => {
    const { getState } = await setUpCompanion();
    await expect
      .poll(async () => (await getState()).nearbyTablets, POLL_OPTIONS)
      .toMatchObject([
        {
          name: TABLET_NAME,
          address: namespaces.tablet.address,
          screenSize: { width: 960, height: 600 },
        },
      ]);
  });

  it('the tablet finds the computer', async () => {
    await setUpCompanion();
    await expect
      .poll(listComputers, POLL_OPTIONS)
      .toMatchObject([{ os: 'linux', host: namespaces.computer.address }]);
  });

  it('the tablet finds a computer whose multicast route leads to a virtual switch', async () => {
    const runIp = (command) => namespaces.computer.run('ip', ...command.split(' '));
    await runIp('link add name switch0 up type veth peer name switch1');
    await runIp('link set switch1 up');
    await runIp('address add 172.19.80.1/20 dev switch0');
    await runIp('route replace 224.0.0.0/4 dev switch0');
    await setUpCompanion();
    await expect
      .poll(listComputers, POLL_OPTIONS)
      .toMatchObject([{ host: namespaces.computer.address }]);
  });

  it('the tablet finds a computer again at its new address', async () => {
    await setUpCompanion();
    await expect.poll(listComputers, POLL_OPTIONS).toHaveLength(1);
    await namespaces.computer.setAddress('10.77.0.9');
    await expect.poll(listComputers, POLL_OPTIONS).toMatchObject([{ host: '10.77.0.9' }]);
  });

  it('the tablet drops a computer that was killed', async () => {
    const { companion } = await setUpCompanion();
    await expect.poll(listComputers, POLL_OPTIONS).toHaveLength(1);
    await companion.stop('SIGKILL');
    await expect.poll(listComputers, POLL_OPTIONS).toEqual([]);
  });

  it("Connect on the tablet starts Extend once the computer's user confirms", async () => {
    const { getState, sendCommand } = await setUpCompanion();
    await expect.poll(listComputers, POLL_OPTIONS).toHaveLength(1);
    tablet.sendCommands({ type: 'connect', computerId: listComputers()[0].id });
    await expect
      .poll(async () => (await getState()).sessions[0]?.status.phase, POLL_OPTIONS)
      .toBe('pairing');
    await sendCommand({
      type: 'answerPrompt',
      sessionId: (await getState()).sessions[0].id,
      isAccepted: true,
    });
    expect(await tablet.waitForState('streaming')).toMatchObject({
      mode: 'extend',
      width: 960,
      height: 600,
    });
  });

  it("Avahi sees the tablet's service and TXT record", async () => {
    const directory = await setUpDirectory();
    const busAddress = `unix:path=${join(directory, 'bus')}`;
    const env = { ...process.env, DBUS_SYSTEM_BUS_ADDRESS: busAddress };
    const configPath = join(directory, 'avahi.conf');
    await writeFile(
      configPath,
      '[server]\nuse-ipv6=no\n[wide-area]\nenable-wide-area=no\n[publish]\ndisable-publishing=yes\n',
    );
    // A private bus, and a private /run for Avahi's pid file: `ip netns exec` unshares the mounts.
    const startDaemons = `mount -t tmpfs tmpfs /run
      dbus-daemon --session --address="$1" --fork --print-pid > /run/bus.pid
      avahi-daemon --no-drop-root --no-chroot --no-rlimits --file="$2" &
      trap 'kill $! $(cat /run/bus.pid)' TERM
      wait`;
    const [command, ...prefix] = namespaces.computer.commandPrefix;
    const daemons = spawn(
      command,
      [...prefix, 'sh', '-ec', startDaemons, 'sh', busAddress, configPath],
      { env, stdio: 'ignore' },
    );
    onTestFinished(() => terminateProcess(daemons));

    const browseTablets = () =>
      promisify(execFile)(
        command,
        [...prefix, 'avahi-browse', '--resolve', '--terminate', '--parsable', '_outboard._tcp'],
        { env },
      );
    const getResolvedFields = async () =>
      /^=.*$/m.exec((await browseTablets()).stdout)[0].split(';');
    await expect.poll(getResolvedFields, POLL_OPTIONS).toContain(namespaces.tablet.address);
    const [port, txt] = (await getResolvedFields()).slice(-2);
    expect([Number(port), txt.split('" "').map((entry) => entry.replaceAll('"', ''))]).toEqual([
      tablet.port,
      expect.arrayContaining([
        expect.stringMatching(/^id=[0-9a-f-]{36}$/),
        expect.stringMatching(/^name=K/),
        'proto=1',
        'codecs=h265,h264',
        'screenSize=960x600',
      ]),
    ]);
  });
});
