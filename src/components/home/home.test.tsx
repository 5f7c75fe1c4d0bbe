import { DEFAULT_TABLET_PORT } from '@outboard/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createServices, pressButton } from '@/acceptance/testing/startApp';
import { SETTINGS_FORMAT } from '@/domain/settings';
import { INITIAL_SEARCH_DURATION_MS } from '@/hooks/useHomeState';
import { advanceTime, renderApp } from '@/testing/renderApp';

import { RESOLVE_DELAY_MS } from '../../../dev/fakes/FakeDiscovery';
import { WIFI_INTERFACE } from '../../../dev/fakes/FakeLocalNetwork';
import { seedDisplayName, seedOffice } from '../../../dev/scenarios/seeds';

let services;

beforeEach(() => {
  services = createServices();
});

async function renderOffice() {
  const [, officePc] = await seedOffice(services);
  const app = await renderApp(services);
  await advanceTime(RESOLVE_DELAY_MS);
  return { ...app, officePc };
}

describe('the tablet card', () => {
  it('shows the display name', async () => {
    await seedDisplayName(services, 'Kitchen iPad');
    await renderApp(services);
    expect(screen.getByText('Kitchen iPad')).toBeVisible();
  });

  it('omits the default port from the address', async () => {
    await renderApp(services);
    expect(screen.getByText('Wi-Fi · 192.168.1.24')).toBeVisible();
  });

  it('adds any other port to the address', async () => {
    await services.network
      .createSockets(WIFI_INTERFACE.address)
      .listen(DEFAULT_TABLET_PORT, jest.fn());
    await renderApp(services);
    expect(
      screen.getByText(`Wi-Fi · 192.168.1.24:${services.discovery.advertisement.port}`),
    ).toBeVisible();
  });
});

describe('the nearby list', () => {
  it('withholds the empty state during the initial search', async () => {
    await renderApp(services);
    await advanceTime(INITIAL_SEARCH_DURATION_MS - 1);
    expect(screen.queryByText('No computers found')).toBeNull();
  });

  it('links from the empty state to Help', async () => {
    const { getPathname } = await renderApp(services);
    await advanceTime(INITIAL_SEARCH_DURATION_MS);
    await pressButton('Open Help');
    expect(getPathname()).toBe('/help');
  });

  it('marks only trusted computers', async () => {
    await renderOffice();
    expect(screen.getByLabelText('Office PC, Windows · seen just now, Trusted')).toBeVisible();
    expect(screen.getByLabelText('Mac mini, Mac · seen just now')).toBeVisible();
  });

  it('counts the seconds since a silent computer was seen', async () => {
    const { officePc } = await renderOffice();
    officePc.stopAdvertising();
    await advanceTime(10_000);
    expect(screen.getByText('Windows · seen 10 s ago')).toBeVisible();
  });

  it('reads the network again on a pull to refresh', async () => {
    await renderApp(services);
    services.localNetwork.interfaces = [{ ...WIFI_INTERFACE, type: 'wired' }];
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();
    expect(screen.getByText('Ethernet · 192.168.1.24')).toBeVisible();
  });
});

describe('blocked discovery', () => {
  it('shows the banner and no list while offline', async () => {
    services.localNetwork.setInterfaces([]);
    await renderOffice();
    expect(screen.getByText('Connect to a local network')).toBeVisible();
    expect(screen.queryByText('Nearby computers')).toBeNull();
  });

  it('explains an mDNS error', async () => {
    await renderApp(services);
    act(() => services.discovery.emitError('failed'));
    expect(screen.getByText('The network search stopped')).toBeVisible();
  });

  it('recovers from an mDNS error on Try again', async () => {
    await renderApp(services);
    act(() => services.discovery.emitError('failed'));
    await pressButton('Try again');
    expect(screen.getByText('Ready to connect')).toBeVisible();
  });

  it('explains a refusal of the secure store', async () => {
    services.secureStorage.isRefusing = true;
    await renderApp(services);
    expect(screen.getByText('Secure storage is unavailable')).toBeVisible();
  });

  it('recovers from a refusal of the secure store on Try again', async () => {
    services.secureStorage.isRefusing = true;
    await renderApp(services);
    services.secureStorage.isRefusing = false;
    await pressButton('Try again');
    expect(screen.getByText('Ready to connect')).toBeVisible();
  });
});

it.each([
  ['{', 'Some saved data is damaged'],
  ['{"version":99,"data":{}}', 'Your data is from a newer version'],
])('warns about the stored settings %s', async (storedText, expectedTitle) => {
  await services.storage.setItem(SETTINGS_FORMAT.key, storedText);
  await renderApp(services);
  expect(screen.getByText(expectedTitle)).toBeVisible();
});

describe('the details sheet', () => {
  it('shows the address and the last connection', async () => {
    const { officePc } = await renderOffice();
    await pressButton(/^Office PC/);
    expect(screen.getByText(officePc.address)).toBeVisible();
    expect(screen.getByText('3 days ago')).toBeVisible();
  });

  it('offers no Forget for a computer that is not trusted', async () => {
    await renderOffice();
    await pressButton(/^Mac mini/);
    expect(screen.queryByRole('button', { name: 'Forget' })).toBeNull();
  });

  it('asks before it forgets', async () => {
    const { stores } = await renderOffice();
    await pressButton(/^Office PC/);
    await pressButton('Forget');
    expect(screen.getByText('Forget Office PC?')).toBeVisible();
    expect(stores.trust.getState().computers).toHaveLength(2);
  });

  it('forgets the computer once confirmed', async () => {
    const { stores } = await renderOffice();
    await pressButton(/^Office PC/);
    await pressButton('Forget');
    await pressButton('Forget');
    expect(stores.trust.getState().computers.map(({ name }) => name)).toEqual(['MacBook Pro']);
  });

  it('starts a session with a trusted computer on Connect', async () => {
    const { getPathname } = await renderOffice();
    await pressButton(/^Office PC/);
    await pressButton('Connect');
    expect(getPathname()).toBe('/display');
  });

  it('opens Pairing for an unknown computer on Connect', async () => {
    await renderOffice();
    await pressButton(/^Mac mini/);
    await pressButton('Connect');
    expect(screen.getByText('Connect to Mac mini?')).toBeVisible();
  });

  it('gives way to a toast when Connect fails', async () => {
    const { officePc } = await renderOffice();
    await pressButton(/^Office PC/);
    officePc.stopAdvertising();
    await pressButton('Connect');
    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Office PC/);
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });

  it('disables Connect when the computer leaves the network', async () => {
    const { officePc } = await renderOffice();
    await pressButton(/^Office PC/);
    officePc.stopAdvertising();
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  });
});
