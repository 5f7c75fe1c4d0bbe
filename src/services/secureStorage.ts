import type { KeyValueStore } from '@outboard/protocol';
import * as SecureStore from 'expo-secure-store';

/** Keeps the private key out of backups and transfers, so that no other device has this identity. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
