import { LocalNetwork } from '../network/LocalNetwork';
import { openStorage } from '../storage/openStorage';
import { FakeMdns } from '../testing/FakeMdns';
import { createTemporaryDirectory, createTerminal, startTablet } from '../testing/fixtures';
import { installFakeClock } from '../testing/time';
import { BROWSE_DURATION_MS, runListTablets } from './listTablets';

beforeEach(installFakeClock);
afterEach(() => void vi.useRealTimers());

async function listTablets(tablets, dataDirectory) {
  const mdns = new FakeMdns();
  for (const tablet of tablets) mdns.resolve(tablet.getService());
  const terminal = createTerminal();
  const finished = runListTablets({ mdns, network: new LocalNetwork(), dataDirectory }, terminal);
  vi.advanceTimersByTime(BROWSE_DURATION_MS);
  await finished;
  return terminal;
}

it('prints one line per tablet, sorted by name', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const studio = await startTablet({ name: 'Studio' });
  const kitchen = await startTablet({ name: 'Kit\tchen\u001b' });
  const { trustedTablets } = await openStorage(dataDirectory);
  const { id, name } = studio.identity;
  await trustedTablets.recordConnection({ id, name, fingerprint: studio.fingerprint });

  const { lines } = await listTablets([studio, kitchen], dataDirectory);

  expect(lines).toEqual([
    `${kitchen.address}\tKitchen\t320×240\tnot paired`,
    `${studio.address}\tStudio\t320×240\ttrusted`,
  ]);
});

it('says what to check when it finds none', async () => {
  const { lines, errorLines } = await listTablets([], await createTemporaryDirectory());

  expect(lines).toEqual([]);
  expect(errorLines).toEqual([expect.stringContaining('same network')]);
});
