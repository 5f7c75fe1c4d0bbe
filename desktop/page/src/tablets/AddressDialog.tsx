import { type FormEvent, type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandError, DisplayInfo } from '../../../src/control/api';
import { sendCommand } from '../companionStore';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { type ModeChoice, useModeChoice } from './useModeChoice';

interface AddressDialogProps {
  displays: DisplayInfo[];
  onClose(): void;
}

export function AddressDialog({ displays, onClose }: AddressDialogProps): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState('');
  const [error, setError] = useState<CommandError | null>(null);
  const [isSending, setIsSending] = useState(false);
  const errorId = useId();

  async function connectToAddress(choice: ModeChoice): Promise<void> {
    setIsSending(true);
    const commandError = await sendCommand({ type: 'connectAddress', address, ...choice });
    setIsSending(false);
    setError(commandError);
    if (!commandError) onClose();
  }

  const { chooseMode, displayDialog } = useModeChoice(
    displays,
    (choice) => void connectToAddress(choice),
  );

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    chooseMode('extend');
  }

  return (
    <Dialog title={t('address.title')} message={t('address.message')} onClose={onClose}>
      <form onSubmit={handleSubmit} className="flex flex-col gap-5">
        <div>
          <label className="text-detail text-secondary">
            {t('address.label')}
            <input
              value={address}
              onChange={(event) => setAddress(event.target.value)}
              placeholder="192.168.1.20"
              autoComplete="off"
              spellCheck={false}
              aria-invalid={error !== null}
              aria-describedby={errorId}
              className="mt-1.5 h-12 w-full rounded-control border border-divider bg-inset px-4 font-mono text-body text-primary placeholder:text-muted aria-[invalid=true]:border-danger"
            />
          </label>
          <p id={errorId} role="alert" className="mt-2 text-detail text-danger-light empty:hidden">
            {error && t(`commandErrors.${error}`)}
          </p>
        </div>
        <DialogActions>
          <Button variant="link" onClick={onClose}>
            {t('actions.cancel')}
          </Button>
          <Button disabled={isSending} onClick={() => chooseMode('mirror')}>
            {t('modes.mirror')}
          </Button>
          <Button disabled={isSending} type="submit" variant="primary">
            {t('modes.extend')}
          </Button>
        </DialogActions>
      </form>
      {displayDialog}
    </Dialog>
  );
}
