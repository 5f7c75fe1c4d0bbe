import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario } from './scenario';
import {
  LONG_COMPUTER_NAME,
  LONG_TABLET_NAME,
  seedDisplayName,
  seedOffice,
  seedSettings,
} from './seeds';

const path = '/settings';

async function setUp(services: FakeServices): Promise<void> {
  await seedOffice(services);
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings', path, isMain: true, setUp },
  { name: 'settings-no-trusted-computers', path },
  {
    name: 'settings-long-names',
    path,
    setUp: async (services) => {
      await seedSettings(services, { accent: 'orange', language: 'fr' });
      await seedDisplayName(services, LONG_TABLET_NAME);
      await seedOffice(services, LONG_COMPUTER_NAME);
    },
  },
  {
    name: 'settings-invalid-name',
    path,
    setUp,
    interact: (page) => page.getByLabel('Display name').fill(''),
  },
  {
    name: 'settings-save-failed',
    path,
    setUp,
    play: ({ storage }) => {
      storage.isRefusing = true;
    },
    interact: (page) => page.getByRole('radio', { name: 'Transport: TCP' }).click(),
  },
  {
    name: 'settings-forget',
    path,
    setUp,
    interact: (page) => page.getByRole('button', { name: 'Forget Office PC' }).click(),
  },
  {
    name: 'settings-forget-all',
    path,
    setUp,
    interact: (page) => page.getByRole('button', { name: 'Forget all' }).click(),
  },
  {
    name: 'settings-language',
    path,
    setUp,
    interact: (page) => page.getByRole('button', { name: 'Language' }).click(),
  },
];
