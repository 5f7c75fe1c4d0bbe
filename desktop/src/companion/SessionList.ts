import { Session, type SessionRequest } from '../session/Session';
import type { SessionContext } from '../session/sessionContext';
import type { SessionState } from '../session/sessionState';

/** Each session has an encoder, and consumer GPUs allow no more than this many. */
export const MAX_ACTIVE_SESSION_COUNT = 8;
/** Half of the sessions, so that unconfirmed start requests cannot exclude the user's own. */
const MAX_PENDING_START_COUNT = 4;
export const MAX_ENDED_SESSION_COUNT = 5;

function isEnded(session: Session): boolean {
  return session.state.status.phase === 'ended';
}

/** The sessions that the user sees: the active ones, and the latest that ended with a message. */
export class SessionList {
  private sessions: Session[] = [];
  /** Includes dismissed sessions that are still releasing their resources. */
  private readonly runs = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly context: SessionContext,
    private readonly onChange: () => void,
  ) {}

  listStates(): SessionState[] {
    return this.sessions.map((session) => session.state);
  }

  listActive(): Session[] {
    return this.sessions.filter((session) => !isEnded(session));
  }

  findById(sessionId: string): Session | undefined {
    return this.sessions.find((session) => session.state.id === sessionId);
  }

  listByFingerprint(fingerprint: string): Session[] {
    return this.sessions.filter((session) => session.state.tablet.fingerprint === fingerprint);
  }

  isTabletActive(tabletId: string): boolean {
    return this.listActive().some((session) => session.state.tablet.id === tabletId);
  }

  hasCapacity(): boolean {
    return !this.isClosed && this.listActive().length < MAX_ACTIVE_SESSION_COUNT;
  }

  /** Each address may have one unconfirmed start request. */
  hasCapacityForStartRequest(address: string): boolean {
    const pendingAddresses = this.sessions.flatMap(({ request: { initiator }, state }) =>
      initiator.type === 'tablet' && ['connecting', 'pairing'].includes(state.status.phase)
        ? [initiator.socket.remoteAddress]
        : [],
    );
    return (
      this.hasCapacity() &&
      pendingAddresses.length < MAX_PENDING_START_COUNT &&
      !pendingAddresses.includes(address)
    );
  }

  /** Check `hasCapacity` first. */
  start(request: SessionRequest): void {
    const { id, name } = request.tablet;
    const isSameTablet = ({ state: { tablet } }: Session): boolean =>
      id === null ? tablet.name === name : tablet.id === id;
    // The failure of a start request stays: it may be a false tablet that retries for a code.
    if (request.initiator.type !== 'tablet') {
      this.sessions = this.sessions.filter((other) => !(isEnded(other) && isSameTablet(other)));
    }

    const session: Session = new Session(this.context, request, () => this.handleChange(session));
    this.sessions = [...this.sessions, session];
    const run: Promise<unknown> = session.run().then(() => this.runs.delete(run));
    this.runs.add(run);
    this.onChange();
  }

  /** Disconnects `session` if it is active, and removes it from the list. */
  dismiss(session: Session): void {
    session.end('disconnected');
    this.sessions = this.sessions.filter((other) => other !== session);
    this.onChange();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const session of this.sessions) session.end('quit');
    await Promise.all(this.runs);
  }

  private handleChange(session: Session): void {
    const { status, tablet } = session.state;
    if (status.phase === 'streaming' && tablet.fingerprint) {
      const supersededSessions = this.listByFingerprint(tablet.fingerprint);
      for (const other of supersededSessions) if (other !== session) this.dismiss(other);
    }
    if (status.phase === 'ended') {
      // Before both sides accept, `disconnected` may come from a false tablet that retries for a code.
      if (status.end.reason === 'disconnected' && session.hasPaired) this.dismiss(session);
      const excessSessions = this.sessions.filter(isEnded).slice(0, -MAX_ENDED_SESSION_COUNT);
      for (const other of excessSessions) this.dismiss(other);
    }
    this.onChange();
  }
}
