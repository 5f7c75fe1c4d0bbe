import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onConfirm();
    dialogProps.onClose();
  }

  return (
    <Dialog {...dialogProps}>
      <DialogActions>
        <Button onClick={dialogProps.onClose}>{t('actions.cancel')}</Button>
        <Button variant="danger" onClick={handleConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
