import type { Size } from '@outboard/protocol';
import { Command, InvalidArgumentError, Option } from 'commander';

import type { Settings } from '@/domain/settings';

const DEFAULT_SIZE: Size = { width: 2360, height: 1640 };

export interface TabletOptions {
  port: number;
  size: Size;
  transport: Settings['preferredTransport'];
  codec: Settings['preferredCodec'];
  name?: string;
  autoAccept?: true;
  dataDirectory?: string;
  snapshotPath?: string;
  showWindow?: true;
  host?: string;
  advertise?: true;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Expected a port from 0 to 65535.');
  }
  return Number(text);
}

function parseSize(text: string): Size {
  const match = /^([1-9]\d{1,3})[x×]([1-9]\d{1,3})$/i.exec(text.trim());
  if (!match) throw new InvalidArgumentError('Expected WIDTHxHEIGHT, such as 2360x1640.');
  return { width: Number(match[1]), height: Number(match[2]) };
}

/** Prints the help or an error, and exits, when the arguments ask for that. */
export function parseOptions(): TabletOptions {
  return new Command('npm run -s tablet --')
    .description(
      "Runs the tablet's logic without a screen. Prints and reads one JSON object per line.",
    )
    .requiredOption('--port <port>', 'port to listen on; 0 selects a free one', parsePort)
    .addOption(
      new Option('--size <WxH>', 'screen size in pixels')
        .argParser(parseSize)
        .default(DEFAULT_SIZE, '2360x1640'),
    )
    .addOption(
      new Option('--transport <transport>').choices(['auto', 'rtp', 'tcp']).default('auto'),
    )
    .addOption(new Option('--codec <codec>').choices(['auto', 'h265', 'h264']).default('auto'))
    .option('--name <name>', 'display name')
    .option('--auto-accept', 'accept and trust every computer; without it, pairing is declined')
    .option('--data-directory <directory>', 'keep the identity and the trusted computers here')
    .option('--snapshot-path <file>', 'replace this PNG file with the latest picture each second')
    .option('--show-window', 'draw each frame at the top left of the X11 $DISPLAY')
    .option('--host <address>', 'address to listen on, in place of loopback')
    .option('--advertise', 'advertise and browse over mDNS, and listen on every address')
    .parse()
    .opts<TabletOptions>();
}
