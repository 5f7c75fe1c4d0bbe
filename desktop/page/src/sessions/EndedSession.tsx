import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoClose } from 'react-icons/io5';

import type { SessionEnd, SessionState } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { PlatformProblemBanner } from '../layout/PlatformProblemBanner';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';

export function EndedSession({
  session,
  end,
}: {
  session: SessionState;
  end: SessionEnd;
}): ReactElement {
  const { t } = useTranslation();
  const sessionId = session.id;
  const actions = (
    <>
      <Button onClick={() => runCommand({ type: 'retrySession', sessionId })}>
        {t('actions.connectAgain')}
      </Button>
      <IconButton
        icon={IoClose}
        label={t('actions.dismiss')}
        onClick={() => runCommand({ type: 'dismissSession', sessionId })}
      />
    </>
  );

  if (end.problem)
    return <PlatformProblemBanner problem={end.problem}>{actions}</PlatformProblemBanner>;
  return (
    <Banner
      icon={IoAlertCircleOutline}
      title={t('session.ended', { name: session.tablet.name })}
      message={t(`endReasons.${end.reason}`)}
      detail={end.detail}
    >
      {actions}
    </Banner>
  );
}
