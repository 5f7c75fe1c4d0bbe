import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { type ConnectOptions, startConnectProcess } from '../dev/harness/companionProcess';
import { createNetworkNamespaces } from '../dev/harness/networkNamespaces';
import type { LaunchOptions } from '../dev/harness/ScriptProcess';
import { startTabletProcess } from '../dev/harness/tabletProcess';

// Each function releases what it creates when the current test finishes.

export async function setUpDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'outboard-e2e-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function setUpTablet(args: string[], options?: LaunchOptions) {
  const tablet = await startTabletProcess(args, options);
  onTestFinished(() => tablet.stop());
  return tablet;
}

export async function setUpConnect(
  options: Partial<ConnectOptions> & Pick<ConnectOptions, 'address'>,
) {
  const dataDirectory = options.dataDirectory ?? (await setUpDirectory());
  const companion = startConnectProcess({ mode: 'mirror', ...options, dataDirectory });
  onTestFinished(() => companion.stop());
  return companion;
}

export async function setUpNamespaces() {
  const namespaces = await createNetworkNamespaces();
  onTestFinished(() => namespaces.close());
  return namespaces;
}
