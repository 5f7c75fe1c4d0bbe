import type { Page } from 'playwright-core';

import type { Services } from '@/providers/services';

import type { FakeServices } from '../fakes/createFakeServices';

/**
 * One state of the tablet app. The preview and the screenshot tool both load scenario files, so
 * those import neither React Native nor Node.
 */
export interface Scenario {
  name: string;
  /** The route that the screenshot tool opens. The default is Home. */
  path?: string;
  /** Also captured at every other window size, and in German. */
  isMain?: boolean;
  /** Replaces the sample picture. */
  VideoSurface?: Services['VideoSurface'];
  /** Runs in the browser, before the app starts. */
  setUp?(services: FakeServices): Promise<void> | void;
  /** Runs in the browser, once the tablet advertises. */
  play?(services: FakeServices): Promise<void> | void;
  /** Runs in Node, after `play`: acts as the user, and waits for the state to show. */
  interact?(page: Page): Promise<void>;
}

/** The preview sets this attribute on the root element once `play` has finished. */
export const READY_ATTRIBUTE = 'data-scenario-ready';
