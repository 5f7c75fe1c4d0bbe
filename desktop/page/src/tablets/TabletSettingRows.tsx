import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabletSettings, TrustedTablet } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingRow } from '../ui/SettingRow';
import { Toggle } from '../ui/Toggle';

/** What the companion remembers for one tablet. A change also applies to its running session. */
export function TabletSettingRows({ tablet }: { tablet: TrustedTablet }): ReactElement {
  const { t } = useTranslation();
  const updateTablet = (changes: Partial<TabletSettings>): void =>
    runCommand({ type: 'updateTablet', fingerprint: tablet.fingerprint, changes });

  return (
    <>
      <SettingRow label={t('settings.automatic')} description={t('settings.automaticHint')}>
        <Toggle
          label={t('settings.automatic')}
          isOn={tablet.connectsAutomatically}
          onChange={(connectsAutomatically) => updateTablet({ connectsAutomatically })}
        />
      </SettingRow>
      <SettingRow label={t('settings.viewOnly')} description={t('settings.viewOnlyHint')}>
        <Toggle
          label={t('settings.viewOnly')}
          isOn={tablet.isViewOnly}
          onChange={(isViewOnly) => updateTablet({ isViewOnly })}
        />
      </SettingRow>
      <SettingRow label={t('settings.resolution')} description={t('settings.resolutionHint')}>
        <SegmentedControl
          label={t('settings.resolution')}
          options={[
            { value: 'native', label: t('settings.native') },
            { value: 'half', label: t('settings.half') },
          ]}
          value={tablet.resolution}
          onChange={(resolution) => updateTablet({ resolution })}
        />
      </SettingRow>
    </>
  );
}
