import { screen } from '@testing-library/react-native';

import { createServices, pressButton } from '@/acceptance/testing/startApp';
import { en } from '@/i18n/locales/en';
import { renderApp } from '@/testing/renderApp';

import { seedDisplayName } from '../../../dev/scenarios/seeds';

beforeEach(async () => {
  const services = createServices();
  await seedDisplayName(services, 'Kitchen iPad');
  await renderApp(services, { initialUrl: '/help' });
});

it('names this tablet in the last setup step', () => {
  expect(screen.getByText('Pick “Kitchen iPad” on the computer')).toBeVisible();
});

it('lists the display driver for Windows', async () => {
  await pressButton(/Windows$/, 'radio');
  expect(screen.getByText(/Virtual Display Driver/)).toBeVisible();
});

it('has a row for every topic', () => {
  for (const { title } of Object.values(en.help.topics)) {
    expect(screen.getByLabelText(title)).toBeCollapsed();
  }
});

it('expands a topic on a press', async () => {
  await pressButton('VPNs');
  expect(screen.getByText(en.help.topics.vpn.message)).toBeVisible();
});
