import { registerApp } from '@/providers/registerApp';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SamplePicture } from './SamplePicture';
import { READY_ATTRIBUTE } from './scenario';
import { SCENARIOS } from './scenarios';
import { seedDisplayName } from './seeds';

const POLL_INTERVAL_MS = 50;

async function waitUntilAdvertising({ discovery }: FakeServices): Promise<void> {
  while (!discovery.advertisement) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Starts the app on the fakes, and drives them as the scenario called `name` says. */
export async function startScenario(name: string): Promise<void> {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) {
    const names = SCENARIOS.map((candidate) => candidate.name).join(', ');
    throw new Error(`Unknown scenario "${name}". The scenarios are: ${names}`);
  }

  const services = createFakeServices();
  await seedDisplayName(services, 'Studio iPad');
  await scenario.setUp?.(services);
  registerApp({
    ...services,
    VideoSurface: scenario.VideoSurface ?? SamplePicture,
    setKeepAwake: () => undefined,
    setImmersive: () => undefined,
    openSystemSettings: () => undefined,
  });

  if (scenario.play) {
    await waitUntilAdvertising(services);
    await scenario.play(services);
  }
  document.documentElement.setAttribute(READY_ATTRIBUTE, '');
}
