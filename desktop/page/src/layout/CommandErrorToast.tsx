import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoClose } from 'react-icons/io5';

import { dismissCommandError, useCompanionStore } from '../companionStore';
import { IconButton } from '../ui/Button';

export function CommandErrorToast(): ReactElement | null {
  const { t } = useTranslation();
  const commandError = useCompanionStore((store) => store.commandError);
  if (!commandError) return null;
  return (
    <div
      role="alert"
      className="fixed inset-x-6 bottom-6 mx-auto flex w-fit items-center gap-3 rounded-card border border-divider bg-surface-raised py-1.5 pl-4 pr-1.5 shadow-2xl"
    >
      <IoAlertCircleOutline size={22} className="shrink-0 text-danger-light" aria-hidden />
      <p className="text-detail">{t(`commandErrors.${commandError}`)}</p>
      <IconButton icon={IoClose} label={t('actions.dismiss')} onClick={dismissCommandError} />
    </div>
  );
}
