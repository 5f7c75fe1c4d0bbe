/** The real platform and mDNS socket, each open for the duration of one command. */
import { startInputWatchdog } from '../input/InputWatchdog';
import { checkMdnsPort, createBonjourMdns, type Mdns } from '../network/mdns';
import { createPlatform } from '../platforms/createPlatform';
import type { Platform } from '../platforms/platform';
import type { ComputerOptions } from '../session/sessionContext';

export async function withPlatform<Result>(
  run: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await createPlatform();
  try {
    return await run(platform);
  } finally {
    await platform.close();
  }
}

/** Adds what sessions need to the platform: the encoders that work, and the input watchdog. */
export function withComputer<Result>(
  run: (computer: ComputerOptions) => Promise<Result>,
): Promise<Result> {
  return withPlatform(async (platform) => {
    const inputWatchdog = startInputWatchdog();
    try {
      const { listEncoderCandidates, probeEncoders } = await import('../media/encoders');
      const encoders = await probeEncoders(listEncoderCandidates(platform.os));
      return await run({ platform, encoders, inputWatchdog });
    } finally {
      inputWatchdog.close();
    }
  });
}

export async function withMdns<Result>(run: (mdns: Mdns) => Promise<Result>): Promise<Result> {
  await checkMdnsPort().catch((cause: unknown) => {
    throw new Error(
      'Another program holds UDP port 5353, which Outboard needs to find tablets. Quit that program, or use “npm run desktop -- connect ADDRESS”.',
      { cause },
    );
  });
  const mdns = createBonjourMdns();
  try {
    return await run(mdns);
  } finally {
    await mdns.close();
  }
}
