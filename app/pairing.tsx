import type { ReactElement } from 'react';

import { PairingPrompt } from '@/components/pairing/PairingPrompt';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { useSessionStore } from '@/hooks/appContext';
import { useBackHandler } from '@/hooks/useBackHandler';

export default function PairingScreen(): ReactElement {
  const session = useSessionStore((state) => state.session);
  const acceptPairing = useSessionStore((state) => state.acceptPairing);
  const declinePairing = useSessionStore((state) => state.declinePairing);
  useBackHandler(declinePairing);
  return (
    <CenteredScreen>
      {session.state === 'pairing' && (
        <PairingPrompt
          // The Trust choice must not carry over to a request that directly follows.
          key={session.pairing.code}
          computer={session.computer}
          pairing={session.pairing}
          onAccept={acceptPairing}
          onDecline={declinePairing}
        />
      )}
    </CenteredScreen>
  );
}
