/**
 * Replaces the native modules, so that the libraries' own JavaScript runs above them. Import this
 * before a service: each library looks its module up when it loads.
 */
import { NativeModules } from 'react-native';

import { WIFI_INTERFACE } from '../../../dev/fakes/FakeLocalNetwork';
import { MemoryNetwork } from '../../../dev/fakes/MemoryNetwork';
import { nativeAes, nativeCrypto } from './nativeCrypto';
import { NativeTcp } from './NativeTcp';
import { NativeUdp } from './NativeUdp';
import { NativeVideoDecoder } from './NativeVideoDecoder';
import { NativeZeroconf } from './NativeZeroconf';

export const TABLET_ADDRESS = WIFI_INTERFACE.address;

const secureItems = new Map<string, { value: string; options: object }>();
const networkListeners = new Set<() => void>();

export const native = {
  network: new MemoryNetwork(),
  tcp: new NativeTcp(),
  udp: new NativeUdp(),
  zeroconf: new NativeZeroconf(),
  decoder: new NativeVideoDecoder(),
  aes: nativeAes,
  secureItems,
  networkListeners,
  listInterfaces: jest.fn(),
  intentLauncher: { startActivity: jest.fn() },
  navigationBar: { setHidden: jest.fn() },
  decodeBase64: jest.fn((text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer),
};

Object.assign(NativeModules, {
  TcpSockets: native.tcp,
  UdpSockets: native.udp,
  RNZeroconf: native.zeroconf,
  QuickBase64: { base64ToArrayBuffer: native.decodeBase64 },
});

const expoModules: Record<string, object> = {
  ExpoCrypto: nativeCrypto,
  ExpoCryptoAES: nativeAes,
  ExpoIntentLauncher: native.intentLauncher,
  ExpoNavigationBar: native.navigationBar,
  ExpoNetwork: {
    addListener: (_name: string, listener: () => void) => {
      networkListeners.add(listener);
      return { remove: () => networkListeners.delete(listener) };
    },
  },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when-unlocked-this-device-only',
    getValueWithKeyAsync: async (key: string) => secureItems.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value: string, key: string, options: object) =>
      void secureItems.set(key, { value, options }),
  },
  LocalNetwork: { listInterfaces: native.listInterfaces },
  VideoDecoder: native.decoder,
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;
expoModulesCore.requireNativeModule = (name: string) =>
  expoModules[name] ?? requirePresetModule(name);

/** Runs the native events that are due, and the events that those cause. */
export function flushEvents() {
  return jest.advanceTimersByTimeAsync(20);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  // react-native-udp logs each bind and close in development builds.
  jest.spyOn(console, 'log').mockImplementation();
  native.network = new MemoryNetwork();
  native.tcp.reset(native.network.createSockets(TABLET_ADDRESS));
  native.udp.reset(native.network, TABLET_ADDRESS);
  native.zeroconf.reset();
  native.decoder.reset();
  native.decodeBase64.mockClear();
  native.listInterfaces.mockResolvedValue([WIFI_INTERFACE]);
  secureItems.clear();
});

afterEach(() => void jest.clearAllTimers());
