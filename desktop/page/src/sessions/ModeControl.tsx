import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayInfo, SessionState } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { useModeChoice } from '../tablets/useModeChoice';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ModeControl({
  session,
  displays,
}: {
  session: SessionState;
  displays: DisplayInfo[];
}): ReactElement {
  const { t } = useTranslation();
  const { chooseMode, displayDialog } = useModeChoice(displays, (choice) =>
    runCommand({ type: 'setMode', sessionId: session.id, ...choice }),
  );
  return (
    <>
      <SegmentedControl
        label={t('modes.label')}
        options={[
          { value: 'extend', label: t('modes.extend') },
          { value: 'mirror', label: t('modes.mirror') },
        ]}
        value={session.settings.mode}
        onChange={chooseMode}
      />
      {displayDialog}
    </>
  );
}
