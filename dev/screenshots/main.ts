/** `npm run screenshots -- [PATTERN…]` captures the states whose names match a regular expression. */
import { launchChromium } from '../harness/chromium';
import { SCENARIOS } from '../scenarios/scenarios';
import { PAGE_SCENARIOS } from './pageScenarios';
import { capturePageScreenshots } from './pageScreenshots';
import { captureTabletScreenshots } from './tabletScreenshots';

const OUTPUT_DIRECTORY = 'screenshots';

async function captureScreenshots(patterns: string[]): Promise<void> {
  const namePattern = new RegExp(patterns.join('|'));
  const isSelected = ({ name }: { name: string }): boolean => namePattern.test(name);
  const browser = await launchChromium();
  try {
    await captureTabletScreenshots(browser, SCENARIOS.filter(isSelected), OUTPUT_DIRECTORY);
    await capturePageScreenshots(browser, PAGE_SCENARIOS.filter(isSelected), OUTPUT_DIRECTORY);
  } finally {
    await browser.close();
  }
}

captureScreenshots(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
