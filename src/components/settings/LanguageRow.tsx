import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowLabel } from '@/components/ui/RowLabel';
import { Sheet } from '@/components/ui/Sheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { LANGUAGES, type Settings } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import type { Language } from '@/i18n/resolveLanguage';

const OPTIONS = ['system', ...LANGUAGES] as const;

/** Each in its own language, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getOptionLabel(option: Settings['language']): string {
    return option === 'system' ? t('language.system') : LANGUAGE_NAMES[option];
  }

  function handleSelect(option: Settings['language']): void {
    setLanguage(option);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <SpringPressable
        aria-label={`${t('language.label')}: ${getOptionLabel(language)}`}
        pressedScale={1}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-14 flex-row items-center gap-2 py-3"
      >
        <RowLabel label={t('language.label')} />
        <Text tone="secondary">{getOptionLabel(language)}</Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </SpringPressable>
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          <Text variant="heading" role="heading" className="mb-4">
            {t('language.label')}
          </Text>
          <View role="radiogroup" className="gap-2">
            {OPTIONS.map((option) => (
              <SpringPressable
                key={option}
                role="radio"
                aria-label={getOptionLabel(option)}
                aria-checked={option === language}
                pressedScale={0.98}
                onPress={() => handleSelect(option)}
                className={`min-h-[52px] flex-row items-center rounded-control px-4 py-2 ${option === language ? 'bg-accent/15' : 'bg-surface-raised'}`}
              >
                <RowLabel label={getOptionLabel(option)} />
                {option === language && <Icon name="checkmark-circle" size={22} tone="accent" />}
              </SpringPressable>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
