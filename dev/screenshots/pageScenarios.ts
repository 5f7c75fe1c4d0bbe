import type { Page } from 'playwright-core';

import type {
  CommandError,
  CompanionState,
  Prompt,
  SessionState,
  SessionStatus,
} from '../../desktop/src/control/api';

export interface PageScenario {
  name: string;
  /** Replaces fields of BASE_STATE. */
  state: Partial<CompanionState>;
  /** The result of every command. */
  commandError?: CommandError;
  /** Also captured in German, and in a narrow window. */
  isMain?: boolean;
  interact?(page: Page, stopCompanion: () => Promise<void>): Promise<unknown>;
}

const FINGERPRINT = 'ab'.repeat(32);
const DELAYS_MS = [14, 12, 13, 15, 11, 13, 14, 12, 13, 16, 13, 12, 31, 18, 13];
const BUILT_IN_DISPLAY = {
  id: '1',
  name: 'Built-in Retina Display',
  isPrimary: true,
  pixelSize: { width: 3024, height: 1964 },
};
const DISPLAYS = [
  BUILT_IN_DISPLAY,
  { id: '2', name: 'Projector', isPrimary: false, pixelSize: { width: 1920, height: 1080 } },
];
const NEARBY_TABLET = {
  id: 'galaxy',
  name: 'Galaxy Tab',
  screenSize: { width: 2560, height: 1600 },
  address: '192.168.1.31',
  isTrusted: true,
  isCompatible: true,
};
const TRUSTED_TABLET = {
  id: 'studio',
  fingerprint: FINGERPRINT,
  name: 'Studio iPad',
  resolution: 'native' as const,
  isViewOnly: false,
  connectsAutomatically: true,
  pairedAt: '2027-01-04T09:12:00.000Z',
  lastConnectedAt: '2027-01-08T08:30:00.000Z',
};

export const BASE_STATE: CompanionState = {
  computer: { name: 'MacBook Pro', os: 'mac', addresses: ['192.168.1.12'] },
  encoders: [{ name: 'hevc_videotoolbox', isHardware: true }],
  platformProblems: [],
  storageProblems: [],
  displays: [BUILT_IN_DISPLAY],
  nearbyTablets: [
    NEARBY_TABLET,
    {
      ...NEARBY_TABLET,
      id: 'kitchen',
      name: 'Kitchen iPad',
      screenSize: { width: 2266, height: 1488 },
      address: '192.168.1.47',
      isTrusted: false,
    },
  ],
  trustedTablets: [],
  sessions: [],
  preferences: { accent: 'sky', language: 'system' },
};

const STREAMING: SessionStatus = {
  phase: 'streaming',
  stream: {
    width: 2360,
    height: 1640,
    codec: 'h265',
    transport: 'rtp',
    fps: 60,
    encoder: { name: 'hevc_videotoolbox', isHardware: true },
  },
  samples: [...DELAYS_MS, ...DELAYS_MS.toReversed()].map((delayMs) => ({
    fps: 60,
    delayMs,
    bitrateMbps: 18.4,
  })),
};

function createSession(
  status: SessionStatus,
  name = 'Studio iPad',
  settings: Partial<SessionState['settings']> = {},
): SessionState {
  return {
    id: name,
    tablet: { name, id: name, fingerprint: FINGERPRINT },
    settings: {
      mode: 'extend',
      displayId: null,
      resolution: 'native',
      isViewOnly: false,
      ...settings,
    },
    status,
  };
}

function createPromptState(fields: Partial<Prompt>): Partial<CompanionState> {
  const prompt = {
    pairingCode: '482917',
    needsAnswer: true,
    isStartRequest: false,
    hasKeyChanged: false,
    ...fields,
  };
  return { sessions: [createSession({ phase: 'pairing', prompt })] };
}

function pressButton(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name, exact: true }).first().click();
}

export const PAGE_SCENARIOS: PageScenario[] = [
  { name: 'companion-empty', state: { nearbyTablets: [] } },
  {
    name: 'companion-offline',
    state: { nearbyTablets: [], computer: { ...BASE_STATE.computer, addresses: [] } },
  },
  {
    name: 'companion-connected',
    isMain: true,
    state: { sessions: [createSession(STREAMING)], trustedTablets: [TRUSTED_TABLET] },
  },
  {
    name: 'companion-several',
    isMain: true,
    state: {
      displays: DISPLAYS,
      nearbyTablets: [{ ...NEARBY_TABLET, isCompatible: false }],
      sessions: [
        createSession(STREAMING, 'Lecture hall tablet, second row', {
          mode: 'mirror',
          displayId: '2',
          isViewOnly: true,
        }),
        createSession({ phase: 'reconnecting' }),
      ],
    },
  },
  {
    name: 'companion-problems',
    isMain: true,
    state: {
      encoders: [],
      platformProblems: ['screen-recording-denied', 'accessibility-denied'],
      storageProblems: [
        { path: '~/Library/Application Support/outboard/trusted-tablets.json', problem: 'damaged' },
      ],
    },
  },
  {
    name: 'companion-ended',
    isMain: true,
    state: {
      sessions: [
        createSession({
          phase: 'ended',
          end: { reason: 'unreachable', problem: null, detail: null },
        }),
        createSession(
          {
            phase: 'ended',
            end: {
              reason: 'virtual-display-failed',
              problem: 'display-driver-missing',
              detail: null,
            },
          },
          'Galaxy Tab',
        ),
      ],
    },
  },
  { name: 'companion-pairing', state: createPromptState({}) },
  { name: 'companion-pairing-waiting', state: createPromptState({ needsAnswer: false }) },
  {
    name: 'companion-pairing-key-changed',
    isMain: true,
    state: createPromptState({ hasKeyChanged: true }),
  },
  {
    name: 'companion-start-request',
    state: createPromptState({ pairingCode: null, isStartRequest: true }),
  },
  {
    name: 'companion-display-choice',
    state: { displays: DISPLAYS },
    interact: pressButton('Mirror'),
  },
  {
    name: 'companion-tablet-options',
    isMain: true,
    state: { nearbyTablets: [NEARBY_TABLET], trustedTablets: [TRUSTED_TABLET] },
    interact: (page) => page.locator('[aria-expanded]').click(),
  },
  {
    name: 'companion-forget',
    state: { trustedTablets: [TRUSTED_TABLET] },
    interact: pressButton('Forget Studio iPad'),
  },
  {
    name: 'companion-address',
    state: {},
    commandError: 'invalid-address',
    async interact(page) {
      await pressButton('Connect by address')(page);
      await page.keyboard.type('192.168.1\n');
    },
  },
  {
    name: 'companion-command-error',
    state: {},
    commandError: 'tablet-not-found',
    interact: pressButton('Extend'),
  },
  {
    name: 'companion-appearance',
    state: { preferences: { accent: 'orange', language: 'system' } },
    interact: pressButton('Appearance'),
  },
  { name: 'companion-quit', state: {}, interact: pressButton('Quit') },
  { name: 'companion-stopped', state: {}, interact: (_page, stopCompanion) => stopCompanion() },
  {
    name: 'companion-expired-link',
    state: {},
    interact: (page) => page.goto(new URL(page.url()).origin),
  },
];
