import type { Session } from '@/domain/session/session';

import { useSessionStore } from './appContext';

export type SessionRoute = 'tabs' | 'pairing' | 'display';

function getSessionRoute(session: Session): SessionRoute {
  switch (session.state) {
    case 'idle':
    case 'ended':
      return 'tabs';
    case 'pairing':
      return session.pairing.step === 'trusted' ? 'display' : 'pairing';
    case 'negotiating':
    case 'streaming':
    case 'reconnecting':
      return 'display';
  }
}

/** Returns the only part of the app that the session's state allows. */
export function useSessionRoute(): SessionRoute {
  return useSessionStore((state) => getSessionRoute(state.session));
}
