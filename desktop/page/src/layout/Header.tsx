import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoColorPaletteOutline, IoHardwareChipOutline, IoPower } from 'react-icons/io5';

import type { CompanionState } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { IconButton } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Logo } from '../ui/Logo';
import { AppearanceDialog } from './AppearanceDialog';

export function Header({ state }: { state: CompanionState }): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'appearance' | 'quit' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const [encoder] = state.encoders;

  return (
    <header className="flex items-center gap-3">
      <Logo size={40} />
      <div className="min-w-0 flex-1">
        <h1 className="text-[18px] font-bold leading-6">Outboard</h1>
        <p className="truncate text-caption text-muted">{state.computer.name}</p>
      </div>
      {encoder && (
        <span
          title={encoder.name}
          className="hidden items-center gap-1.5 rounded-full bg-divider px-3 py-[7px] text-caption font-medium text-secondary sm:inline-flex"
        >
          <IoHardwareChipOutline size={15} aria-hidden />
          {t(encoder.isHardware ? 'header.hardwareEncoder' : 'header.softwareEncoder')}
        </span>
      )}
      <div className="-mr-2 flex">
        <IconButton
          icon={IoColorPaletteOutline}
          label={t('appearance.title')}
          onClick={() => setOpenDialog('appearance')}
        />
        <IconButton icon={IoPower} label={t('quit.action')} onClick={() => setOpenDialog('quit')} />
      </div>
      {openDialog === 'appearance' && (
        <AppearanceDialog preferences={state.preferences} onClose={closeDialog} />
      )}
      {openDialog === 'quit' && (
        <ConfirmDialog
          title={t('quit.title')}
          message={t('quit.message')}
          confirmLabel={t('quit.action')}
          onConfirm={() => runCommand({ type: 'quit' })}
          onClose={closeDialog}
        />
      )}
    </header>
  );
}
