import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's Back, which would otherwise leave the app. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
