import type { ReactElement } from 'react';

import { DEFAULT_PREFERENCES } from '../../src/storage/formats';
import { useCompanionStore } from './companionStore';
import { CommandErrorToast } from './layout/CommandErrorToast';
import { Header } from './layout/Header';
import { ProblemBanners } from './layout/ProblemBanners';
import { StatusScreen } from './layout/StatusScreen';
import { Sessions } from './sessions/Sessions';
import { NearbyTablets } from './tablets/NearbyTablets';
import { TrustedTablets } from './tablets/TrustedTablets';
import { usePreferences } from './usePreferences';

export function App(): ReactElement {
  const status = useCompanionStore((store) => store.status);
  const state = useCompanionStore((store) => store.state);
  usePreferences(state?.preferences ?? DEFAULT_PREFERENCES);

  if (status !== 'ready' || !state)
    return <StatusScreen status={status === 'ready' ? 'loading' : status} />;
  return (
    <main className="mx-auto flex max-w-[808px] flex-col gap-6 px-6 pb-16 pt-8">
      <Header state={state} />
      <ProblemBanners state={state} />
      <Sessions state={state} />
      <NearbyTablets state={state} />
      <TrustedTablets tablets={state.trustedTablets} />
      <CommandErrorToast />
    </main>
  );
}
