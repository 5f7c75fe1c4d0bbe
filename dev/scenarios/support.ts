import { FakeComputer } from '../fakes/FakeComputer';
import type { Scenario } from './scenario';

export const SUPPORT_SCENARIOS: Scenario[] = [
  { name: 'help', path: '/help', isMain: true },
  {
    name: 'help-windows',
    path: '/help',
    interact: async (page) => {
      await page.getByRole('radio', { name: 'Windows' }).click();
      await page.getByText('Virtual Driver Control').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'help-troubleshooting',
    path: '/help',
    interact: async (page) => {
      await page.getByRole('button', { name: 'Firewall' }).click();
      await page.getByText('Outboard collects no data').scrollIntoViewIfNeeded();
    },
  },
  { name: 'not-found', path: '/no-such-page' },
  {
    name: 'render-error',
    VideoSurface: () => {
      throw new Error('VideoSurface failed to render');
    },
    play: async (services) => {
      await new FakeComputer(services).connect();
    },
    interact: async (page) => {
      await page.getByRole('button', { name: 'Accept' }).click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
