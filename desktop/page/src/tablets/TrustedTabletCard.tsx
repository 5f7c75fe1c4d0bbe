import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronDown, IoChevronUp, IoFlash, IoTrashOutline } from 'react-icons/io5';

import type { TrustedTablet } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CARD_CLASSES } from '../ui/Section';
import { TabletRow } from '../ui/TabletRow';
import { TabletSettingRows } from './TabletSettingRows';

export function TrustedTabletCard({ tablet }: { tablet: TrustedTablet }): ReactElement {
  const { t, i18n } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const { name, fingerprint, lastConnectedAt } = tablet;
  const date =
    lastConnectedAt &&
    new Date(lastConnectedAt).toLocaleString(i18n.language, {
      dateStyle: 'medium',
      timeStyle: 'short',
    });

  return (
    <li className={`px-5 ${CARD_CLASSES}`}>
      <div className="py-4">
        <TabletRow
          name={name}
          description={date ? t('trusted.lastConnected', { date }) : t('trusted.neverConnected')}
          badge={
            tablet.connectsAutomatically && <Badge icon={IoFlash} label={t('trusted.automatic')} />
          }
        >
          <Button
            variant="link"
            icon={isExpanded ? IoChevronUp : IoChevronDown}
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {t('trusted.options')}
          </Button>
          <IconButton
            icon={IoTrashOutline}
            label={t('trusted.forgetNamed', { name })}
            onClick={() => setIsConfirmingForget(true)}
          />
        </TabletRow>
      </div>
      {isExpanded && <TabletSettingRows tablet={tablet} />}
      {isConfirmingForget && (
        <ConfirmDialog
          title={t('trusted.forgetTitle', { name })}
          message={t('trusted.forgetMessage')}
          confirmLabel={t('trusted.forget')}
          onConfirm={() => runCommand({ type: 'forgetTablet', fingerprint })}
          onClose={() => setIsConfirmingForget(false)}
        />
      )}
    </li>
  );
}
