import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { advanceTime, renderApp } from '@/testing/renderApp';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeComputer } from '../../../dev/fakes/FakeComputer';
import { seedSettings, seedTrust } from '../../../dev/scenarios/seeds';

/** The fakes, with a video surface that the decoder has only while it is mounted. */
export function createServices() {
  const fakes = createFakeServices();
  const onSurfaceRender = jest.fn();
  const onSurfaceMount = jest.fn();
  fakes.videoDecoder.setSurface(false);

  function VideoSurface({ style }) {
    onSurfaceRender();
    useEffect(() => {
      onSurfaceMount();
      fakes.videoDecoder.setSurface(true);
      return () => fakes.videoDecoder.setSurface(false);
    }, []);
    return <View testID="video-surface" style={style} />;
  }

  return {
    ...fakes,
    VideoSurface,
    onSurfaceRender,
    onSurfaceMount,
    setKeepAwake: jest.fn(),
    setImmersive: jest.fn(),
    openSystemSettings: jest.fn(),
  };
}

export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Sends a connect request, and lets the tablet respond without any time passing. */
export async function requestConnection(computer: FakeComputer) {
  const connection = computer.connect();
  await advanceTime();
  await advanceTime();
  return connection;
}

/** Starts the app beside a computer that has not connected yet. */
export async function startApp({
  computer: options = {},
  isTrusted = true,
  settings = {},
  windowSize = undefined,
} = {}) {
  const services = createServices();
  const computer = new FakeComputer(services, options);
  await seedSettings(services, settings);
  if (isTrusted) await seedTrust(services, computer);
  return { services, computer, ...(await renderApp(services, { windowSize })) };
}

/** Starts the app, and connects a trusted computer. */
export async function startSession(options = {}) {
  const app = await startApp(options);
  return { ...app, connection: await requestConnection(app.computer) };
}
