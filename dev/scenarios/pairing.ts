import type { EndReason } from '@outboard/protocol';
import type { Page } from 'playwright-core';

import type { FakeServices } from '../fakes/createFakeServices';
import { FakeComputer, type FakeComputerOptions } from '../fakes/FakeComputer';
import type { Scenario } from './scenario';
import { LONG_COMPUTER_NAME, seedOffice, seedTrust } from './seeds';

const KNOWN_COMPUTER_ID = '7b1f4c52-9a3e-4d68-b0c7-2e5f8a61d934';

async function requestPairing(
  services: FakeServices,
  options: FakeComputerOptions = {},
): Promise<void> {
  await new FakeComputer(services, { name: 'Mac mini', ...options }).connect();
}

function waitForCode(page: Page): Promise<void> {
  return page.getByTestId('pairing-code').waitFor();
}

/** Home, after the computer ended a request with `reason`. */
function createToastScenario(name: string, reason: EndReason, isMain = false): Scenario {
  return {
    name,
    isMain,
    setUp: async (services) => {
      await seedOffice(services);
    },
    play: async (services) => {
      const connection = await new FakeComputer(services, { name: 'Mac mini' }).connect();
      connection.end(reason);
    },
    interact: async (page) => {
      await page.getByTestId('toast').waitFor();
      await page.getByText('Office PC').waitFor();
    },
  };
}

export const PAIRING_SCENARIOS: Scenario[] = [
  { name: 'pairing', isMain: true, play: requestPairing, interact: waitForCode },
  {
    name: 'pairing-long-name',
    play: (services) => requestPairing(services, { name: LONG_COMPUTER_NAME, os: 'windows' }),
    interact: waitForCode,
  },
  {
    name: 'pairing-waiting',
    play: (services) => requestPairing(services, { trustsTablet: false, acceptsAtOnce: false }),
    interact: (page) => page.getByRole('button', { name: 'Accept' }).click(),
  },
  {
    name: 'pairing-key-changed',
    isMain: true,
    setUp: (services) => seedTrust(services, new FakeComputer(services, { id: KNOWN_COMPUTER_ID })),
    play: (services) => requestPairing(services, { id: KNOWN_COMPUTER_ID }),
    interact: waitForCode,
  },
  createToastScenario('pairing-cancelled', 'disconnected'),
  createToastScenario('toast-connection-lost', 'stalled'),
  createToastScenario('toast-capture-denied', 'capture-denied', true),
];
