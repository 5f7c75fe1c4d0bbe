import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoDesktopOutline,
  IoDownloadOutline,
  IoEyeOffOutline,
  IoHandLeftOutline,
} from 'react-icons/io5';

import type { PlatformProblem } from '../../../src/control/api';
import type { Guidance } from '../../../src/text/en';
import { runCommand } from '../companionStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const ICONS: Partial<Record<PlatformProblem, IconType>> = {
  'accessibility-denied': IoHandLeftOutline,
  'screen-recording-denied': IoEyeOffOutline,
  'display-driver-missing': IoDownloadOutline,
};

interface PlatformProblemBannerProps {
  problem: PlatformProblem;
  /** Further buttons. */
  children?: ReactNode;
}

export function PlatformProblemBanner({
  problem,
  children,
}: PlatformProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const { title, advice, action }: Guidance = t(`platformProblems.${problem}`, {
    returnObjects: true,
  });
  return (
    <Banner icon={ICONS[problem] ?? IoDesktopOutline} title={title} message={advice}>
      {action && (
        <Button onClick={() => runCommand({ type: 'openSettings', problem })}>{action}</Button>
      )}
      {children}
    </Banner>
  );
}
