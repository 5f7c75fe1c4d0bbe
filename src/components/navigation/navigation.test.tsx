import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import {
  createServices,
  pressButton,
  requestConnection,
  startApp,
  startSession,
} from '@/acceptance/testing/startApp';
import { advanceTime, PORTRAIT_WINDOW, renderApp, resizeWindow } from '@/testing/renderApp';

import { FakeComputer } from '../../../dev/fakes/FakeComputer';
import { seedTrust } from '../../../dev/scenarios/seeds';
import { TOAST_DURATION_MS } from './SessionEndToast';

afterEach(() => jest.restoreAllMocks());

describe('tabs', () => {
  it('has the sidebar in a wide window', async () => {
    await startApp();
    expect(screen.getByText('Stays on your network')).toBeVisible();
  });

  it('has no sidebar in a narrow window', async () => {
    await startApp({ windowSize: PORTRAIT_WINDOW });
    expect(screen.queryByText('Stays on your network')).toBeNull();
  });

  it('keeps the selected tab through a rotation', async () => {
    await startApp();
    await pressButton('Help', 'tab');
    resizeWindow(PORTRAIT_WINDOW);
    expect(screen.getByRole('tab', { name: 'Help' })).toBeSelected();
  });
});

it('reports the size of the window in pixels', async () => {
  const { stores } = await startApp();
  resizeWindow(PORTRAIT_WINDOW);
  expect(stores.session.getState().screenSize).toEqual({ width: 1640, height: 2360 });
});

describe('the route', () => {
  it.each(['/settings', '/help', '/no-such-page'])(
    'becomes Pairing on a request at %s',
    async (initialUrl) => {
      const services = createServices();
      const { getPathname } = await renderApp(services, { initialUrl });
      await requestConnection(new FakeComputer(services));
      expect(getPathname()).toBe('/pairing');
    },
  );

  it('becomes Home after a session that began at Settings', async () => {
    const { computer, getPathname } = await startApp();
    await pressButton('Settings', 'tab');
    (await requestConnection(computer)).end('quit');
    await advanceTime();
    expect(getPathname()).toBe('/');
  });

  it.each(['/pairing', '/display'])(
    'is Home for a link to %s without a session',
    async (initialUrl) => {
      await renderApp(createServices(), { initialUrl });
      expect(screen.getByText('Ready to connect')).toBeVisible();
    },
  );

  it.each(['/settings', '/no-such-page'])(
    'stays Display for a link to %s in a session',
    async (path) => {
      await startSession();
      act(() => router.navigate(path));
      await advanceTime();
      expect(
        screen.getByTestId('video-surface', { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    },
  );

  it('leads from an unknown link to Home', async () => {
    await renderApp(createServices(), { initialUrl: '/no-such-page' });
    await pressButton('Go to Home');
    expect(screen.getByText('Ready to connect')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  it('declines the pairing prompt on Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { connection } = await startSession({ isTrusted: false });
    const [, handleBack] = addListener.mock.lastCall;
    act(() => void handleBack());
    await advanceTime();
    expect(connection.endReason).toBe('declined');
  });
}

describe('the toast', () => {
  async function endSession(reason, options = {}) {
    const app = await startSession(options);
    app.connection.end(reason);
    await advanceTime();
    return app;
  }

  it('is absent after this tablet declines', async () => {
    await startSession({ isTrusted: false });
    await pressButton('Decline');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says that the computer cancelled a prompt', async () => {
    await endSession('disconnected', { isTrusted: false });
    expect(screen.getByRole('alert')).toHaveTextContent(/MacBook Pro cancelled the request/);
  });

  it('expires after an ordinary end', async () => {
    await endSession('disconnected');
    expect(screen.getByRole('alert')).toHaveTextContent(/MacBook Pro disconnected/);
    await advanceTime(TOAST_DURATION_MS);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not expire while the app is in the background', async () => {
    const { services } = await startSession();
    act(() => services.lifecycle.setState('background'));
    await advanceTime(2 * TOAST_DURATION_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/when you left the app/);
  });

  it('does not expire after an error', async () => {
    await endSession('encoder-failed');
    await advanceTime(2 * TOAST_DURATION_MS);
    expect(screen.getByRole('alert')).toBeVisible();
  });

  it('closes on Dismiss', async () => {
    await endSession('encoder-failed');
    await pressButton('Dismiss');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not cover the next session', async () => {
    const { computer } = await endSession('encoder-failed');
    await requestConnection(computer);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a render error', () => {
  let connection;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createServices();
    services.VideoSurface = () => {
      throw new Error('VideoSurface failed');
    };
    const computer = new FakeComputer(services);
    await seedTrust(services, computer);
    await renderApp(services);
    connection = await requestConnection(computer);
  });

  it('ends the session', () => {
    expect(connection.endReason).toBe('disconnected');
  });

  it('returns to Home on Try again', async () => {
    await pressButton('Try again');
    expect(screen.getByText('Ready to connect')).toBeVisible();
  });
});
