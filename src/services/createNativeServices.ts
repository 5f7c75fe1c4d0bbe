import { VideoSurfaceView } from '@modules/video-decoder';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';

import { createControlChannel } from '@/domain/session/createControlChannel';
import type { Services } from '@/providers/services';

import { cryptography } from './cryptography';
import { lifecycle } from './lifecycle';
import { localNetwork } from './localNetwork';
import { secureStorage } from './secureStorage';
import { openSystemSettings, setImmersive, setKeepAwake } from './systemUi';
import { tcpSockets } from './tcpSockets';
import { udpSockets } from './udpSockets';
import { createVideoDecoder } from './videoDecoder';
import { ZeroconfDiscovery } from './ZeroconfDiscovery';

export function createNativeServices(): Services {
  return {
    discovery: new ZeroconfDiscovery(),
    controlChannel: createControlChannel(tcpSockets, cryptography),
    udpSockets,
    videoDecoder: createVideoDecoder(),
    crypto: cryptography,
    storage: AsyncStorage,
    secureStorage,
    localNetwork,
    lifecycle,
    modelName: modelName ?? 'Tablet',
    VideoSurface: VideoSurfaceView,
    setKeepAwake,
    setImmersive,
    openSystemSettings,
  };
}
