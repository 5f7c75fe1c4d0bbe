import { screen } from '@testing-library/react-native';

import {
  createServices,
  pressButton,
  requestConnection,
  startSession,
} from '@/acceptance/testing/startApp';
import { advanceTime, renderApp } from '@/testing/renderApp';

import { FakeComputer } from '../../../dev/fakes/FakeComputer';
import { seedTrust } from '../../../dev/scenarios/seeds';

const UNCONFIRMED_COMPUTER = { trustsTablet: false, acceptsAtOnce: false };

describe('the prompt', () => {
  it('names the computer', async () => {
    await startSession({ isTrusted: false, computer: { name: 'Tom & Ann’s <Mac> {{name}}' } });
    expect(screen.getByText('Tom & Ann’s <Mac> {{name}} wants to connect')).toBeVisible();
  });

  it('gives screen readers the code digit by digit', async () => {
    const { connection } = await startSession({ isTrusted: false });
    expect(
      screen.getByLabelText(`Pairing code ${[...connection.pairingCode].join(' ')}`),
    ).toBeVisible();
  });

  it('counts down', async () => {
    await startSession({ isTrusted: false });
    await advanceTime(13_000);
    expect(screen.getByText('Expires in 47 s')).toBeVisible();
  });

  it('saves no trust when the toggle is off', async () => {
    const { stores } = await startSession({ isTrusted: false });
    await pressButton('Trust this computer', 'switch');
    await pressButton('Accept');
    expect(stores.session.getState().session.state).toBe('streaming');
    expect(stores.trust.getState().computers).toEqual([]);
  });
});

describe('waiting for the computer', () => {
  it('keeps the code on screen after Accept', async () => {
    const { connection } = await startSession({ isTrusted: false, computer: UNCONFIRMED_COMPUTER });
    await pressButton('Accept');
    expect(screen.getByText('Confirm on MacBook Pro')).toBeVisible();
    expect(screen.getByTestId('pairing-code')).toHaveTextContent(connection.pairingCode);
  });

  it('asks nothing when only the computer lacks trust', async () => {
    await startSession({ computer: UNCONFIRMED_COMPUTER });
    expect(screen.getByTestId('pairing-code')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('declines on Cancel', async () => {
    const { connection } = await startSession({ computer: UNCONFIRMED_COMPUTER });
    await pressButton('Cancel');
    expect(connection.endReason).toBe('declined');
  });
});

describe('a changed key', () => {
  beforeEach(async () => {
    const services = createServices();
    const knownComputer = new FakeComputer(services);
    await seedTrust(services, knownComputer);
    await renderApp(services);
    await requestConnection(new FakeComputer(services, { id: knownComputer.identity.id }));
  });

  it('shows a warning', () => {
    expect(screen.getByText('This computer’s key has changed')).toBeVisible();
  });

  it('starts with Trust off', () => {
    expect(screen.getByRole('switch', { name: 'Trust this computer' })).not.toBeChecked();
  });
});
