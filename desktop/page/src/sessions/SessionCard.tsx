import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoEyeOutline } from 'react-icons/io5';

import type { DisplayInfo, SessionState } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { CODEC_LABELS, formatSize } from '../format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Select } from '../ui/Select';
import { SettingRow } from '../ui/SettingRow';
import { Spinner } from '../ui/Spinner';
import { TabletRow } from '../ui/TabletRow';
import { ModeControl } from './ModeControl';
import { StreamStats } from './StreamStats';

export function SessionCard({
  session,
  displays,
}: {
  session: SessionState;
  displays: DisplayInfo[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { id: sessionId, tablet, settings, status } = session;
  const disconnect = (): void => runCommand({ type: 'disconnect', sessionId });

  if (status.phase === 'ended') return null;
  if (status.phase !== 'streaming') {
    const description = (
      <>
        <Spinner />
        {t(`session.${status.phase}`)}
      </>
    );
    return (
      <li className="rounded-card border border-accent/20 bg-surface p-5">
        <TabletRow name={tablet.name} description={description} isActive>
          <Button onClick={disconnect}>{t('actions.cancel')}</Button>
        </TabletRow>
      </li>
    );
  }

  const { stream, samples } = status;
  return (
    <li className="rounded-card border border-accent/40 bg-surface px-5 pt-5">
      <TabletRow
        name={tablet.name}
        description={`${formatSize(stream)} · ${CODEC_LABELS[stream.codec]} · ${stream.transport.toUpperCase()}`}
        badge={settings.isViewOnly && <Badge icon={IoEyeOutline} label={t('settings.viewOnly')} />}
        isActive
      >
        <ModeControl session={session} displays={displays} />
        <Button variant="danger" onClick={disconnect}>
          {t('actions.disconnect')}
        </Button>
      </TabletRow>
      <StreamStats samples={samples} />
      {settings.mode === 'mirror' && displays.length > 1 && (
        <SettingRow label={t('displays.label')}>
          <Select
            label={t('displays.label')}
            options={displays.map(({ id, name, pixelSize }) => ({
              value: id,
              label: `${name} · ${formatSize(pixelSize)}`,
            }))}
            value={settings.displayId ?? ''}
            onChange={(displayId) =>
              runCommand({ type: 'setMode', sessionId, mode: 'mirror', displayId })
            }
          />
        </SettingRow>
      )}
    </li>
  );
}
