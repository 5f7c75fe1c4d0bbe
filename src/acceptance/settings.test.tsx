import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/testing/renderApp';

import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { seedDisplayName, seedTrust } from '../../dev/scenarios/seeds';
import { createServices, pressButton, requestConnection } from './testing/startApp';

describe('acceptance 11: forget', () => {
  async function forgetOneOfTwo() {
    const services = createServices();
    const forgottenComputer = new FakeComputer(services, { name: 'Office PC' });
    const keptComputer = new FakeComputer(services, { name: 'Mac mini' });
    await seedTrust(services, forgottenComputer);
    await seedTrust(services, keptComputer);
    const { getPathname } = await renderApp(services, { initialUrl: '/settings' });
    await pressButton('Forget Office PC');
    await pressButton('Forget');
    return { forgottenComputer, keptComputer, getPathname };
  }

  it('lists only the other computer', async () => {
    await forgetOneOfTwo();
    expect(screen.getByText('Mac mini')).toBeOnTheScreen();
    expect(screen.queryByText('Office PC')).not.toBeOnTheScreen();
  });

  it('prompts at the next request from the forgotten computer', async () => {
    const { forgottenComputer } = await forgetOneOfTwo();
    await requestConnection(forgottenComputer);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('still connects the other computer without a prompt', async () => {
    const { keptComputer, getPathname } = await forgetOneOfTwo();
    await requestConnection(keptComputer);
    expect(getPathname()).toBe('/display');
  });
});

describe('acceptance 12: display name', () => {
  async function clearDisplayName() {
    const services = createServices();
    await seedDisplayName(services, 'Studio iPad');
    await renderApp(services, { initialUrl: '/settings' });
    const field = screen.getByLabelText('Display name');
    fireEvent.changeText(field, '');
    fireEvent(field, 'submitEditing');
    await advanceTime(2_000);
    return services;
  }

  it('shows "1–32 characters" for an empty name', async () => {
    await clearDisplayName();
    expect(screen.getByText('1–32 characters')).toBeOnTheScreen();
  });

  it('keeps the saved name after a restart', async () => {
    const services = await clearDisplayName();
    screen.unmount();
    await renderApp(services, { initialUrl: '/settings' });
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Studio iPad');
  });
});
