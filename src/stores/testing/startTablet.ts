import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeComputer } from '../../../dev/fakes/FakeComputer';
import { createTabletStores } from '../createTabletStores';

export const SCREEN_SIZE = { width: 2360, height: 1640 };

/** Runs fake timers for `durationMs`, and every promise that they settle. */
export function advanceTime(durationMs = 0) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

/** Installs fake timers for each test of the calling file. */
export function installFakeTimers() {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());
}

/** Starts the real stores and domain on the fakes. `states` records each distinct session state. */
export async function startTablet({ services = createFakeServices(), settings = {} } = {}) {
  const stores = await createTabletStores(services, SCREEN_SIZE);
  stores.settings.getState().updateSettings(settings);
  const states = ['idle'];
  stores.session.subscribe(({ session }) => {
    if (session.state !== states.at(-1)) states.push(session.state);
  });
  await advanceTime();
  return {
    services,
    stores,
    states,
    actions: stores.session.getState(),
    getSession: () => stores.session.getState().session,
    getEndReason: () => stores.session.getState().lastEnd?.reason,
    getPresence: () => stores.presence.getState(),
    getTrustedComputers: () => stores.trust.getState().computers,
  };
}

export async function requestConnection(computer, script) {
  const connection = await computer.connect(script);
  await advanceTime();
  return connection;
}

export async function createTrustedComputer(tablet, options) {
  const computer = new FakeComputer(tablet.services, options);
  const fingerprint = await computer.getFingerprint();
  tablet.stores.trust.getState().recordConnection({ ...computer.identity, fingerprint }, true);
  return computer;
}

/** Connects a trusted computer that behaves as `script` says. */
export async function startSession({ script, ...tabletOptions } = {}) {
  const tablet = await startTablet(tabletOptions);
  const computer = await createTrustedComputer(tablet, script);
  return { ...tablet, computer, connection: await requestConnection(computer) };
}
