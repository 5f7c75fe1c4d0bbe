import path from 'node:path';

import type { Browser } from 'playwright-core';

import { buildPage } from '../../desktop/src/control/buildPage';
import { startControlServer } from '../../desktop/src/control/startControlServer';
import { BASE_STATE, type PageScenario } from './pageScenarios';

const WIDE = { name: 'wide', viewport: { width: 900, height: 760 }, locale: 'en-GB' };
const MAIN_VARIANTS = [
  WIDE,
  { ...WIDE, name: 'wide-de', locale: 'de-DE' },
  { name: 'narrow-de', viewport: { width: 480, height: 900 }, locale: 'de-DE' },
];

/** Longer than any entrance animation. */
const SETTLE_DURATION_MS = 400;

/** Writes `<scenario>.<variant>.png` for each scenario, from the real server and a fixed state. */
export async function capturePageScreenshots(
  browser: Browser,
  scenarios: PageScenario[],
  outputDirectory: string,
): Promise<void> {
  if (scenarios.length === 0) return;
  const pageDirectory = await buildPage();
  for (const scenario of scenarios) {
    for (const { name, viewport, locale } of scenario.isMain ? MAIN_VARIANTS : [WIDE]) {
      const server = await startControlServer({
        pageDirectory,
        companion: {
          getState: () => ({ ...BASE_STATE, ...scenario.state }),
          subscribe: () => () => undefined,
          executeCommand: async () => ({ error: scenario.commandError ?? null }),
        },
      });
      const page = await browser.newPage({ viewport, locale });
      try {
        await page.goto(server.url);
        await page
          .getByRole('heading', { name: 'Outboard' })
          .first()
          .waitFor({ state: 'attached' });
        await scenario.interact?.(page, server.close);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        const outputPath = path.join(outputDirectory, `${scenario.name}.${name}.png`);
        await page.screenshot({ path: outputPath, fullPage: true });
        console.log(outputPath);
      } finally {
        await page.close();
        await server.close();
      }
    }
  }
}
