import { AddressError } from '../network/address';
import { PlatformError, type PlatformProblem } from '../platforms/platform';
import type { Prompt, SessionEnd, SessionState } from '../session/sessionState';
import type { StorageProblem } from '../storage/formats';
import { en } from '../text/en';

export const NO_TABLETS_ADVICE =
  'Open Outboard on the tablet and join both devices to the same network. Guest networks, VPNs and firewalls often hide it.';

const CODEC_LABELS = { h264: 'H.264', h265: 'H.265' };

export function describePlatformProblem(problem: PlatformProblem): string {
  const { title, advice } = en.platformProblems[problem];
  return `${title}. ${advice}`;
}

export function describeStorageProblem({ path, problem }: StorageProblem): string {
  return `${path}: ${en.storageProblems[problem]}`;
}

export function describeSessionEnd({ reason, problem, detail }: SessionEnd): string {
  const sentence = problem ? describePlatformProblem(problem) : en.endReasons[reason];
  return `${sentence} (${detail ? `${reason}: ${detail}` : reason})`;
}

export function describeError(error: unknown): string {
  if (error instanceof AddressError) return en.commandErrors[error.code];
  if (error instanceof PlatformError) {
    return `${describePlatformProblem(error.problem)} (${error.message})`;
  }
  return error instanceof Error ? error.message : String(error);
}

function describePrompt(prompt: Prompt, tabletName: string): string {
  const lines = [];
  if (prompt.isStartRequest) lines.push(`${tabletName} asks to connect.`);
  if (prompt.hasKeyChanged) {
    lines.push(
      `Warning: this is not the tablet that you paired before. Accept only if you reinstalled Outboard on it.`,
    );
  }
  if (prompt.pairingCode) lines.push(`Pairing code for ${tabletName}: ${prompt.pairingCode}`);
  if (!prompt.needsAnswer) lines.push('Waiting for the tablet to accept…');
  return lines.join('\n');
}

/** Tablet names are sanitised where they are parsed, so they print as plain text. */
export function describeSession({ tablet, settings, status }: SessionState): string {
  switch (status.phase) {
    case 'connecting':
      return `Connecting to ${tablet.name}…`;
    case 'pairing':
      return describePrompt(status.prompt, tablet.name);
    case 'negotiating':
      return `Connected to ${tablet.name}.`;
    case 'streaming': {
      const { width, height, codec, transport, encoder } = status.stream;
      const action = settings.mode === 'extend' ? 'Extending onto' : 'Mirroring to';
      const format = `${width}×${height}, ${CODEC_LABELS[codec]} (${encoder.name}), ${transport.toUpperCase()}`;
      return `${action} ${tablet.name}: ${format}${settings.isViewOnly ? ', view only' : ''}`;
    }
    case 'reconnecting':
      return `Reconnecting to ${tablet.name}…`;
    case 'ended':
      return `${tablet.name}: ${describeSessionEnd(status.end)}`;
  }
}
