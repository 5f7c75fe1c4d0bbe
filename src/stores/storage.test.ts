import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  advanceTime,
  createTrustedComputer,
  installFakeTimers,
  startTablet,
} from './testing/startTablet';

installFakeTimers();

/** Documents of format version 1, as users have them stored. Every later release must read them. */
const VERSION_1 = {
  privateKey: '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
  identity: {
    id: '22222222-2222-4222-8222-222222222222',
    displayName: 'Studio iPad',
    publicKey: '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    createdAt: '2027-01-02T03:04:05.000Z',
  },
  settings: {
    preferredCodec: 'h264',
    preferredTransport: 'tcp',
    maxFps: 30,
    pointerSpeed: 2.5,
    statsDefault: true,
    keepAwake: false,
    directTouch: true,
    accent: 'pink',
    language: 'de',
    hasSeenGestureGuide: true,
  },
  trustedComputers: [
    {
      publicKeyFingerprint: 'ab'.repeat(32),
      id: '11111111-1111-4111-8111-111111111111',
      name: 'Office PC',
      os: 'windows',
      pairedAt: '2027-01-02T03:04:05.000Z',
      lastConnectedAt: null,
    },
  ],
};

function createStoredServices({ privateKey, ...documents }) {
  const services = createFakeServices();
  const encodeDocument = (data) => JSON.stringify({ version: 1, data });
  if (privateKey)
    services.secureStorage.items.set('outboard.privateKey', encodeDocument(privateKey));
  for (const [name, data] of Object.entries(documents))
    services.storage.items.set(`outboard.${name}`, encodeDocument(data));
  return services;
}

async function restartTablet({ stores, services }) {
  await advanceTime();
  stores.close();
  return startTablet({ services });
}

describe('a fresh install', () => {
  it('has the default settings', async () => {
    expect((await startTablet()).stores.settings.getState().settings).toMatchObject({
      preferredCodec: 'auto',
      preferredTransport: 'auto',
      maxFps: 60,
      pointerSpeed: 1.5,
      statsDefault: false,
      keepAwake: true,
    });
  });

  it('is named after the device model, with a suffix', async () => {
    expect((await startTablet()).stores.identity.getState().displayName).toMatch(
      /^iPad Air [0-9A-F]{4}$/,
    );
  });

  it('shortens a long model name to fit', async () => {
    const services = {
      ...createFakeServices(),
      modelName: 'iPad Pro (12.9-inch) (6th generation)',
    };
    expect((await startTablet({ services })).stores.identity.getState().displayName).toHaveLength(
      32,
    );
  });

  it('keeps the private key in the secure store only', async () => {
    const { services } = await startTablet();
    const privateKey = JSON.parse(services.secureStorage.items.get('outboard.privateKey')).data;
    expect([...services.storage.items.values()].join()).not.toContain(privateKey);
  });
});

describe('after a restart', () => {
  it('the identity is the same', async () => {
    const tablet = await startTablet();
    tablet.stores.identity.getState().renameTablet('Studio iPad');
    const { identity } = tablet.stores.identity.getState();
    expect((await restartTablet(tablet)).stores.identity.getState().identity).toEqual(identity);
  });

  it('an edited setting is kept', async () => {
    const tablet = await startTablet({ settings: { maxFps: 30 } });
    expect((await restartTablet(tablet)).stores.settings.getState().settings.maxFps).toBe(30);
  });

  it('a trusted computer is kept', async () => {
    const tablet = await startTablet();
    await createTrustedComputer(tablet);
    expect((await restartTablet(tablet)).getTrustedComputers()).toEqual(
      tablet.getTrustedComputers(),
    );
  });
});

describe('format version 1', () => {
  it('opens whole', async () => {
    const { stores, getTrustedComputers } = await startTablet({
      services: createStoredServices(VERSION_1),
    });
    expect([
      stores.identity.getState().identity,
      stores.settings.getState().settings,
      getTrustedComputers(),
    ]).toMatchObject([
      { id: VERSION_1.identity.id, name: 'Studio iPad' },
      VERSION_1.settings,
      VERSION_1.trustedComputers,
    ]);
  });

  it('gives one invalid setting its default and keeps the rest', async () => {
    const services = createStoredServices({
      settings: { ...VERSION_1.settings, pointerSpeed: 99 },
    });
    expect((await startTablet({ services })).stores.settings.getState().settings).toEqual({
      ...VERSION_1.settings,
      pointerSpeed: 1.5,
    });
  });

  it('keeps the other trusted computers beside an invalid entry', async () => {
    const services = createStoredServices({
      trustedComputers: [{ name: 7 }, ...VERSION_1.trustedComputers],
    });
    expect((await startTablet({ services })).getTrustedComputers()).toEqual(
      VERSION_1.trustedComputers,
    );
  });

  it('keeps the id beside an invalid name', async () => {
    const services = createStoredServices({
      ...VERSION_1,
      identity: { ...VERSION_1.identity, displayName: '' },
    });
    expect((await startTablet({ services })).stores.identity.getState().identity.id).toBe(
      VERSION_1.identity.id,
    );
  });

  it('gives a profile restored without its key a new id and the old name', async () => {
    const services = createStoredServices({ identity: VERSION_1.identity });
    const { id, name } = (await startTablet({ services })).stores.identity.getState().identity;
    expect([id === VERSION_1.identity.id, name]).toEqual([false, 'Studio iPad']);
  });
});

describe.each([
  ['damaged', '{"version":1,"data":'],
  ['newer', '{"version":2,"data":{}}'],
])('a %s document', (problem, text) => {
  it.each([
    ['settings', 'outboard.settings', (state) => state.updateSettings({ maxFps: 30 })],
    ['trust', 'outboard.trustedComputers', (state) => state.forgetAllComputers()],
    ['identity', 'outboard.identity', (state) => state.renameTablet('Studio iPad')],
  ])('of the %s store is kept and reported', async (storeName, key, edit) => {
    const services = createFakeServices();
    services.storage.items.set(key, text);
    const store = (await startTablet({ services })).stores[storeName];
    edit(store.getState());
    await advanceTime();
    expect([store.getState().problem, services.storage.items.get(key)]).toEqual([problem, text]);
  });
});

describe('a failed save', () => {
  it('is reported, and the edit stays in effect', async () => {
    const { services, stores } = await startTablet();
    services.storage.isRefusing = true;
    stores.settings.getState().updateSettings({ maxFps: 30 });
    await advanceTime();
    expect(stores.settings.getState()).toMatchObject({
      problem: 'save-failed',
      settings: { maxFps: 30 },
    });
  });
});

describe('a secure store that refuses', () => {
  function startRefused() {
    const services = createStoredServices(VERSION_1);
    services.secureStorage.isRefusing = true;
    return startTablet({ services });
  }

  it('leaves the tablet unable to pair', async () => {
    const { stores, services } = await startRefused();
    expect([stores.identity.getState().status, services.network.boundPortCount]).toEqual([
      'unavailable',
      0,
    ]);
  });

  it('does not replace the identity', async () => {
    const { stores, services } = await startRefused();
    services.secureStorage.isRefusing = false;
    await stores.identity.getState().reloadIdentity();
    await advanceTime();
    expect(services.discovery.advertisement.txt.id).toBe(VERSION_1.identity.id);
  });
});

describe('renameTablet', () => {
  it('refuses an empty name and keeps the old one', async () => {
    const { identity } = (await startTablet({ services: createStoredServices(VERSION_1) })).stores;
    expect([identity.getState().renameTablet('  '), identity.getState().displayName]).toEqual([
      false,
      'Studio iPad',
    ]);
  });
});
