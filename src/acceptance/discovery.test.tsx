import { screen } from '@testing-library/react-native';

import { INITIAL_SEARCH_DURATION_MS } from '@/hooks/useHomeState';
import { advanceTime, renderApp } from '@/testing/renderApp';

import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { createServices, pressButton, startApp } from './testing/startApp';

describe('acceptance 1: empty start', () => {
  beforeEach(async () => {
    await renderApp(createServices());
    await advanceTime(INITIAL_SEARCH_DURATION_MS);
  });

  it('shows "No computers found"', () => {
    expect(screen.getByText('No computers found')).toBeOnTheScreen();
  });

  it('shows the setup steps', () => {
    expect(screen.getByText('Install Outboard on your computer')).toBeOnTheScreen();
    expect(screen.getByText('Join the same network')).toBeOnTheScreen();
  });
});

describe('acceptance 2: permission denied', () => {
  async function startWithoutPermission() {
    const services = createServices();
    services.discovery.permission = 'denied';
    await new FakeComputer(services, { name: 'Office PC' }).startAdvertising();
    await renderApp(services);
    await advanceTime(3_000);
    return services;
  }

  it('shows the explainer', async () => {
    await startWithoutPermission();
    expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  });

  it('opens the system settings from its button', async () => {
    const services = await startWithoutPermission();
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows no list, although a computer advertises', async () => {
    await startWithoutPermission();
    expect(screen.queryByText('Nearby computers')).not.toBeOnTheScreen();
    expect(screen.queryByText('Office PC')).not.toBeOnTheScreen();
  });
});

describe('acceptance 3: discovery', () => {
  async function advertiseComputer(os = 'windows') {
    const { computer } = await startApp({ computer: { name: 'Studio', os }, isTrusted: false });
    await computer.startAdvertising();
    await advanceTime(3_000);
    return computer;
  }

  it('lists an advertising computer within 3 s', async () => {
    await advertiseComputer();
    expect(screen.getByRole('button', { name: /^Studio/ })).toBeOnTheScreen();
  });

  it.each([
    ['mac', 'icon-logo-apple'],
    ['windows', 'icon-logo-windows'],
  ])('shows the icon of %s', async (os, iconTestId) => {
    await advertiseComputer(os);
    const card = screen.getByRole('button', { name: /^Studio/ });
    expect(card).toContainElement(screen.getByTestId(iconTestId, { includeHiddenElements: true }));
  });

  it('keeps listing a computer that still advertises', async () => {
    await advertiseComputer();
    await advanceTime(30_000);
    expect(screen.getByText('Studio')).toBeOnTheScreen();
  });

  it('drops a computer within 15 s of its stopping', async () => {
    const computer = await advertiseComputer();
    computer.stopAdvertising();
    await advanceTime(15_000);
    expect(screen.queryByText('Studio')).not.toBeOnTheScreen();
  });
});
