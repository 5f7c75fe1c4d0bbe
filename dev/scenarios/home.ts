import { DEFAULT_TABLET_PORT } from '@outboard/protocol';
import type { Page } from 'playwright-core';

import { SETTINGS_FORMAT } from '@/domain/settings';

import type { FakeServices } from '../fakes/createFakeServices';
import { FakeComputer } from '../fakes/FakeComputer';
import { WIFI_INTERFACE } from '../fakes/FakeLocalNetwork';
import type { Scenario } from './scenario';
import {
  LONG_COMPUTER_NAME,
  LONG_TABLET_NAME,
  seedDisplayName,
  seedOffice,
  seedSettings,
  seedTrust,
} from './seeds';

async function setUpOffice(services: FakeServices): Promise<void> {
  await seedOffice(services);
}

async function setUpLongNames(services: FakeServices): Promise<void> {
  await seedDisplayName(services, LONG_TABLET_NAME);
  await seedOffice(services, LONG_COMPUTER_NAME);
}

async function setUpCrowdedOffice(services: FakeServices): Promise<void> {
  for (let deskNumber = 1; deskNumber <= 30; deskNumber++) {
    const computer = new FakeComputer(services, {
      name: `Desk ${deskNumber}`,
      os: deskNumber % 3 ? 'mac' : 'windows',
    });
    await seedTrust(services, computer);
    await computer.startAdvertising();
  }
}

function waitForList(page: Page): Promise<void> {
  return page.getByText('Office PC').waitFor();
}

function openDetails(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'home', isMain: true, setUp: setUpOffice, interact: waitForList },
  { name: 'home-long-names', isMain: true, setUp: setUpLongNames, interact: waitForList },
  {
    name: 'home-crowded',
    setUp: setUpCrowdedOffice,
    interact: (page) => page.getByText('Desk 30').waitFor(),
  },
  {
    name: 'home-accent',
    setUp: async (services) => {
      await seedSettings(services, { accent: 'pink' });
      await seedOffice(services);
    },
    interact: waitForList,
  },
  {
    name: 'home-searching',
    setUp: ({ localNetwork }) => {
      localNetwork.listInterfaces = () => new Promise(() => undefined);
    },
  },
  {
    name: 'home-empty',
    isMain: true,
    interact: (page) => page.getByTestId('icon-laptop-outline').waitFor(),
  },
  {
    name: 'home-other-port',
    setUp: async (services) => {
      await services.network
        .createSockets(WIFI_INTERFACE.address)
        .listen(DEFAULT_TABLET_PORT, () => undefined);
      await seedOffice(services);
    },
    interact: waitForList,
  },
  { name: 'home-offline', setUp: ({ localNetwork }) => localNetwork.setInterfaces([]) },
  {
    name: 'home-permission-denied',
    isMain: true,
    setUp: ({ discovery }) => {
      discovery.permission = 'denied';
    },
  },
  {
    name: 'home-discovery-failed',
    setUp: ({ discovery }) => {
      discovery.startBrowsing = (listener) => setTimeout(() => listener.onError('failed'));
    },
  },
  {
    name: 'home-secure-store-failed',
    setUp: ({ secureStorage }) => {
      secureStorage.isRefusing = true;
    },
  },
  {
    name: 'home-storage-damaged',
    setUp: async (services) => {
      await services.storage.setItem(SETTINGS_FORMAT.key, '{');
      await seedOffice(services);
    },
    interact: waitForList,
  },
  {
    name: 'home-details',
    isMain: true,
    setUp: setUpOffice,
    interact: (page) => openDetails(page, 'Office PC'),
  },
  {
    name: 'home-details-unpaired',
    setUp: setUpOffice,
    interact: (page) => openDetails(page, 'Mac mini'),
  },
  {
    name: 'home-details-long-name',
    setUp: setUpLongNames,
    interact: (page) => openDetails(page, LONG_COMPUTER_NAME),
  },
  {
    name: 'home-details-connecting',
    setUp: async (services) => {
      services.controlChannel.requestStart = () => new Promise(() => undefined);
      await seedOffice(services);
    },
    interact: async (page) => {
      await openDetails(page, 'Office PC');
      await page.getByRole('button', { name: 'Connect', exact: true }).click();
    },
  },
];
