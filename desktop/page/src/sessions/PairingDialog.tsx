import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoLaptopOutline,
  IoLockClosed,
  IoTabletLandscapeOutline,
  IoWarningOutline,
} from 'react-icons/io5';

import type { DisplayInfo, Prompt, SessionState } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Spinner } from '../ui/Spinner';
import { ModeControl } from './ModeControl';

const DEVICE_TILE_CLASSES = 'grid size-16 place-items-center rounded-[18px] bg-control';
const LINK_CLASSES = 'w-10 border-t-2 border-dashed border-accent/50';

function Devices(): ReactElement {
  return (
    <div className="flex items-center justify-center gap-3" aria-hidden>
      <span className={DEVICE_TILE_CLASSES}>
        <IoLaptopOutline size={32} />
      </span>
      <span className={LINK_CLASSES} />
      <IoLockClosed size={18} className="text-accent" />
      <span className={LINK_CLASSES} />
      <span className={DEVICE_TILE_CLASSES}>
        <IoTabletLandscapeOutline size={32} />
      </span>
    </div>
  );
}

function PairingCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const digits = [...code];
  return (
    <div
      role="img"
      aria-label={t('pairing.codeLabel', { code: digits.join(' ') })}
      className="flex gap-2"
    >
      {digits.map((digit, index) => (
        <span
          key={index}
          className="grid h-20 flex-1 place-items-center rounded-card bg-inset font-mono text-hero font-medium text-accent-light [&:nth-child(4)]:ml-3"
        >
          {digit}
        </span>
      ))}
    </div>
  );
}

interface PairingDialogProps {
  session: SessionState;
  prompt: Prompt;
  displays: DisplayInfo[];
}

/** The first button takes the focus, so a key that was meant for another window never accepts. */
export function PairingDialog({ session, prompt, displays }: PairingDialogProps): ReactElement {
  const { t } = useTranslation();
  const { id: sessionId, tablet } = session;
  const answerPrompt = (isAccepted: boolean): void =>
    runCommand({ type: 'answerPrompt', sessionId, isAccepted });
  const cancel = (): void => runCommand({ type: 'disconnect', sessionId });

  return (
    <Dialog
      illustration={<Devices />}
      title={t(prompt.isStartRequest ? 'pairing.startTitle' : 'pairing.title', {
        name: tablet.name,
      })}
      message={t(prompt.pairingCode ? 'pairing.compare' : 'pairing.startMessage')}
      onClose={cancel}
    >
      {prompt.hasKeyChanged && (
        <Banner
          icon={IoWarningOutline}
          title={t('pairing.keyChangedTitle')}
          message={t('pairing.keyChangedMessage')}
        />
      )}
      {prompt.pairingCode && <PairingCode code={prompt.pairingCode} />}
      {prompt.needsAnswer ? (
        <>
          {prompt.isStartRequest && (
            <div className="flex justify-center">
              <ModeControl session={session} displays={displays} />
            </div>
          )}
          <DialogActions>
            <Button onClick={() => answerPrompt(false)}>{t('actions.decline')}</Button>
            <Button variant="primary" onClick={() => answerPrompt(true)}>
              {t('actions.accept')}
            </Button>
          </DialogActions>
        </>
      ) : (
        <>
          <p
            role="status"
            className="flex items-center justify-center gap-2 text-detail text-secondary"
          >
            <Spinner />
            {t('pairing.waiting')}
          </p>
          <Button onClick={cancel}>{t('actions.cancel')}</Button>
        </>
      )}
    </Dialog>
  );
}
