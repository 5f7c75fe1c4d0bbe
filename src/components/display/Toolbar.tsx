import type { DisplayMode } from '@outboard/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OsIcon } from '@/components/ui/OsIcon';
import { Text } from '@/components/ui/Text';
import type { DisplayControls } from '@/hooks/display/useDisplayControls';
import type { DisplaySession } from '@/hooks/display/useDisplaySession';
import { useHasWidth } from '@/hooks/display/useHasWidth';

import { GlassPanel } from './GlassPanel';
import { Layer } from './Layer';

/** The width that holds the toolbar in one row. */
const SINGLE_ROW_MIN_WIDTH = 640;

interface ToolbarProps {
  session: DisplaySession;
  mode: DisplayMode;
  controls: DisplayControls;
}

/** A tap outside it closes the toolbar, and does not click on the computer. */
export function Toolbar({ session, mode, controls }: ToolbarProps): ReactElement {
  const { t } = useTranslation('display');
  const isSingleRow = useHasWidth(SINGLE_ROW_MIN_WIDTH);
  const { toolbar, keyboard, isStatsVisible } = controls;

  function toggleStats(): void {
    controls.toggleStats();
    toolbar.open();
  }

  return (
    <Layer
      className="items-center"
      // Invisible, but not transparent: see `backdrop` in Layer.
      backdrop={
        <Pressable
          className="absolute inset-0 bg-black/[0.01]"
          role="button"
          aria-label={t('toolbar.hide')}
          onPress={toolbar.close}
        />
      }
    >
      <GlassPanel
        role="toolbar"
        testID="toolbar"
        onAccessibilityEscape={toolbar.close}
        className={`max-w-full items-center rounded-[30px] p-2 ${isSingleRow ? 'flex-row' : ''}`}
      >
        <View className="min-h-touch max-w-full shrink flex-row items-center gap-3 pl-3 pr-4">
          <OsIcon os={session.computer.os} />
          <Text font="semibold" numberOfLines={1} className="shrink">
            {session.computer.name}
          </Text>
          <Badge label={t(`mode.${mode}`)} />
          {!session.isInputEnabled && (
            <Badge label={t('viewOnly')} icon="eye-outline" tint="warning" />
          )}
        </View>
        {isSingleRow && <View className="mr-4 h-6 w-px bg-white/15" />}
        <View className="max-w-full flex-row flex-wrap items-center justify-center gap-3">
          {session.isInputEnabled && (
            <IconButton
              icon="keypad-outline"
              label={t('keyboard.title')}
              role="switch"
              aria-checked={keyboard.isOpen}
              tint={keyboard.isOpen ? 'accent' : 'neutral'}
              onPress={controls.toggleKeyboard}
            />
          )}
          <IconButton
            icon="pulse-outline"
            label={t('stats.title')}
            role="switch"
            aria-checked={isStatsVisible}
            tint={isStatsVisible ? 'accent' : 'neutral'}
            onPress={toggleStats}
          />
          <Button
            label={t('disconnect')}
            variant="danger"
            icon="close"
            isPill
            onPress={controls.disconnect}
          />
        </View>
      </GlassPanel>
    </Layer>
  );
}
