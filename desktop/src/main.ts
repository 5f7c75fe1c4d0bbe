/**
 * The command line. It supplies each command with this computer's real platform and network, and
 * imports a command only when it runs, so that none waits for another's libraries.
 */
import { resolve } from 'node:path';

import type { DisplayMode } from '@outboard/protocol';
import { Command, Option } from 'commander';
import envPaths from 'env-paths';

import { withComputer, withMdns, withPlatform } from './cli/resources';
import { processTerminal as terminal } from './cli/terminal';
import { describeError } from './cli/terminalText';
import { LocalNetwork } from './network/LocalNetwork';

/** Tablets dial from any of the computer's subnets. The subnet rule filters each connection. */
const ALL_INTERFACES = '0.0.0.0';

interface ConnectFlags {
  mode: DisplayMode;
  display?: string;
  halfSize?: true;
  viewOnly?: true;
}

/** npm runs scripts in the project's root, and names the user's directory in INIT_CWD. */
function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function getDataDirectory(): string {
  return program.opts<{ dataDirectory: string }>().dataDirectory;
}

async function serveCompanion(onListening: (url: string) => Promise<void>): Promise<void> {
  const { buildPage } = await import('./control/buildPage');
  const [pageDirectory, { runCompanion }] = await Promise.all([
    buildPage(() => terminal.print('Building the control page…')),
    import('./cli/runCompanion'),
  ]);
  const options = {
    pageDirectory,
    onListening,
    dataDirectory: getDataDirectory(),
    listenHost: ALL_INTERFACES,
  };
  await withComputer((computer) =>
    withMdns((mdns) => runCompanion({ ...options, ...computer, mdns }, terminal)),
  );
}

async function handleStart(flags: { open: boolean }): Promise<void> {
  const { launchOnce } = await import('./cli/launchOnce');
  const options = { dataDirectory: getDataDirectory(), shouldOpenPage: flags.open };
  await launchOnce({ ...options, run: serveCompanion }, terminal);
}

async function handleConnect(address: string, flags: ConnectFlags): Promise<void> {
  if (flags.display !== undefined && flags.mode !== 'mirror') {
    program.error('error: --display needs --mode mirror');
  }
  const { runConnect } = await import('./cli/connect');
  const settings = {
    mode: flags.mode,
    displayId: flags.display ?? null,
    ...(flags.halfSize && { resolution: 'half' as const }),
    ...(flags.viewOnly && { isViewOnly: true }),
  };
  const options = { address, settings, dataDirectory: getDataDirectory() };
  process.exitCode = await withComputer((computer) =>
    runConnect({ ...options, ...computer }, terminal),
  );
}

async function handleListTablets(): Promise<void> {
  const { runListTablets } = await import('./cli/listTablets');
  const options = { network: new LocalNetwork(), dataDirectory: getDataDirectory() };
  await withMdns((mdns) => runListTablets({ ...options, mdns }, terminal));
}

async function handleRunDiagnostics(): Promise<void> {
  const { runDiagnostics } = await import('./cli/runDiagnostics');
  const { listEncoderCandidates } = await import('./media/encoders');
  const options = {
    network: new LocalNetwork(),
    dataDirectory: getDataDirectory(),
  };
  process.exitCode = await withPlatform((platform) => {
    const encoderCandidates = listEncoderCandidates(platform.os);
    return withMdns((mdns) =>
      runDiagnostics({ ...options, platform, encoderCandidates, mdns }, terminal),
    );
  });
}

const program = new Command('npm run desktop --')
  .description('Outboard’s companion: uses a tablet as a wireless display for this computer.')
  .option(
    '--data-directory <directory>',
    'where the identity and the trusted tablets are stored',
    resolveUserPath,
    envPaths('outboard', { suffix: '' }).data,
  )
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help for the commands and their options.');

program
  .command('start', { isDefault: true })
  .description('run the companion and open its control page (the default)')
  .option('--no-open', 'print the page’s address without opening a browser')
  .action(handleStart);

program
  .command('connect')
  .description('stream to the tablet at an address, without the control page')
  .argument('<address>', 'HOST or HOST:PORT, as the tablet shows it')
  .addOption(
    new Option('--mode <mode>', 'add a display, or copy the primary one')
      .choices(['extend', 'mirror'])
      .default('extend'),
  )
  .option('--display <id>', 'the display to mirror; run-diagnostics lists the ids')
  .option('--half-size', 'stream at half of the tablet’s size')
  .option('--view-only', 'ignore the tablet’s touches and keys')
  .action(handleConnect);

program
  .command('list-tablets')
  .description('list the tablets on the local network')
  .action(handleListTablets);

program
  .command('run-diagnostics')
  .description('try capture, the encoders, input, Extend and the network, and say how to fix them')
  .action(handleRunDiagnostics);

try {
  await program.parseAsync();
} catch (error) {
  terminal.printError(describeError(error));
  process.exitCode = 1;
}
