import path from 'node:path';

import type { Browser } from 'playwright-core';

import { servePreviewExport } from '../harness/previewExport';
import { READY_ATTRIBUTE, type Scenario } from '../scenarios/scenario';

const TABLET_INSETS = { top: 24, bottom: 20 };
const PHONE_INSETS = { top: 47, bottom: 34 };

const LANDSCAPE = {
  name: 'landscape',
  viewport: { width: 1180, height: 820 },
  insets: TABLET_INSETS,
  locale: 'en-GB',
};
const PORTRAIT = { ...LANDSCAPE, name: 'portrait', viewport: { width: 820, height: 1180 } };
const PHONE = {
  ...LANDSCAPE,
  name: 'phone',
  viewport: { width: 390, height: 844 },
  insets: PHONE_INSETS,
};

type Variant = typeof LANDSCAPE;

const VARIANTS: Variant[] = [LANDSCAPE, PORTRAIT];

/** German has the longest words of the four languages. */
const MAIN_VARIANTS: Variant[] = [
  ...VARIANTS,
  { ...LANDSCAPE, name: 'large', viewport: { width: 1366, height: 1024 } },
  { ...LANDSCAPE, name: 'mini', viewport: { width: 744, height: 1133 } },
  PHONE,
  { ...LANDSCAPE, name: 'landscape-de', locale: 'de-DE' },
  { ...PHONE, name: 'phone-de', locale: 'de-DE' },
];

/** Longer than any entrance animation. */
const SETTLE_DURATION_MS = 600;

interface Capture {
  scenario: Scenario;
  variant: Variant;
  origin: string;
  outputPath: string;
}

async function captureScenario(
  browser: Browser,
  { scenario, variant, origin, outputPath }: Capture,
): Promise<void> {
  const { viewport, locale, insets } = variant;
  const page = await browser.newPage({ viewport, locale, deviceScaleFactor: 2, hasTouch: true });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`${origin}${scenario.path ?? '/'}?scenario=${scenario.name}`);
    await page.locator(`[${READY_ATTRIBUTE}] #root > *`).first().waitFor();
    await scenario.interact?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: outputPath, scale: 'css' });
  } finally {
    for (const error of pageErrors) console.error(error);
    await page.close();
  }
  if (pageErrors.length > 0) throw new Error(`Scenario "${scenario.name}" threw in the page`);
}

/** Writes `<scenario>.<variant>.png` to `outputDirectory` for each of `scenarios`. */
export async function captureTabletScreenshots(
  browser: Browser,
  scenarios: Scenario[],
  outputDirectory: string,
): Promise<void> {
  if (scenarios.length === 0) return;
  const preview = await servePreviewExport();
  try {
    for (const scenario of scenarios) {
      for (const variant of scenario.isMain ? MAIN_VARIANTS : VARIANTS) {
        const outputPath = path.join(outputDirectory, `${scenario.name}.${variant.name}.png`);
        await captureScenario(browser, { scenario, variant, origin: preview.url, outputPath });
        console.log(outputPath);
      }
    }
  } finally {
    await preview.close();
  }
}
