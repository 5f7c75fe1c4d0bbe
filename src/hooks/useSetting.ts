import type { Settings } from '@/domain/settings';

import { useSettingsStore } from './appContext';

/** Returns a setting and the function that saves it. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useSettingsStore((state) => state.settings[key]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return [value, (nextValue) => updateSettings({ [key]: nextValue })];
}
