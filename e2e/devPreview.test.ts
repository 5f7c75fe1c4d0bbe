import { launchChromium } from '../dev/harness/chromium';
import { ScriptProcess } from '../dev/harness/ScriptProcess';
import { getPointerPosition } from '../dev/harness/x11Queries';
import { setUpDirectory } from './fixtures';
import { POLL_OPTIONS, setUpServer } from './x11Fixtures';

/** Metro's first bundle, with an empty cache on two cores. */
const BUNDLE_TIMEOUT_MS = 400_000;
const VIEWPORT = { width: 1180, height: 820 };

/** Follows the README: runs `npm run dev`, opens both URLs, and pairs. Returns the app's page. */
async function pairInPreview(args, environment) {
  const dev = new ScriptProcess('dev', [...args, '--data-directory', await setUpDirectory()], {
    usesNpm: true,
    environment,
  });
  onTestFinished(() => dev.stop('SIGINT'));
  const [, appUrl, companionUrl] = await dev.waitForOutput(
    /Tablet app: +(\S+)\s+Companion: +(\S+)/,
    BUNDLE_TIMEOUT_MS,
  );

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const app = await browser.newPage({ viewport: VIEWPORT, locale: 'en-GB' });
  await app.goto(appUrl, { timeout: BUNDLE_TIMEOUT_MS });
  const companion = await browser.newPage({ locale: 'en-GB' });
  await companion.goto(companionUrl);

  await companion.getByRole('button', { name: 'Mirror' }).click();
  await companion.getByRole('button', { name: 'Accept' }).click();
  await app.getByRole('button', { name: 'Accept' }).click();
  await companion.getByText(/^\d+ ms$/).waitFor();
  await app.getByText('Connecting…').waitFor({ state: 'hidden' });
  return app;
}

describe('npm run dev', { timeout: BUNDLE_TIMEOUT_MS }, () => {
  it('shows live video on a machine with no display', async () => {
    const app = await pairInPreview([], { ...process.env, DISPLAY: undefined });
    const pictures = new Set();
    const countPictures = async () =>
      pictures.add(await app.locator('canvas').evaluate((canvas) => canvas.toDataURL())).size;
    await expect.poll(countPictures, POLL_OPTIONS).toBeGreaterThan(3);
  });

  it("with --capture-display, moves the computer's pointer to a tap", async () => {
    const server = await setUpServer({ size: VIEWPORT });
    const app = await pairInPreview(['--capture-display'], server.environment);
    await app.mouse.click(300, 500);
    await expect.poll(() => getPointerPosition(server), POLL_OPTIONS).toEqual({ x: 300, y: 500 });
  });
});
