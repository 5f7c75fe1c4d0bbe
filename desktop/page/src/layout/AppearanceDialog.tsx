import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccentName, accents } from '../../../../src/theme/tokens';
import { LANGUAGES, type Preferences } from '../../../src/control/api';
import { runCommand } from '../companionStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Select } from '../ui/Select';
import { SettingRow } from '../ui/SettingRow';

interface AppearanceDialogProps {
  preferences: Preferences;
  onClose(): void;
}

function updatePreferences(changes: Partial<Preferences>): void {
  runCommand({ type: 'updatePreferences', changes });
}

export function AppearanceDialog({ preferences, onClose }: AppearanceDialogProps): ReactElement {
  const { t } = useTranslation();
  const languageOptions = [
    { value: 'system' as const, label: t('appearance.systemLanguage') },
    // Each language is named in itself, so that its speakers can find it from any other.
    ...LANGUAGES.map((language) => ({
      value: language,
      label: t('languageName', { lng: language }),
    })),
  ];

  return (
    <Dialog title={t('appearance.title')} onClose={onClose}>
      <div role="group" aria-label={t('appearance.accent')}>
        <p className="text-[15px]">{t('appearance.accent')}</p>
        <div className="mb-5 mt-3 flex flex-wrap gap-3">
          {(Object.keys(accents) as AccentName[]).map((accent) => (
            <button
              key={accent}
              type="button"
              aria-label={t(`accents.${accent}`)}
              aria-pressed={accent === preferences.accent}
              onClick={() => updatePreferences({ accent })}
              style={{ backgroundColor: accents[accent].base }}
              className="size-touch rounded-full border-primary transition aria-pressed:border-[3px] motion-safe:active:scale-95"
            />
          ))}
        </div>
        <SettingRow label={t('appearance.language')}>
          <Select
            label={t('appearance.language')}
            options={languageOptions}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </SettingRow>
      </div>
      <Button variant="primary" onClick={onClose}>
        {t('actions.done')}
      </Button>
    </Dialog>
  );
}
