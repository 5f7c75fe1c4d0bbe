import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../testing/fixtures';
import { FileStore } from './FileStore';
import { openStorage } from './openStorage';

const STUDIO = { id: 'studio', name: 'Studio iPad', fingerprint: 'a'.repeat(64) };
const KITCHEN = { id: 'kitchen', name: 'Kitchen iPad', fingerprint: 'b'.repeat(64) };

async function createDirectoryWithFile(name, text) {
  const directory = await createTemporaryDirectory();
  const path = join(directory, name);
  await writeFile(path, text);
  return { directory, path };
}

afterEach(() => void vi.restoreAllMocks());

it('keeps the identity, the trust and the preferences across launches', async () => {
  const directory = await createTemporaryDirectory();
  const first = await openStorage(directory);
  await first.trustedTablets.recordConnection(STUDIO);
  await first.preferences.update(() => ({ accent: 'teal', language: 'de' }));

  const second = await openStorage(directory);

  expect(second.identity).toEqual(first.identity);
  expect(second.trustedTablets.value).toMatchObject([STUDIO]);
  expect(second.preferences.value).toEqual({ accent: 'teal', language: 'de' });
});

it.skipIf(process.platform === 'win32')('lets only its user read the key', async () => {
  const directory = join(await createTemporaryDirectory(), 'outboard');

  await openStorage(directory);

  expect(await readdir(directory)).toEqual(['identity.json']);
  expect((await stat(directory)).mode & 0o777).toBe(0o700);
  expect((await stat(join(directory, 'identity.json'))).mode & 0o777).toBe(0o600);
});

it('keeps the settings and pairing date of a tablet that connects again', async () => {
  const { trustedTablets } = await openStorage(await createTemporaryDirectory());
  await trustedTablets.recordConnection(STUDIO);
  await trustedTablets.updateSettings(STUDIO.fingerprint, { isViewOnly: true });
  const [{ pairedAt }] = trustedTablets.value;

  await trustedTablets.recordConnection({ ...STUDIO, name: 'Renamed' });

  expect(trustedTablets.value).toMatchObject([{ name: 'Renamed', isViewOnly: true, pairedAt }]);
});

it('gives an invalid field its default, and keeps the rest', async () => {
  const data = [{ ...STUDIO, resolution: 'huge', isViewOnly: true }];
  const text = JSON.stringify({ version: 1, data });
  const { directory } = await createDirectoryWithFile('trusted-tablets.json', text);

  const { trustedTablets } = await openStorage(directory);

  expect(trustedTablets.value).toMatchObject([
    { ...STUDIO, resolution: 'native', isViewOnly: true },
  ]);
});

it('keeps the private key beside an invalid id', async () => {
  const privateKey = 'c'.repeat(64);
  const text = JSON.stringify({ version: 1, data: { id: 7, privateKey } });
  const { directory } = await createDirectoryWithFile('identity.json', text);

  expect((await openStorage(directory)).identity.privateKey).toBe(privateKey);
});

describe.each([
  ['damaged', '{"version": 1, "da'],
  ['newer', '{"version": 2, "data": {}}'],
])('a %s file', (problem, text) => {
  it.each(['identity.json', 'trusted-tablets.json', 'preferences.json'])(
    '%s is reported and never overwritten',
    async (name) => {
      const { directory, path } = await createDirectoryWithFile(name, text);

      const storage = await openStorage(directory);
      await storage.trustedTablets.recordConnection(STUDIO);
      await storage.preferences.update((preferences) => preferences);

      expect(storage.listProblems()).toEqual([{ problem, path }]);
      expect(await readFile(path, 'utf8')).toBe(text);
    },
  );

  it('still lets a pairing last until the companion exits', async () => {
    const { directory } = await createDirectoryWithFile('trusted-tablets.json', text);
    const { trustedTablets } = await openStorage(directory);

    await trustedTablets.recordConnection(STUDIO);
    await trustedTablets.reload();

    expect(trustedTablets.value).toMatchObject([STUDIO]);
  });
});

it('reports a file that cannot be read', async () => {
  const directory = await createTemporaryDirectory();
  await mkdir(join(directory, 'identity.json'));

  expect((await openStorage(directory)).listProblems()).toMatchObject([{ problem: 'unreadable' }]);
});

describe('after a failed save', () => {
  async function failToForgetTablet() {
    const directory = await createTemporaryDirectory();
    const storage = await openStorage(directory);
    await storage.trustedTablets.recordConnection(STUDIO);
    vi.spyOn(FileStore.prototype, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await storage.trustedTablets.forget(STUDIO.fingerprint);
    return { directory, storage };
  }

  it('the change applies and the failure is reported', async () => {
    const { storage } = await failToForgetTablet();

    await storage.reload();

    expect(storage.trustedTablets.value).toEqual([]);
    expect(storage.listProblems()).toMatchObject([{ problem: 'save-failed' }]);
  });

  it('the next save stores both changes', async () => {
    const { directory, storage } = await failToForgetTablet();

    await storage.trustedTablets.recordConnection(KITCHEN);

    expect((await openStorage(directory)).trustedTablets.value).toMatchObject([KITCHEN]);
    expect(storage.listProblems()).toEqual([]);
  });
});

it('does not restore a tablet that another process forgot', async () => {
  const directory = await createTemporaryDirectory();
  const first = await openStorage(directory);
  await first.trustedTablets.recordConnection(STUDIO);
  await (await openStorage(directory)).trustedTablets.forget(STUDIO.fingerprint);

  await first.trustedTablets.recordConnection(KITCHEN);

  expect((await openStorage(directory)).trustedTablets.value).toMatchObject([KITCHEN]);
});

it('keeps a tablet whose id another trusted tablet claims', async () => {
  const { trustedTablets } = await openStorage(await createTemporaryDirectory());
  await trustedTablets.recordConnection(STUDIO);
  await trustedTablets.recordConnection(KITCHEN);

  await trustedTablets.recordConnection({ ...KITCHEN, id: STUDIO.id });

  expect(trustedTablets.findByFingerprint(STUDIO.fingerprint)).toMatchObject(STUDIO);
});
