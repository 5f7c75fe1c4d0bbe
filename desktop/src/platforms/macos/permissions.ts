import open from 'open';

import type { PlatformProblem } from '../platform';
import type { Macos } from './macos';

const PRIVACY_SETTINGS_URL = 'x-apple.systempreferences:com.apple.preference.security';

export function listMissingPermissions({ frameworks }: Macos): PlatformProblem[] {
  const problems: PlatformProblem[] = [];
  if (!frameworks.CGPreflightScreenCaptureAccess()) problems.push('screen-recording-denied');
  if (!frameworks.AXIsProcessTrustedWithOptions(null)) problems.push('accessibility-denied');
  return problems;
}

/** The request adds the terminal app to the settings pane. macOS prompts only the first time. */
export async function requestPermission(
  { frameworks, objc }: Macos,
  problem: PlatformProblem,
): Promise<void> {
  if (problem === 'screen-recording-denied') {
    frameworks.CGRequestScreenCaptureAccess();
    await open(`${PRIVACY_SETTINGS_URL}?Privacy_ScreenCapture`);
  } else if (problem === 'accessibility-denied') {
    objc.runInPool(() => {
      const options = objc.createOption(frameworks.kAXTrustedCheckOptionPrompt);
      frameworks.AXIsProcessTrustedWithOptions(options);
    });
    await open(`${PRIVACY_SETTINGS_URL}?Privacy_Accessibility`);
  }
}
