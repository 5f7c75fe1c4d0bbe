import type { Codec, DisplayMode, EndReason, Transport } from '@outboard/protocol';

import type { DiscoveredComputer } from '@/domain/discovery/presence';
import type { Session, SessionState } from '@/domain/session/session';
import type { StatsSample } from '@/domain/stats/stats';
import type { TabletStores } from '@/stores/types';

export interface StateLine {
  state: SessionState;
  computerId: string | null;
  mode: DisplayMode | null;
  codec: Codec | null;
  transport: Transport | null;
  width: number | null;
  height: number | null;
  targetFps: number | null;
  /** Set in `ended`, and in the `idle` that follows a session or a pairing. */
  endReason: EndReason | null;
  port: number | null;
  pairingCode?: string;
  hasKeyChanged?: boolean;
  isInputEnabled?: boolean;
}

export type OutputLine =
  StateLine | { stats: StatsSample } | { computers: Omit<DiscoveredComputer, 'lastSeen'>[] };

const NO_STREAM = {
  mode: null,
  codec: null,
  transport: null,
  width: null,
  height: null,
  targetFps: null,
};

function printLine(line: OutputLine): void {
  console.log(JSON.stringify(line));
}

function createStateLine(stores: TabletStores): StateLine {
  const { session, lastEnd } = stores.session.getState();
  const line = {
    state: session.state,
    computerId: session.state === 'idle' ? null : session.computer.id,
    ...NO_STREAM,
    endReason: null,
    port: stores.presence.getState().port,
  };
  switch (session.state) {
    case 'idle':
    case 'ended':
      return { ...line, endReason: lastEnd?.reason ?? null };
    case 'pairing':
      return {
        ...line,
        pairingCode: session.pairing.code,
        hasKeyChanged: session.pairing.hasKeyChanged,
      };
    case 'negotiating':
    case 'streaming':
    case 'reconnecting':
      return { ...line, ...session.stream, isInputEnabled: session.isInputEnabled };
  }
}

/** A new state is printed, and so is a change of the running stream, such as a rotation. */
function isPrintedChange(session: Session, previous: Session): boolean {
  return (
    session.state !== previous.state || (session.state === 'streaming' && session !== previous)
  );
}

/** Prints the current state, then every change of state, stats and nearby computers. */
export function printChanges(stores: TabletStores): void {
  printLine(createStateLine(stores));
  stores.session.subscribe(({ session }, previous) => {
    if (isPrintedChange(session, previous.session)) printLine(createStateLine(stores));
  });
  stores.stats.subscribe(({ samples }) => {
    const sample = samples.at(-1);
    if (sample) printLine({ stats: sample });
  });

  let printedComputers = '[]';
  stores.presence.subscribe((presence) => {
    const computers = presence.computers.map(({ id, name, os, host, controlPort }) => ({
      id,
      name,
      os,
      host,
      controlPort,
    }));
    if (JSON.stringify(computers) !== printedComputers) printLine({ computers });
    printedComputers = JSON.stringify(computers);
  });
}
