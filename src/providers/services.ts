import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TabletServices } from '@/domain/services';

export interface VideoSurfaceProps {
  /** The picture fills the view, so give it the picture's aspect ratio. */
  style?: StyleProp<ViewStyle>;
}

/** What an entry point hands to registerApp. */
export interface Services extends TabletServices {
  /** Shows what `videoDecoder` decodes. At most one is mounted. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
  setKeepAwake(isEnabled: boolean): void;
  /** Hides the navigation bar and defers system gestures, so that Display owns the screen. */
  setImmersive(isEnabled: boolean): void;
  /** Opens the system's settings for this app. */
  openSystemSettings(): void;
}
