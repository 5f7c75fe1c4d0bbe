import { resolve } from 'node:path';

import type { DisplayMode } from '@outboard/protocol';
import { Command, Option } from 'commander';
import envPaths from 'env-paths';

import { runConnect } from './cli/connect';
import { processTerminal as terminal } from './cli/terminal';
import { describeError } from './cli/terminalText';
import { withComputer } from './cli/withComputer';

/** npm runs scripts in the project's root, and names the user's directory in INIT_CWD. */
function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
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

function getDataDirectory(): string {
  return program.opts<{ dataDirectory: string }>().dataDirectory;
}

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
  .action(
    async (
      address: string,
      flags: { mode: DisplayMode; display?: string; halfSize?: true; viewOnly?: true },
    ) => {
      const settings = {
        mode: flags.mode,
        displayId: flags.display ?? null,
        ...(flags.halfSize && { resolution: 'half' as const }),
        ...(flags.viewOnly && { isViewOnly: true }),
      };
      const dataDirectory = getDataDirectory();
      process.exitCode = await withComputer((computer) =>
        runConnect({ ...computer, address, settings, dataDirectory }, terminal),
      );
    },
  );

try {
  await program.parseAsync();
} catch (error) {
  terminal.printError(describeError(error));
  process.exitCode = 1;
}
