import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

export function setKeepAwake(isEnabled: boolean): void {
  void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake());
}

/** iPadOS has no navigation bar. There the video view defers system gestures while it is mounted. */
export function setImmersive(isEnabled: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isEnabled);
}

export function openSystemSettings(): void {
  if (Platform.OS === 'android') {
    void startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  } else {
    void openSettings();
  }
}
