import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
/** The only parts of the repository that ship. */
const PRODUCT_PATH = /^\/(index\.ts$|global\.css$|(app|assets|modules|protocol|src)[/?])/;
const TEST_PATH = /\/testing\/|\.test\.tsx?$/;

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'outboard-export-'));
  execFileSync('npm', ['run', 'build:app', '--', '--output-dir', outputDirectory], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 900_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
    bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    // Metro's generated modules have no path.
    sourcePaths = sources.filter(
      (path) => path.startsWith('/') && !path.includes('/node_modules/'),
    );
  });

  it('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).subarray(0, 8).toString('hex')).toBe(HERMES_BYTECODE_MAGIC);
  });

  it('contains the native services and the routes', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/src/services/createNativeServices.ts',
        '/modules/video-decoder/index.ts',
        '/app/display.tsx',
      ]),
    );
  });

  it('contains nothing from dev/, the companion or the tests', () => {
    expect(sourcePaths.filter((path) => !PRODUCT_PATH.test(path) || TEST_PATH.test(path))).toEqual(
      [],
    );
  });
});
