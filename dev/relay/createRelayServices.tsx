import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createControlChannel } from '@/domain/session/createControlChannel';
import type { Services, VideoSurfaceProps } from '@/providers/services';

import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeLocalNetwork, LOOPBACK_INTERFACE } from '../fakes/FakeLocalNetwork';
import { portableCrypto } from '../fakes/portableCrypto';
import { createRelayDiscovery, relayTcpSockets, relayUdpSockets } from './relaySockets';
import { WebCodecsDecoder } from './WebCodecsDecoder';

const CANVAS_STYLE = { width: '100%', height: '100%' };

/** The services of the browser preview, which `npm run dev` connects to a real companion. */
export function createRelayServices(): Services {
  const videoDecoder = new WebCodecsDecoder();
  const setCanvas = (canvas: HTMLCanvasElement | null): void => videoDecoder.setCanvas(canvas);

  function VideoSurface({ style }: VideoSurfaceProps): ReactElement {
    return (
      <View style={style}>
        <canvas ref={setCanvas} style={CANVAS_STYLE} />
      </View>
    );
  }

  return {
    discovery: createRelayDiscovery(),
    controlChannel: createControlChannel(relayTcpSockets, portableCrypto),
    udpSockets: relayUdpSockets,
    videoDecoder,
    crypto: portableCrypto,
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    localNetwork: new FakeLocalNetwork([LOOPBACK_INTERFACE]),
    // Always active: switching to the companion's tab must not end the session.
    lifecycle: new FakeLifecycle(),
    modelName: 'Preview',
    VideoSurface,
    setKeepAwake: () => undefined,
    setImmersive: () => undefined,
    openSystemSettings: () => undefined,
  };
}
