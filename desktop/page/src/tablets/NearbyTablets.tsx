import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTabletLandscapeOutline } from 'react-icons/io5';

import type { CompanionState } from '../../../src/control/api';
import { Button } from '../ui/Button';
import { CARD_CLASSES, Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { AddressDialog } from './AddressDialog';
import { NearbyTabletCard } from './NearbyTabletCard';

function EmptyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={`flex flex-col items-center px-6 py-10 text-center ${CARD_CLASSES}`}>
      <span className="grid size-[72px] place-items-center rounded-[20px] bg-accent/15 text-accent-light">
        <IoTabletLandscapeOutline size={36} aria-hidden />
      </span>
      <h3 className="mt-4 text-heading font-bold">{t('nearby.emptyTitle')}</h3>
      <p className="mt-1 max-w-md text-[15px] text-secondary">{t('nearby.emptyMessage')}</p>
      <p className="mt-5 flex items-center gap-2 text-detail text-muted">
        <Spinner />
        {t('nearby.searching')}
      </p>
    </div>
  );
}

export function NearbyTablets({ state }: { state: CompanionState }): ReactElement {
  const { t } = useTranslation();
  const [isAddressDialogOpen, setIsAddressDialogOpen] = useState(false);
  const { nearbyTablets, displays, sessions } = state;
  const hasActiveSession = sessions.some(({ status }) => status.phase !== 'ended');

  return (
    <Section title={t('nearby.title')}>
      <ul className="flex flex-col gap-2.5 empty:hidden">
        {nearbyTablets.map((tablet) => (
          <NearbyTabletCard key={tablet.id} tablet={tablet} displays={displays} />
        ))}
      </ul>
      {nearbyTablets.length === 0 &&
        (hasActiveSession ? (
          <p className={`px-5 py-4 text-detail text-muted ${CARD_CLASSES}`}>
            {t('nearby.noOthers')}
          </p>
        ) : (
          <EmptyState />
        ))}
      <div className="text-center">
        <Button variant="link" icon={IoAdd} onClick={() => setIsAddressDialogOpen(true)}>
          {t('address.title')}
        </Button>
      </div>
      {isAddressDialogOpen && (
        <AddressDialog displays={displays} onClose={() => setIsAddressDialogOpen(false)} />
      )}
    </Section>
  );
}
