import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanionState } from '../../../src/control/api';
import { Section } from '../ui/Section';
import { EndedSession } from './EndedSession';
import { PairingDialog } from './PairingDialog';
import { SessionCard } from './SessionCard';

export function Sessions({ state }: { state: CompanionState }): ReactElement {
  const { t } = useTranslation();
  const { sessions, displays } = state;
  const activeSessions = sessions.filter(({ status }) => status.phase !== 'ended');
  const isAnyStreaming = sessions.some(({ status }) => status.phase === 'streaming');
  // One prompt at a time, oldest first, so that a new one never replaces the one being read.
  const pairingSession = sessions.find(({ status }) => status.phase === 'pairing');

  return (
    <>
      {sessions.map(
        (session) =>
          session.status.phase === 'ended' && (
            <EndedSession key={session.id} session={session} end={session.status.end} />
          ),
      )}
      {activeSessions.length > 0 && (
        <Section title={t(isAnyStreaming ? 'session.connectedTitle' : 'session.connectingTitle')}>
          <ul className="flex flex-col gap-2.5">
            {activeSessions.map((session) => (
              <SessionCard key={session.id} session={session} displays={displays} />
            ))}
          </ul>
        </Section>
      )}
      {pairingSession?.status.phase === 'pairing' && (
        <PairingDialog
          key={pairingSession.id}
          session={pairingSession}
          prompt={pairingSession.status.prompt}
          displays={displays}
        />
      )}
    </>
  );
}
