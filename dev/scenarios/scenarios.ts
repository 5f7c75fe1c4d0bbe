import { DISPLAY_SCENARIOS } from './display';
import { HOME_SCENARIOS } from './home';
import { PAIRING_SCENARIOS } from './pairing';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { SUPPORT_SCENARIOS } from './support';

export const SCENARIOS: Scenario[] = [
  ...HOME_SCENARIOS,
  ...PAIRING_SCENARIOS,
  ...DISPLAY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SUPPORT_SCENARIOS,
];
