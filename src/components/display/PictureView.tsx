import type { Size } from '@outboard/protocol';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getPictureBounds } from '@/domain/input/geometry';
import { useServices } from '@/hooks/appContext';
import type { DisplayControls } from '@/hooks/display/useDisplayControls';
import type { DisplaySession } from '@/hooks/display/useDisplaySession';
import { useTouchGesture } from '@/hooks/display/useTouchGesture';

interface LetterboxProps {
  pictureSize: Size | null;
  viewSize: Size;
}

/** Mounted for the whole session: the computer sends no video until the decoder has a surface. */
const Letterbox = memo(function Letterbox({ pictureSize, viewSize }: LetterboxProps) {
  const { VideoSurface } = useServices();
  const { x, y, width, height } = getPictureBounds(pictureSize ?? viewSize, viewSize);
  return <VideoSurface style={{ position: 'absolute', left: x, top: y, width, height }} />;
});

interface PictureViewProps {
  session: DisplaySession;
  controls: DisplayControls;
}

/** The video, under a layer that takes touches. To a screen reader, it opens the toolbar. */
export function PictureView({ session, controls }: PictureViewProps): ReactElement {
  const { t } = useTranslation('display');
  const [viewSize, setViewSize] = useState<Size>(() => Dimensions.get('window'));
  const gesture = useTouchGesture(session, controls, viewSize);

  return (
    <>
      <Letterbox pictureSize={session.stream} viewSize={viewSize} />
      <GestureDetector gesture={gesture}>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0 && layout.height > 0) setViewSize(layout);
          }}
          testID="display-picture"
          accessible
          role="button"
          aria-label={t('picture.label', { name: session.computer.name })}
          aria-hidden={session.phase === 'connecting' || controls.isGuideVisible}
          accessibilityHint={t('picture.hint')}
          // VoiceOver reports a double tap through the first callback, TalkBack through the second.
          onAccessibilityTap={controls.toolbar.open}
          onAccessibilityAction={controls.toolbar.open}
          accessibilityActions={[{ name: 'activate', label: t('toolbar.show') }]}
        />
      </GestureDetector>
    </>
  );
}
