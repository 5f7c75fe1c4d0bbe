import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoShieldCheckmark } from 'react-icons/io5';

import type { DisplayInfo, NearbyTablet } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { formatSize } from '../format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CARD_CLASSES } from '../ui/Section';
import { TabletRow } from '../ui/TabletRow';
import { useModeChoice } from './useModeChoice';

interface NearbyTabletCardProps {
  tablet: NearbyTablet;
  displays: DisplayInfo[];
}

export function NearbyTabletCard({ tablet, displays }: NearbyTabletCardProps): ReactElement {
  const { t } = useTranslation();
  const { chooseMode, displayDialog } = useModeChoice(displays, (choice) =>
    runCommand({ type: 'connectTablet', tabletId: tablet.id, ...choice }),
  );

  return (
    <li className={`px-5 py-4 ${CARD_CLASSES}`}>
      <TabletRow
        name={tablet.name}
        description={
          tablet.isCompatible
            ? `${formatSize(tablet.screenSize)} · ${tablet.address}`
            : t('nearby.incompatible')
        }
        badge={tablet.isTrusted && <Badge icon={IoShieldCheckmark} label={t('nearby.trusted')} />}
      >
        <Button disabled={!tablet.isCompatible} onClick={() => chooseMode('mirror')}>
          {t('modes.mirror')}
        </Button>
        <Button
          disabled={!tablet.isCompatible}
          variant="primary"
          onClick={() => chooseMode('extend')}
        >
          {t('modes.extend')}
        </Button>
      </TabletRow>
      {displayDialog}
    </li>
  );
}
