import type { EncoderCandidate } from '../media/encoders';
import type { Platform } from '../platforms/platform';
import {
  checkCapture,
  checkEncoders,
  checkInput,
  checkNetwork,
  type CheckResult,
  checkStorage,
  checkVirtualDisplay,
} from './diagnosticChecks';
import type { BrowseOptions } from './listTablets';
import type { Terminal } from './terminal';

const STATUS_LABELS = { ok: 'ok    ', absent: 'none  ', failed: 'FAILED' };

export interface DiagnosticsOptions extends BrowseOptions {
  platform: Platform;
  encoderCandidates: EncoderCandidate[];
  dataDirectory: string;
}

async function* runChecks(options: DiagnosticsOptions): AsyncGenerator<CheckResult> {
  yield* checkCapture(options.platform);
  yield* checkEncoders(options.encoderCandidates);
  yield await checkInput(options.platform);
  yield await checkVirtualDisplay(options.platform);
  yield* checkNetwork(options);
  yield await checkStorage(options.dataDirectory);
}

/** Tries everything that a session needs, and prints each result. Resolves to the exit code. */
export async function runDiagnostics(
  options: DiagnosticsOptions,
  terminal: Terminal,
): Promise<number> {
  let failureCount = 0;
  for await (const { status, subject, detail } of runChecks(options)) {
    terminal.print(`${STATUS_LABELS[status]}  ${subject}: ${detail}`);
    if (status === 'failed') failureCount += 1;
  }
  terminal.print(
    failureCount === 0 ? '\nThis computer is ready.' : `\nFailed checks: ${failureCount}.`,
  );
  return failureCount === 0 ? 0 : 1;
}
