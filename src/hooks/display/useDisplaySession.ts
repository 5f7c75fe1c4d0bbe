import type { Session, SessionComputer, Stream } from '@/domain/session/session';
import { useSessionStore } from '@/hooks/appContext';

export interface DisplaySession {
  phase: 'connecting' | 'streaming' | 'reconnecting';
  computer: SessionComputer;
  /** Null until the computer's first answer. */
  stream: Stream | null;
  isInputEnabled: boolean;
  /** This tablet asked for the session, and the computer has not accepted yet. */
  isAwaitingComputer: boolean;
}

function getDisplaySession(session: Session): DisplaySession | null {
  switch (session.state) {
    case 'idle':
    case 'ended':
      return null;
    case 'pairing':
      return {
        phase: 'connecting',
        computer: session.computer,
        stream: null,
        isInputEnabled: false,
        isAwaitingComputer: session.pairing.isStartedByTablet,
      };
    case 'negotiating':
    case 'streaming':
    case 'reconnecting':
      return {
        phase: session.state === 'negotiating' ? 'connecting' : session.state,
        computer: session.computer,
        stream: session.stream,
        isInputEnabled: session.isInputEnabled,
        isAwaitingComputer: false,
      };
  }
}

/** Returns null once the session has ended, while the route is still fading out. */
export function useDisplaySession(): DisplaySession | null {
  return getDisplaySession(useSessionStore((state) => state.session));
}
