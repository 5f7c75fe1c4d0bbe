/** Other tests leave `className` inert. These run the app on the styles that a device gets. */
import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { createServices, pressButton, requestConnection } from '@/acceptance/testing/startApp';
import { renderApp } from '@/testing/renderApp';

import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { seedSettings } from '../../dev/scenarios/seeds';
import { fontFamilies, sizes, typeScale } from './tokens';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

let services;

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  services = createServices();
});

it('gives a title its font family, size and line height', async () => {
  await renderApp(services);
  expect(screen.getByRole('heading', { name: 'Home' })).toHaveStyle({
    fontFamily: fontFamilies.bold,
    ...typeScale.title,
  });
});

it('gives a segment the height of a touch target', async () => {
  await renderApp(services, { initialUrl: '/settings' });
  expect(screen.getByRole('radio', { name: 'Codec: Auto' })).toHaveStyle({
    minHeight: sizes.touchTarget,
  });
});

it('fills a button with the stored accent', async () => {
  await seedSettings(services, { accent: 'orange' });
  await renderApp(services);
  await requestConnection(new FakeComputer(services));
  expect(screen.getByRole('button', { name: 'Accept' })).toHaveStyle({
    backgroundColor: 'rgba(249, 115, 22, 1)',
  });
});

it('recolours a mounted tint when the accent changes', async () => {
  await renderApp(services, { initialUrl: '/settings' });
  await pressButton('Accent colour: Pink', 'radio');
  // The CSS compiler stores an opacity as a 32-bit float.
  const backgroundColor = `rgba(236, 72, 153, ${Math.fround(0.15)})`;
  expect(screen.getByRole('tab', { name: 'Settings' })).toHaveStyle({ backgroundColor });
});
