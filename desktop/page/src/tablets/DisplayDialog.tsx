import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronForward, IoDesktopOutline, IoStar } from 'react-icons/io5';

import type { DisplayInfo } from '../../../src/control/api';
import { formatSize } from '../format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface DisplayDialogProps {
  displays: DisplayInfo[];
  onSelect(displayId: string): void;
  onClose(): void;
}

export function DisplayDialog({ displays, onSelect, onClose }: DisplayDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('displays.title')} message={t('displays.message')} onClose={onClose}>
      <div className="flex flex-col gap-2">
        {displays.map(({ id, name, isPrimary, pixelSize }) => (
          <button
            key={id}
            type="button"
            onClick={() => onSelect(id)}
            className="flex items-center gap-4 rounded-card bg-surface-raised px-4 py-3 text-left transition hover:bg-control"
          >
            <IoDesktopOutline size={26} className="shrink-0" aria-hidden />
            <span className="min-w-0 flex-1">
              <span className="block truncate font-semibold">{name}</span>
              <span className="block text-detail text-muted">{formatSize(pixelSize)}</span>
            </span>
            {isPrimary && <Badge icon={IoStar} label={t('displays.primary')} />}
            <IoChevronForward className="shrink-0 text-muted" aria-hidden />
          </button>
        ))}
      </div>
      <Button onClick={onClose}>{t('actions.cancel')}</Button>
    </Dialog>
  );
}
