import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentOutline, IoHardwareChipOutline, IoWifiOutline } from 'react-icons/io5';

import type { CompanionState } from '../../../src/control/api';
import { Banner } from '../ui/Banner';
import { PlatformProblemBanner } from './PlatformProblemBanner';

export function ProblemBanners({ state }: { state: CompanionState }): ReactElement {
  const { t } = useTranslation();
  // An ended session shows its own problem, with a button to try again.
  const sessionProblems = state.sessions.map(({ status }) =>
    status.phase === 'ended' ? status.end.problem : null,
  );
  const isOffline =
    state.computer.addresses.length === 0 &&
    state.nearbyTablets.length === 0 &&
    state.sessions.length === 0;

  return (
    <div className="flex flex-col gap-2.5 empty:hidden">
      {isOffline && (
        <Banner
          icon={IoWifiOutline}
          title={t('problems.offlineTitle')}
          message={t('problems.offlineMessage')}
        />
      )}
      {state.encoders.length === 0 && (
        <Banner
          icon={IoHardwareChipOutline}
          tone="danger"
          title={t('problems.noEncoderTitle')}
          message={t('problems.noEncoderMessage')}
        />
      )}
      {state.platformProblems
        .filter((problem) => !sessionProblems.includes(problem))
        .map((problem) => (
          <PlatformProblemBanner key={problem} problem={problem} />
        ))}
      {state.storageProblems.map(({ path, problem }) => (
        <Banner
          key={path}
          icon={IoDocumentOutline}
          title={t('problems.storageTitle')}
          message={t(`storageProblems.${problem}`)}
          detail={path}
        />
      ))}
    </div>
  );
}
