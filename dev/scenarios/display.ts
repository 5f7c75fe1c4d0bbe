import type { Page } from 'playwright-core';

import type { Settings } from '@/domain/settings';
import { STATS_INTERVAL_MS, STATS_SAMPLE_COUNT } from '@/domain/stats/stats';

import type { FakeServices } from '../fakes/createFakeServices';
import { FakeComputer, type FakeComputerOptions } from '../fakes/FakeComputer';
import type { FakeConnection } from '../fakes/FakeConnection';
import type { Scenario } from './scenario';
import { LONG_COMPUTER_NAME, seedSettings, seedTrust } from './seeds';

/** Long enough for a bottleneck to be reported. */
const STATS_WARM_UP_MS = 6_000;
/** Long enough to fill the sparklines, and for the samples from start-up to leave them. */
const STATS_FILL_MS = (STATS_SAMPLE_COUNT + 8) * STATS_INTERVAL_MS;
const WIDESCREEN = { width: 1920, height: 1080 };

interface SessionScenario extends Pick<Scenario, 'name' | 'isMain' | 'interact'> {
  computer?: FakeComputerOptions;
  settings?: Partial<Settings>;
  onConnect?(connection: FakeConnection): void;
}

/** A trusted computer connects in Extend, unless `computer` says otherwise. */
function createSessionScenario({
  computer: options,
  settings,
  onConnect,
  ...scenario
}: SessionScenario): Scenario {
  let computer: FakeComputer;
  return {
    ...scenario,
    async setUp(services: FakeServices) {
      computer = new FakeComputer(services, { mode: 'extend', ...options });
      await seedTrust(services, computer);
      await seedSettings(services, { hasSeenGestureGuide: true, ...settings });
    },
    async play() {
      const connection = await computer.connect();
      onConnect?.(connection);
    },
  };
}

function varyFrames({ script }: FakeConnection): void {
  const { frameAgeMs } = script;
  setInterval(() => {
    script.frameAgeMs = frameAgeMs * (0.8 + Math.random() * 0.4);
  }, 1_000);
}

function waitForPicture(page: Page): Promise<void> {
  return page.locator('[data-testid=display-picture]:not([aria-hidden=true])').waitFor();
}

/** Swipes down from the top edge. */
async function openToolbar(page: Page): Promise<void> {
  await waitForPicture(page);
  await page.mouse.move(20, 10);
  await page.mouse.down();
  await page.mouse.move(20, 90, { steps: 4 });
  await page.mouse.up();
  await page.getByTestId('toolbar').waitFor();
}

async function openKeyboard(page: Page): Promise<void> {
  await openToolbar(page);
  await page.getByTestId('toolbar').getByRole('switch').first().click();
  await page.getByTestId('key-row').getByRole('switch').last().click();
}

const waitForStats = (page: Page): Promise<void> => page.waitForTimeout(STATS_WARM_UP_MS);

export const DISPLAY_SCENARIOS: Scenario[] = [
  createSessionScenario({
    name: 'display-connecting',
    isMain: true,
    computer: { sendsFrames: false },
  }),
  createSessionScenario({
    name: 'display-handle',
    interact: (page) => page.getByTestId('toolbar-handle').waitFor(),
  }),
  createSessionScenario({
    name: 'display-mirror',
    computer: { mode: 'mirror', displaySize: WIDESCREEN },
    async interact(page) {
      await waitForPicture(page);
      await page.getByTestId('toolbar-handle').waitFor({ state: 'detached' });
    },
  }),
  createSessionScenario({
    name: 'display',
    settings: { statsDefault: true },
    computer: { frameByteCount: 20_000 },
    onConnect: varyFrames,
    async interact(page) {
      await page.waitForTimeout(STATS_FILL_MS);
      await openToolbar(page);
    },
  }),
  createSessionScenario({ name: 'display-toolbar', isMain: true, interact: openToolbar }),
  createSessionScenario({
    name: 'display-view-only',
    isMain: true,
    computer: { name: LONG_COMPUTER_NAME, os: 'windows', mode: 'mirror', displaySize: WIDESCREEN },
    onConnect: (connection) => connection.send({ type: 'inputState', isEnabled: false }),
    interact: openToolbar,
  }),
  createSessionScenario({
    name: 'display-still',
    settings: { statsDefault: true },
    computer: { isStill: true },
    interact: waitForStats,
  }),
  createSessionScenario({
    name: 'display-weak-connection',
    isMain: true,
    settings: { statsDefault: true },
    computer: { frameAgeMs: 160, frameByteCount: 4_000 },
    onConnect: varyFrames,
    interact: waitForStats,
  }),
  createSessionScenario({
    name: 'display-reconnecting',
    isMain: true,
    onConnect: (connection) => setTimeout(() => connection.pauseFrames(), 1_500),
    interact: (page) => page.getByTestId('reconnecting').waitFor(),
  }),
  createSessionScenario({
    name: 'display-guide',
    isMain: true,
    settings: { hasSeenGestureGuide: false },
    interact: (page) => page.getByTestId('gesture-guide').waitFor(),
  }),
  createSessionScenario({ name: 'display-keyboard-mac', isMain: true, interact: openKeyboard }),
  createSessionScenario({
    name: 'display-keyboard-windows',
    isMain: true,
    computer: { name: 'Office PC', os: 'windows' },
    interact: openKeyboard,
  }),
];
