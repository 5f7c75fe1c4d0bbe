import { create } from 'zustand';

import {
  type Command,
  COMMAND_PATH,
  type CommandError,
  type CommandResult,
  type CompanionState,
  STATE_PATH,
  TOKEN_PARAMETER,
} from '../../src/control/api';

interface CompanionStore {
  /**
   * - `unauthorized`: the address has no token, or that of an earlier launch.
   * - `stopped`: the companion does not answer.
   */
  status: 'loading' | 'ready' | 'unauthorized' | 'stopped';
  /** The latest state; null before the first. */
  state: CompanionState | null;
  /** The failure of the latest `runCommand`. */
  commandError: CommandError | null;
}

export const useCompanionStore = create<CompanionStore>(() => ({
  status: 'loading',
  state: null,
  commandError: null,
}));

function getApiUrl(path: string): string {
  const token = new URLSearchParams(location.hash.slice(1)).get(TOKEN_PARAMETER) ?? '';
  return `${path}?${new URLSearchParams({ [TOKEN_PARAMETER]: token })}`;
}

export function subscribeToCompanion(): void {
  const events = new EventSource(getApiUrl(STATE_PATH));
  events.onmessage = ({ data }) =>
    useCompanionStore.setState({ status: 'ready', state: JSON.parse(data) });
  // EventSource retries after a network error, and closes for good after an HTTP error.
  events.onerror = () =>
    useCompanionStore.setState({
      status: events.readyState === EventSource.CLOSED ? 'unauthorized' : 'stopped',
    });
}

/** Resolves to the command's error, for a form that shows it beside its field. */
export async function sendCommand(command: Command): Promise<CommandError | null> {
  try {
    const response = await fetch(getApiUrl(COMMAND_PATH), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(command),
    });
    const result: CommandResult = await response.json();
    return result.error;
  } catch {
    return 'command-failed';
  }
}

/** Sends `command`, and shows its error in the page's toast. */
export function runCommand(command: Command): void {
  void sendCommand(command).then((commandError) => useCompanionStore.setState({ commandError }));
}

export function dismissCommandError(): void {
  useCompanionStore.setState({ commandError: null });
}
