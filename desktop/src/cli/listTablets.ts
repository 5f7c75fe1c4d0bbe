import { PROTOCOL_VERSION } from '@outboard/protocol';

import { browseTablets, type TabletPeer } from '../companion/browseTablets';
import type { LocalNetwork } from '../network/LocalNetwork';
import type { Mdns } from '../network/mdns';
import { openStorage } from '../storage/openStorage';
import type { Terminal } from './terminal';
import { describeStorageProblem, NO_TABLETS_ADVICE } from './terminalText';

/** A tablet whose Wi-Fi is saving power answers a query within about two seconds. */
export const BROWSE_DURATION_MS = 3_000;

export interface BrowseOptions {
  mdns: Mdns;
  network: LocalNetwork;
}

/** Browses for BROWSE_DURATION_MS. */
export async function findTablets({ mdns, network }: BrowseOptions): Promise<TabletPeer[]> {
  let tablets: TabletPeer[] = [];
  const stopBrowsing = browseTablets(mdns, network, (peers) => (tablets = peers));
  await new Promise((resolve) => setTimeout(resolve, BROWSE_DURATION_MS));
  stopBrowsing();
  return tablets;
}

/** Prints one line per nearby tablet, with tab-separated fields: address, name, size, status. */
export async function runListTablets(
  options: BrowseOptions & { dataDirectory: string },
  terminal: Terminal,
): Promise<void> {
  const [tablets, storage] = await Promise.all([
    findTablets(options),
    openStorage(options.dataDirectory),
  ]);
  for (const problem of storage.listProblems())
    terminal.printError(describeStorageProblem(problem));
  if (tablets.length === 0) terminal.printError(`No tablets found. ${NO_TABLETS_ADVICE}`);

  for (const { advertisement, addresses, port } of tablets) {
    const { id, name, screenSize, protocolVersion } = advertisement;
    const trustStatus = storage.trustedTablets.findById(id) ? 'trusted' : 'not paired';
    const status = protocolVersion === PROTOCOL_VERSION ? trustStatus : 'other version';
    const size = `${screenSize.width}×${screenSize.height}`;
    terminal.print([`${addresses[0]}:${port}`, name, size, status].join('\t'));
  }
}
