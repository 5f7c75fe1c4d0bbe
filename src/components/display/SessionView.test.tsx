import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { pressButton, requestConnection, startApp } from '@/acceptance/testing/startApp';
import { swipeFromTop } from '@/acceptance/testing/touchScreen';
import { HANDLE_TIMEOUT_MS, TOOLBAR_TIMEOUT_MS } from '@/hooks/display/useToolbar';
import { advanceTime } from '@/testing/renderApp';

import { rotateToPortrait, setViewOnly, startDisplay } from './testing/startDisplay';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;
const GUIDE_UNSEEN = { settings: { hasSeenGestureGuide: false } };

describe('connecting', () => {
  it('shows "Connecting…" until the first frame', async () => {
    const { connection } = await startDisplay({ sendsFrames: false });
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    connection.resumeFrames();
    await advanceTime(100);
    expect(screen.queryByText('Connecting…')).not.toBeOnTheScreen();
  });

  it('ends the session on Cancel', async () => {
    const { connection } = await startDisplay({ sendsFrames: false });
    await pressButton('Cancel');
    expect(connection.endReason).toBe('disconnected');
  });

  it('says that the computer may ask for confirmation when the tablet dialled', async () => {
    const { computer, stores } = await startApp({ computer: { acceptsAtOnce: false } });
    await computer.startAdvertising();
    await advanceTime(1_000);
    const [listedComputer] = stores.presence.getState().computers;
    await act(() => stores.session.getState().connectToComputer(listedComputer));
    await advanceTime();
    expect(
      screen.getByText('Someone may need to confirm the request on MacBook Pro.'),
    ).toBeOnTheScreen();
  });
});

describe('picture', () => {
  it('is letterboxed', async () => {
    await startDisplay({ displaySize: { width: 2000, height: 1000 } });
    expect(screen.getByTestId('video-surface')).toHaveStyle({
      left: 0,
      top: 150,
      width: 1000,
      height: 500,
    });
  });

  it('has nothing over it once the handle has gone', async () => {
    await startDisplay();
    await advanceTime(HANDLE_TIMEOUT_MS);
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('keeps one surface through a stall and a rotation', async () => {
    const { connection, services } = await startDisplay({ mode: 'extend' });
    connection.pauseFrames();
    await advanceTime(3_000);
    connection.resumeFrames();
    rotateToPortrait();
    await advanceTime(1_000);
    expect(services.videoDecoder.format).toMatchObject({ width: 1600, height: 2000 });
    expect(services.onSurfaceMount).toHaveBeenCalledTimes(1);
  });
});

describe('system UI', () => {
  it('hides the status bar', async () => {
    await startDisplay();
    expect(screen.UNSAFE_queryAllByProps({ statusBarHidden: true })).not.toEqual([]);
  });

  it.each(['setImmersive', 'setKeepAwake'])(
    'calls %s for the length of the session',
    async (name) => {
      const { services, connection } = await startDisplay();
      expect(services[name].mock.calls).toEqual([[true]]);
      connection.end('disconnected');
      await advanceTime();
      expect(services[name].mock.calls).toEqual([[true], [false]]);
    },
  );

  it('lets the screen sleep when Keep awake is off', async () => {
    const { services } = await startDisplay({ settings: { keepAwake: false } });
    expect(services.setKeepAwake).not.toHaveBeenCalled();
  });
});

describe('toolbar', () => {
  it('opens from the handle', async () => {
    await startDisplay();
    await pressButton('Show toolbar');
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'opens on the %s of a screen reader',
    async (eventName) => {
      await startDisplay();
      fireEvent(screen.getByRole('button', { name: 'Screen of MacBook Pro' }), eventName);
      expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
    },
  );

  it.each([
    ['mirror', 'Mirror'],
    ['extend', 'Extend'],
  ])('labels the mode %s', async (mode, label) => {
    await startDisplay({ mode });
    await swipeFromTop();
    expect(within(screen.getByTestId('toolbar')).getByText(label)).toBeOnTheScreen();
  });

  it('shows "View only" in place of the keyboard button', async () => {
    const { connection } = await startDisplay();
    await setViewOnly(connection);
    await swipeFromTop();
    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Keyboard' })).not.toBeOnTheScreen();
  });

  it('toggles the stats', async () => {
    await startDisplay();
    await swipeFromTop();
    await pressButton('Stats', 'switch');
    expect(screen.getByTestId('stats-panel')).toBeOnTheScreen();
  });

  it('disconnects', async () => {
    const { connection, getPathname } = await startDisplay();
    await swipeFromTop();
    await pressButton('Disconnect');
    expect(connection.endReason).toBe('disconnected');
    expect(getPathname()).toBe('/');
  });

  it('closes on a tap outside it', async () => {
    await startDisplay();
    await swipeFromTop();
    await pressButton('Hide toolbar');
    expect(screen.queryByTestId('toolbar')).not.toBeOnTheScreen();
  });

  it('closes after its timeout', async () => {
    await startDisplay();
    await swipeFromTop();
    await advanceTime(TOOLBAR_TIMEOUT_MS);
    expect(screen.queryByTestId('toolbar')).not.toBeOnTheScreen();
  });

  it('stays open for a screen reader', async () => {
    await startDisplay();
    await swipeFromTop();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await advanceTime(TOOLBAR_TIMEOUT_MS);
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
  });
});

describeOnAndroid('Back', () => {
  let addEventListener;
  beforeEach(() => {
    addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => addEventListener.mockRestore());

  /** Android asks the latest listener first. Returns whether it handled the press. */
  async function pressBack() {
    const [, listener] = addEventListener.mock.lastCall;
    const isHandled = await act(async () => listener());
    await advanceTime();
    return isHandled;
  }

  it('opens the toolbar instead of leaving', async () => {
    await startDisplay();
    expect(await pressBack()).toBe(true);
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
  });

  it('closes an open toolbar', async () => {
    await startDisplay();
    await swipeFromTop();
    await pressBack();
    expect(screen.queryByTestId('toolbar')).not.toBeOnTheScreen();
  });

  it('cancels "Connecting…"', async () => {
    const { connection } = await startDisplay({ sendsFrames: false });
    await pressBack();
    expect(connection.endReason).toBe('disconnected');
  });
});

describe('gesture guide', () => {
  it('shows in the first Extend session', async () => {
    await startDisplay({ mode: 'extend', ...GUIDE_UNSEEN });
    expect(screen.getByText('This screen is a trackpad')).toBeOnTheScreen();
  });

  it('does not show in Mirror', async () => {
    await startDisplay({ mode: 'mirror', ...GUIDE_UNSEEN });
    expect(screen.queryByTestId('gesture-guide')).not.toBeOnTheScreen();
  });

  it('does not return in the session after its dismissal', async () => {
    const { computer, connection, getPathname } = await startDisplay({
      mode: 'extend',
      ...GUIDE_UNSEEN,
    });
    await pressButton('Got it');
    connection.end('disconnected');
    await advanceTime();
    await requestConnection(computer);
    expect(getPathname()).toBe('/display');
    expect(screen.queryByTestId('gesture-guide')).not.toBeOnTheScreen();
  });

  it('holds the handle back until its dismissal', async () => {
    await startDisplay({ mode: 'extend', ...GUIDE_UNSEEN });
    await advanceTime(HANDLE_TIMEOUT_MS);
    await pressButton('Got it');
    expect(screen.getByRole('button', { name: 'Show toolbar' })).toBeOnTheScreen();
  });
});
