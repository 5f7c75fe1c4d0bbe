import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/renderApp';

import { pressButton, requestConnection, startApp, startSession } from './testing/startApp';

const requestPairing = () => startSession({ isTrusted: false, computer: { trustsTablet: false } });

describe('acceptance 4: pairing', () => {
  it('shows the 6-digit code that the computer computes', async () => {
    const { connection } = await requestPairing();
    expect(connection.pairingCode).toMatch(/^\d{6}$/);
    expect(screen.getByTestId('pairing-code')).toHaveTextContent(connection.pairingCode);
  });

  it('begins streaming after Accept', async () => {
    const { services, getPathname } = await requestPairing();
    await pressButton('Accept');
    await advanceTime(100);
    expect(getPathname()).toBe('/display');
    expect(services.videoDecoder.decodedFrameCount).toBeGreaterThan(0);
  });

  it('saves the computer after Accept with Trust on', async () => {
    const { connection } = await requestPairing();
    expect(screen.getByRole('switch', { name: 'Trust this computer' })).toBeChecked();
    await pressButton('Accept');
    connection.end('disconnected');
    await advanceTime();
    await pressButton('Settings', 'tab');
    expect(screen.getByRole('button', { name: 'Forget MacBook Pro' })).toBeOnTheScreen();
  });
});

describe('acceptance 5: trusted reconnect', () => {
  it('goes to Display and streams, with no action from the user', async () => {
    const { services, getPathname } = await startSession();
    expect(getPathname()).toBe('/display');
    expect(services.videoDecoder.decodedFrameCount).toBeGreaterThan(0);
  });

  it('shows no prompt while the computer has yet to accept', async () => {
    const { getPathname } = await startSession({ computer: { acceptsAtOnce: false } });
    expect(getPathname()).toBe('/display');
    expect(screen.queryByTestId('pairing-code')).not.toBeOnTheScreen();
  });
});

describe('acceptance 6: decline and timeout', () => {
  it('sends "declined" to the computer on Decline', async () => {
    const { connection } = await requestPairing();
    await pressButton('Decline');
    expect(connection.endReason).toBe('declined');
  });

  it('keeps the prompt until 60 s have passed', async () => {
    const { getPathname } = await requestPairing();
    await advanceTime(59_999);
    expect(getPathname()).toBe('/pairing');
  });

  it('returns to Home 60 s into a repeated request', async () => {
    const { computer, getPathname } = await startApp({ isTrusted: false });
    await requestConnection(computer);
    await pressButton('Decline');
    const connection = await requestConnection(computer);
    await advanceTime(60_000);
    expect(connection.endReason).toBe('timeout');
    expect(getPathname()).toBe('/');
  });
});
