import { countCharacters, MAX_DISPLAY_NAME_LENGTH, sanitizeName } from '@outboard/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIdentityStore } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAccent } from '@/theme/AccentProvider';
import { typeScale } from '@/theme/tokens';

/** A line height would shift a single-line field's text on iOS. The border shows the focus. */
const INPUT_STYLE = {
  fontSize: typeScale.body.fontSize,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

interface Draft {
  text: string;
  isValid: boolean;
  /** The stored name when the edit began. */
  originalName: string;
}

/** Saves each valid edit. While the text is invalid, the tablet keeps its name from before. */
export function DisplayNameField(): ReactElement {
  const { t } = useTranslation('settings');
  const accent = useAccent();
  const displayName = useIdentityStore((state) => state.displayName);
  const renameTablet = useIdentityStore((state) => state.renameTablet);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = draft?.text ?? displayName;
  const error = draft?.isValid === false ? t('name.error', { max: MAX_DISPLAY_NAME_LENGTH }) : null;
  useAnnouncement(error);

  function handleChange(nextText: string): void {
    const originalName = draft?.originalName ?? displayName;
    const isValid = renameTablet(nextText);
    // Otherwise, deleting the name letter by letter would leave its first letter saved.
    if (!isValid) renameTablet(originalName);
    setDraft({ text: nextText, isValid, originalName });
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (draft?.isValid) setDraft(null);
  }

  const idleBorderClass = isFocused ? 'border-accent' : 'border-subtle';
  return (
    <View className="gap-2 pb-4 pt-3">
      <Text>{t('name.label')}</Text>
      <View
        className={`flex-row items-center rounded-control border bg-inset pr-3.5 ${error ? 'border-danger' : idleBorderClass}`}
      >
        <TextInput
          aria-label={t('name.label')}
          value={text}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance="dark"
          selectionColor={accent.base}
          maxFontSizeMultiplier={2}
          className="min-h-touch min-w-0 flex-1 px-3.5 py-2 font-regular text-primary"
          style={INPUT_STYLE}
        />
        <Text variant="detail" tone={error ? 'danger' : 'muted'}>
          {`${countCharacters(sanitizeName(text))}/${MAX_DISPLAY_NAME_LENGTH}`}
        </Text>
      </View>
      {error && (
        <Text variant="caption" font="medium" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
