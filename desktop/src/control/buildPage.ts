import { execFile } from 'node:child_process';
import { readdir, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const PAGE_DIRECTORY = join(PROJECT_DIRECTORY, 'desktop/page');
const OUTPUT_DIRECTORY = join(PAGE_DIRECTORY, 'dist');
/** Everything that the page's bundle can contain. */
const SOURCE_PATHS = ['desktop/page', 'desktop/src', 'protocol/src', 'src', 'package-lock.json'];
const GENERATED_NAMES = ['dist', 'node_modules'];

/** Returns the latest modification time of the files at or below `path`. */
async function getModificationTimeMs(path: string): Promise<number> {
  const stats = await stat(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = (await readdir(path)).filter((name) => !GENERATED_NAMES.includes(name));
  const times = await Promise.all(names.map((name) => getModificationTimeMs(join(path, name))));
  return Math.max(0, ...times);
}

/** Builds the control page unless its output is newer than its sources. Returns that directory. */
export async function buildPage(onBuildStart?: () => void): Promise<string> {
  const outputTimeMs = await getModificationTimeMs(OUTPUT_DIRECTORY).catch(() => 0);
  const sourceTimes = await Promise.all(
    SOURCE_PATHS.map((path) => getModificationTimeMs(join(PROJECT_DIRECTORY, path))),
  );
  if (outputTimeMs < Math.max(...sourceTimes)) {
    onBuildStart?.();
    // In its own process, so that the companion neither blocks on Vite nor keeps it in memory.
    const viteDirectory = dirname(createRequire(import.meta.url).resolve('vite/package.json'));
    await promisify(execFile)(
      process.execPath,
      [join(viteDirectory, 'bin/vite.js'), 'build', PAGE_DIRECTORY],
      { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
    );
  }
  return OUTPUT_DIRECTORY;
}
