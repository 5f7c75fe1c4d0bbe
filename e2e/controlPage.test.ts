import { createTabletStores } from '@/stores/createTabletStores';

import { startCompanion } from '../desktop/src/companion/startCompanion';
import { buildPage } from '../desktop/src/control/buildPage';
import { startControlServer } from '../desktop/src/control/startControlServer';
import { listEncoderCandidates, probeEncoders } from '../desktop/src/media/encoders';
import { launchChromium } from '../dev/harness/chromium';
import { SoftwareDecoder } from '../dev/headless/video/SoftwareDecoder';
import { createNodeServices } from '../dev/node/createNodeServices';
import { LoopbackMdns } from '../dev/node/LoopbackMdns';
import { createSampleDesktop } from '../dev/sampleDesktop/createSampleDesktop';
import { setUpDirectory } from './fixtures';
import { POLL_OPTIONS } from './x11Fixtures';

const TABLET_SIZE = { width: 1280, height: 800 };

let browser, pageDirectory, encoders, mdns, companion, page;

beforeAll(async () => {
  [browser, pageDirectory, encoders] = await Promise.all([
    launchChromium(),
    buildPage(),
    probeEncoders(listEncoderCandidates('linux')),
  ]);
  return () => browser.close();
});

beforeEach(async () => {
  mdns = new LoopbackMdns();
  companion = await startCompanion({
    platform: createSampleDesktop({ isStill: true }),
    encoders,
    mdns,
    dataDirectory: await setUpDirectory(),
    listenHost: '127.0.0.1',
    controlPort: 0,
  });
  const server = await startControlServer({ companion, pageDirectory });
  const serverClosed = companion.closed.then(server.close);
  page = await browser.newPage({ locale: 'en-GB' });
  await page.goto(server.url);
  return () => Promise.all([page.close(), companion.close(), serverClosed]);
});

/** Runs the tablet's real stores in this process, on loopback sockets. */
async function setUpTablet(name = 'Studio iPad') {
  const services = createNodeServices({
    host: '127.0.0.1',
    port: 0,
    mdns,
    videoDecoder: new SoftwareDecoder(),
  });
  const stores = await createTabletStores(services, TABLET_SIZE);
  onTestFinished(stores.close);
  stores.identity.getState().renameTablet(name);
  await page.getByRole('heading', { name }).waitFor();
  const getSession = () => stores.session.getState().session;
  return {
    services,
    stores,
    getSession,
    waitForSession: (expected) => expect.poll(getSession, POLL_OPTIONS).toMatchObject(expected),
  };
}

function pressButton(name, parent = page) {
  return parent.getByRole('button', { name, exact: true }).click();
}

function getSection(name) {
  return page.getByRole('region', { name, exact: true });
}

async function acceptOnBothSides(tablet) {
  await pressButton('Accept');
  await tablet.waitForSession({ state: 'pairing' });
  tablet.stores.session.getState().acceptPairing(true);
  await tablet.waitForSession({ state: 'streaming' });
}

async function setUpConnectedTablet(name) {
  const tablet = await setUpTablet(name);
  await pressButton('Extend', getSection('Nearby tablets'));
  await acceptOnBothSides(tablet);
  return tablet;
}

async function toggleOption(name) {
  await pressButton('Options');
  await page.getByRole('switch', { name }).click();
  await page.getByRole('switch', { name, checked: true }).waitFor();
}

describe('the control page', () => {
  it('leads from discovery through pairing and live stats to Disconnect', async () => {
    await page.getByText('No tablets found').waitFor();
    const tablet = await setUpConnectedTablet();
    await getSection('Connected')
      .getByText(/^\d+ ms$/)
      .waitFor();
    await pressButton('Disconnect');
    await tablet.waitForSession({ state: 'idle' });
    await getSection('Nearby tablets').getByText('Trusted').waitFor();
    expect(tablet.stores.session.getState().lastEnd.reason).toBe('disconnected');
  });

  it("shows the tablet's pairing code", async () => {
    const tablet = await setUpTablet();
    await pressButton('Mirror');
    await tablet.waitForSession({ state: 'pairing' });
    const digits = await page.getByRole('img', { name: 'Pairing code' }).textContent();
    expect(digits).toBe(tablet.getSession().pairing.code);
  });

  it('explains a request that the tablet declined', async () => {
    const tablet = await setUpTablet();
    await pressButton('Extend');
    await tablet.waitForSession({ state: 'pairing' });
    tablet.stores.session.getState().declinePairing();
    expect(await page.getByRole('alert').textContent()).toContain('The connection was declined.');
  });

  it("shows markup in a tablet's name as text", async () => {
    await setUpTablet('<img src=x onerror=alert(1)>');
    expect(await page.locator('main img').count()).toBe(0);
  });

  it('switches from Extend to Mirror within the session', async () => {
    const tablet = await setUpConnectedTablet();
    await pressButton('Mirror');
    await tablet.waitForSession({ state: 'streaming', stream: { mode: 'mirror' } });
  });

  it('applies half size to the running stream', async () => {
    const tablet = await setUpConnectedTablet();
    await pressButton('Options');
    await pressButton('Half');
    await tablet.waitForSession({ stream: { width: 640, height: 400 } });
  });

  it('turns view only on', async () => {
    const tablet = await setUpConnectedTablet();
    await toggleOption('View only');
    await tablet.waitForSession({ isInputEnabled: false });
  });

  it('extends without a click when the app of an automatic tablet opens', async () => {
    const tablet = await setUpConnectedTablet();
    await toggleOption('Connect automatically');
    tablet.services.lifecycle.setState('background');
    await page.getByText('Outboard was closed on the tablet').waitFor();
    tablet.services.lifecycle.setState('active');
    await tablet.waitForSession({ state: 'streaming', stream: { mode: 'extend' } });
  });

  it('extends onto two tablets at once', async () => {
    const tablets = [await setUpConnectedTablet('First'), await setUpConnectedTablet('Second')];
    expect(tablets.map((tablet) => tablet.getSession().state)).toEqual(['streaming', 'streaming']);
  });

  it('asks for the code again after Forget', async () => {
    const tablet = await setUpConnectedTablet();
    await pressButton('Forget Studio iPad');
    await pressButton('Forget');
    await pressButton('Extend', getSection('Nearby tablets'));
    await tablet.waitForSession({ state: 'pairing', pairing: { step: 'waiting' } });
  });

  it('connects to an address typed with surrounding spaces', async () => {
    const tablet = await setUpTablet();
    await pressButton('Connect by address');
    await page.keyboard.type(`  127.0.0.1:${tablet.stores.presence.getState().port} \n`);
    await acceptOnBothSides(tablet);
    expect(tablet.getSession().stream.mode).toBe('extend');
  });

  it('keeps an invalid address in its field, beside the error', async () => {
    await pressButton('Connect by address');
    await page.keyboard.type('not an address\n');
    await page.getByText('Enter the address that the tablet shows').waitFor();
    expect(await page.getByRole('textbox').inputValue()).toBe('not an address');
  });

  it('keeps the chosen language after a reload', async () => {
    await pressButton('Appearance');
    await page.getByRole('combobox').selectOption('Deutsch');
    await page.getByText('Darstellung').waitFor();
    await page.reload();
    expect(await page.getByRole('heading', { level: 3 }).textContent()).toBe(
      'Keine Tablets gefunden',
    );
  });

  it('quits the companion', async () => {
    await pressButton('Quit');
    await pressButton('Quit', page.getByRole('dialog'));
    await companion.closed;
    await expect
      .poll(() => page.getByRole('heading').allTextContents(), POLL_OPTIONS)
      .toEqual(['Outboard isn’t running']);
  });
});
