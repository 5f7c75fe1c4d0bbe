import { listEncoderCandidates, probeEncoders } from '../media/encoders';
import { createPlatform } from '../platforms/createPlatform';
import type { ComputerOptions } from '../session/sessionContext';

/** Opens this computer's platform and probes its encoders for the duration of `run`. */
export async function withComputer<Result>(
  run: (computer: ComputerOptions) => Promise<Result>,
): Promise<Result> {
  const platform = await createPlatform();
  try {
    const encoders = await probeEncoders(listEncoderCandidates(platform.os));
    return await run({ platform, encoders });
  } finally {
    await platform.close();
  }
}
