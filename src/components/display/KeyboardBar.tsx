import type { Key, ModifierKey } from '@outboard/protocol';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/Icon';
import type { SessionComputer } from '@/domain/session/session';
import type { RemoteKeyboard } from '@/hooks/display/useRemoteKeyboard';

import { KeyCap } from './KeyCap';
import { ModifierKeys } from './ModifierKeys';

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
  const fieldRef = useRef<TextInput>(null);
  const { controller, fieldText, heldModifiers, setIsOpen } = keyboard;

  useEffect(() => {
    // Android hides its keyboard without blurring the field. iPadOS also reports a hide when its
    // keyboard starts to float, and then the field keeps the focus.
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (Platform.OS === 'android' || !fieldRef.current?.isFocused()) setIsOpen(false);
    });
    return () => subscription.remove();
  }, [setIsOpen]);

  function typeKey(key: Key): void {
    controller.typeKey(key);
    fieldRef.current?.focus();
  }

  function toggleModifier(key: ModifierKey): void {
    controller.toggleModifier(key);
    fieldRef.current?.focus();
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
        onSubmitEditing={() => typeKey('enter')}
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
        className="w-full max-w-[1040px] flex-row flex-wrap gap-x-5 gap-y-1.5 p-2"
      >
        <View className="max-w-full grow flex-row flex-wrap gap-1.5">
          <KeyCap label={t('keys.escape')} onPress={() => typeKey('escape')} />
          <KeyCap label={t('keys.tab')} onPress={() => typeKey('tab')} />
          <ModifierKeys os={computer.os} heldModifiers={heldModifiers} onToggle={toggleModifier} />
        </View>
        <View className="max-w-full grow flex-row flex-wrap gap-1.5">
          {ARROWS.map(({ key, icon }) => (
            <KeyCap
              key={key}
              label={t(`keys.${key}`)}
              icon={icon}
              onPress={() => typeKey(key)}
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
