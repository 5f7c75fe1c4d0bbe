import { screen, within } from '@testing-library/react-native';

import { createMove, LEFT_CLICK } from '@/domain/input/testing/messages';
import { advanceTime, LANDSCAPE_WINDOW } from '@/testing/renderApp';

import { pressButton, requestConnection, startApp, startSession } from './testing/startApp';
import { createTouchScreen, tapWithThreeFingers } from './testing/touchScreen';

async function openStats() {
  await tapWithThreeFingers();
  return within(screen.getByTestId('stats-panel'));
}

describe('acceptance 7: codec fallback', () => {
  it('shows H.264 when the computer offers only H.264', async () => {
    await startSession({ settings: { preferredCodec: 'auto' }, computer: { codecs: ['h264'] } });
    expect((await openStats()).getByText('H.264')).toBeOnTheScreen();
  });

  it('shows H.265 when the computer offers both', async () => {
    await startSession({
      settings: { preferredCodec: 'auto' },
      computer: { codecs: ['h264', 'h265'] },
    });
    expect((await openStats()).getByText('H.265')).toBeOnTheScreen();
  });
});

describe('acceptance 8: transport', () => {
  async function connectWithTcpPreferred() {
    const { computer } = await startApp();
    await pressButton('Settings', 'tab');
    await pressButton('Transport: TCP', 'radio');
    return requestConnection(computer);
  }

  it('shows TCP', async () => {
    await connectWithTcpPreferred();
    expect((await openStats()).getByText('TCP')).toBeOnTheScreen();
  });

  it('carries every frame over the control socket', async () => {
    const connection = await connectWithTcpPreferred();
    await advanceTime(1_500);
    expect(connection.stream.sentFrameCounts.rtp).toBe(0);
    expect(
      (await openStats()).getByLabelText(/^Received \/ decoded: 6\d \/ 6\d fps$/),
    ).toBeOnTheScreen();
  });
});

describe('acceptance 9: stall', () => {
  async function pauseFrames(durationMs) {
    const session = await startSession();
    session.connection.pauseFrames();
    await advanceTime(durationMs);
    return session;
  }

  it('shows "Reconnecting…" during a 3 s pause', async () => {
    await pauseFrames(3_000);
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('clears "Reconnecting…" when frames resume', async () => {
    const { connection, getPathname } = await pauseFrames(3_000);
    connection.resumeFrames();
    await advanceTime(100);
    expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen();
    expect(getPathname()).toBe('/display');
  });

  it('ends the session after a 12 s pause', async () => {
    const { connection, getPathname } = await pauseFrames(12_000);
    expect(connection.endReason).toBe('stalled');
    expect(getPathname()).toBe('/');
  });

  it('shows an error toast after a 12 s pause', async () => {
    await pauseFrames(12_000);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Connection lost/);
  });
});

describe('acceptance 10: pointer', () => {
  it.each([
    ['fills the screen', null],
    ['is letterboxed', { width: 1920, height: 1080 }],
  ])('clicks at 0.5, 0.5 for a centre tap when the picture %s', async (_name, displaySize) => {
    const { connection } = await startSession({ computer: { mode: 'mirror', displaySize } });
    createTouchScreen().tap({ x: LANDSCAPE_WINDOW.width / 2, y: LANDSCAPE_WINDOW.height / 2 });
    await advanceTime();
    expect(connection.receivedInput).toEqual([createMove(0.5, 0.5), ...LEFT_CLICK]);
  });
});
