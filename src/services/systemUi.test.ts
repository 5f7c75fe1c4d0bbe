import { native } from './testing/nativeModules';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { openSystemSettings, setImmersive, setKeepAwake } from './systemUi';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
jest.mock('expo-keep-awake');

const isAndroid = Platform.OS === 'android';

beforeEach(() => void jest.clearAllMocks());

it.each([true, false])('sets keep-awake to %s', (isEnabled) => {
  setKeepAwake(isEnabled);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(isEnabled ? 1 : 0);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(isEnabled ? 0 : 1);
});

it('hides the navigation bar only on Android', () => {
  setImmersive(true);
  expect(native.navigationBar.setHidden.mock.calls).toEqual(isAndroid ? [[true]] : []);
});

it("opens this app's page in the system settings", () => {
  openSystemSettings();
  const intent = [
    'android.settings.APPLICATION_DETAILS_SETTINGS',
    { data: 'package:app.outboard.tablet' },
  ];
  expect(native.intentLauncher.startActivity.mock.calls).toEqual(isAndroid ? [intent] : []);
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
