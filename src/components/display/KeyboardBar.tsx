import type { Key } from '@outboard/protocol';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/Icon';
import type { SessionComputer } from '@/domain/session/session';
import { useHasWidth } from '@/hooks/display/useHasWidth';
import type { RemoteKeyboard } from '@/hooks/display/useRemoteKeyboard';

import { KeyCap } from './KeyCap';
import { ModifierKeys } from './ModifierKeys';

/** The width that holds every key in one row. */
const SINGLE_ROW_MIN_WIDTH = 700;

const ARROWS = [
  { key: 'arrowLeft', icon: 'arrow-back' },
  { key: 'arrowUp', icon: 'arrow-up' },
  { key: 'arrowDown', icon: 'arrow-down' },
  { key: 'arrowRight', icon: 'arrow-forward' },
] as const satisfies { key: Key; icon: IconName }[];

interface KeyboardBarProps {
  keyboard: RemoteKeyboard;
  computer: SessionComputer;
}

/** The keys that a system keyboard lacks, and the hidden field that keeps that keyboard open. */
export function KeyboardBar({ keyboard, computer }: KeyboardBarProps): ReactElement {
  const { t } = useTranslation('display');
  const insets = useSafeAreaInsets();
  const isSingleRow = useHasWidth(SINGLE_ROW_MIN_WIDTH);
  const fieldRef = useRef<TextInput>(null);
  const { controller, fieldText, heldModifiers, setIsOpen } = keyboard;

  useEffect(() => {
    // Android hides its keyboard without a blur. On iPadOS this event also means that it floats.
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsOpen(false));
    return () => subscription.remove();
  }, [setIsOpen]);

  /** With no keyboard on screen to dismiss, a blur is a stray one, such as a hardware Tab's. */
  function handleBlur(): void {
    if (Keyboard.isVisible()) setIsOpen(false);
    else fieldRef.current?.focus();
  }

  return (
    <View
      className="items-center border-t border-divider bg-sidebar"
      style={{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }}
    >
      <TextInput
        ref={fieldRef}
        className="absolute h-px w-px opacity-0"
        aria-label={t('keyboard.field', { name: computer.name })}
        value={fieldText}
        onChangeText={(text) => controller.handleFieldText(text)}
        onSubmitEditing={() => controller.typeKey('enter')}
        onBlur={handleBlur}
        submitBehavior="submit"
        autoFocus
        caretHidden
        contextMenuHidden
        disableFullscreenUI
        keyboardAppearance="dark"
        // The text may be a password, so the keyboard is asked not to correct, suggest or store it.
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        smartInsertDelete={false}
        spellCheck={false}
      />
      <View
        testID="key-row"
        className={`w-full max-w-[1040px] gap-x-5 gap-y-1.5 p-2 ${isSingleRow ? 'flex-row' : ''}`}
      >
        <View className={`flex-row flex-wrap gap-1.5 ${isSingleRow ? 'flex-[3]' : ''}`}>
          <KeyCap label={t('keys.escape')} onPress={() => controller.typeKey('escape')} />
          <KeyCap label={t('keys.tab')} onPress={() => controller.typeKey('tab')} />
          <ModifierKeys
            os={computer.os}
            heldModifiers={heldModifiers}
            onToggle={(key) => controller.toggleModifier(key)}
          />
        </View>
        <View className={`flex-row gap-1.5 ${isSingleRow ? 'flex-[2]' : ''}`}>
          {ARROWS.map(({ key, icon }) => (
            <KeyCap
              key={key}
              label={t(`keys.${key}`)}
              icon={icon}
              onPress={() => controller.typeKey(key)}
              onLongPress={() => controller.startRepeat(key)}
              onPressOut={() => controller.stopRepeat()}
            />
          ))}
          <KeyCap label={t('keyboard.hide')} icon="close" onPress={() => setIsOpen(false)} />
        </View>
      </View>
    </View>
  );
}
