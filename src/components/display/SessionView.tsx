import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplayControls } from '@/hooks/display/useDisplayControls';
import type { DisplaySession } from '@/hooks/display/useDisplaySession';

import { ConnectingView } from './ConnectingView';
import { GestureGuide } from './GestureGuide';
import { KeyboardBar } from './KeyboardBar';
import { PictureView } from './PictureView';
import { ReconnectingView } from './ReconnectingView';
import { StatsPanel } from './StatsPanel';
import { Toolbar } from './Toolbar';
import { ToolbarHandle } from './ToolbarHandle';
import { WeakConnectionNotice } from './WeakConnectionNotice';

/** The picture and the layers over it, bottom to top. The picture shrinks to clear the keyboard. */
export function SessionView({ session }: { session: DisplaySession }): ReactElement {
  const controls = useDisplayControls(session);
  const insets = useSafeAreaInsets();
  const { phase, computer, stream } = session;
  const { toolbar, keyboard, isGuideVisible } = controls;
  const hasPicture = phase !== 'connecting' && stream !== null;

  return (
    // The offset lets the system keyboard cover the key row's own bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1">
        <PictureView session={session} controls={controls} />
        {phase === 'connecting' && (
          <ConnectingView session={session} onCancel={controls.disconnect} />
        )}
        {hasPicture && controls.isStatsVisible && (
          <StatsPanel stream={stream} isStalled={phase === 'reconnecting'} />
        )}
        {phase === 'streaming' && stream?.mode === 'extend' && <WeakConnectionNotice />}
        {phase === 'reconnecting' && (
          <ReconnectingView computer={computer} onDisconnect={controls.disconnect} />
        )}
        {hasPicture && !isGuideVisible && toolbar.visibility === 'handle' && (
          <ToolbarHandle onPress={toolbar.open} />
        )}
        {hasPicture && toolbar.visibility === 'open' && (
          <Toolbar session={session} mode={stream.mode} controls={controls} />
        )}
        {isGuideVisible && <GestureGuide onDismiss={controls.dismissGuide} />}
      </View>
      {keyboard.isOpen && <KeyboardBar keyboard={keyboard} computer={computer} />}
    </KeyboardAvoidingView>
  );
}
