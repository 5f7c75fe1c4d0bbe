/**
 * Everything that the tablet's logic needs from a platform. An entry point supplies one
 * implementation of each interface; src/services holds the device's.
 */
import type {
  ByteStream,
  Codec,
  HandshakeCrypto,
  KeyValueStore,
  Refusal,
  ResolvedService,
  ResponderResult,
  Size,
  Subnet,
  TabletIdentity,
  TxtRecord,
} from '@outboard/protocol';

export type Unsubscribe = () => void;

export interface Advertisement {
  instanceName: string;
  port: number;
  txt: TxtRecord;
}

export type DiscoveryError = 'permission-denied' | 'failed';

export interface DiscoveryListener {
  onResolve(service: ResolvedService): void;
  onRemove(instanceName: string): void;
  /** An error of browsing or of advertising. */
  onError(error: DiscoveryError): void;
}

/** DNS-SD: advertises TABLET_SERVICE_TYPE and browses for COMPUTER_SERVICE_TYPE. */
export interface Discovery {
  /** May show the system prompt. An unanswered prompt can read as `denied`. Never rejects. */
  checkPermission(): Promise<'granted' | 'denied' | 'unknown'>;
  /** Replaces the current browse, and reports every service again. */
  startBrowsing(listener: DiscoveryListener): void;
  /** Replaces the current advertisement. */
  advertise(advertisement: Advertisement): void;
  /** Stops browsing and withdraws the advertisement. */
  stop(): void;
}

export interface Listener {
  port: number;
  /** Stops accepting. Open connections stay open. */
  close(): void;
}

/** IPv4 TCP. */
export interface TcpSockets {
  /** Rejects if `port` is in use. Port 0 selects a free one. */
  listen(port: number, onConnection: (stream: ByteStream) => void): Promise<Listener>;
  /** Rejects on a refusal, and after `timeoutMs`. */
  connect(address: string, port: number, timeoutMs: number): Promise<ByteStream>;
}

/** A computer that completed the handshake, with its connection for typed messages. */
export type ConnectRequest = ResponderResult;

export interface ControlChannelHandler {
  getIdentity(): TabletIdentity;
  isAddressAllowed(address: string): boolean;
  /** Asked at a connection's first record, before any key operation. */
  getRefusal(): Refusal | null;
  /** Starts a session and returns true, or closes the request's connection and returns false. */
  admitRequest(request: ConnectRequest): boolean;
}

/** Authenticated connections to computers. See createControlChannel. */
export interface ControlChannel {
  listen(handler: ControlChannelHandler): Promise<Listener>;
  /** Connects and closes. Resolves to whether the connection opened. */
  probeAddress(address: string, port: number): Promise<boolean>;
  /** Dials a computer and asks it to begin the handshake. Rejects with a SessionError. */
  requestStart(address: string, port: number, identity: TabletIdentity): Promise<ConnectRequest>;
}

export interface Endpoint {
  address: string;
  port: number;
}

export interface DatagramSocket {
  port: number;
  /** Ignores errors, as UDP does. Does nothing once closed. */
  send(datagram: Uint8Array, destination: Endpoint): void;
  close(): void;
}

/** IPv4 UDP. */
export interface UdpSockets {
  /** Binds a free port. The listener may keep `datagram`. */
  openSocket(onDatagram: (datagram: Uint8Array, source: Endpoint) => void): Promise<DatagramSocket>;
}

export interface DecoderCapability {
  codec: Codec;
  /** The largest size that the decoder sustains, up to the probed size and in its aspect ratio. */
  maxSize: Size;
  /** Both dimensions should be multiples of this; at least 2. */
  sizeAlignment: number;
}

export interface VideoFormat extends Size {
  codec: Codec;
}

export interface AccessUnit {
  /** Annex B. A keyframe includes its parameter sets. */
  data: Uint8Array;
  frameIndex: number;
  isKeyframe: boolean;
}

export interface DecoderListener {
  /**
   * The decoder has a surface and can continue only from a keyframe: once after `start`, as soon
   * as a surface exists, and again after a new surface, a reset or a dropped frame.
   */
  onKeyframeNeeded(): void;
  onFrameDecoded(frameIndex: number): void;
  /** The decoder failed. It starts again at the next keyframe. */
  onError(message: string): void;
}

/** Decodes to the VideoSurface component, without buffering. */
export interface VideoDecoder {
  /** Lists the hardware decoders. */
  probeCodecs(size: Size, fps: number): Promise<DecoderCapability[]>;
  /** Replaces the current stream and its listener. The last picture stays until the next. */
  start(format: VideoFormat, listener: DecoderListener): void;
  submitAccessUnit(accessUnit: AccessUnit): void;
  /** Releases the decoder and clears the picture. Idempotent. */
  stop(): void;
}

export interface SealedFrame {
  nonce: Uint8Array;
  associatedData: Uint8Array;
  /** The ciphertext followed by its 16-byte tag. */
  ciphertext: Uint8Array;
}

/** AES-256-GCM under one key. */
export interface FrameDecryptor {
  /** Rejects if authentication fails. */
  decrypt(frame: SealedFrame): Promise<Uint8Array>;
}

export interface Cryptography extends HandshakeCrypto {
  createUuid(): string;
  createFrameDecryptor(key: Uint8Array): Promise<FrameDecryptor>;
}

export interface NetworkInterface extends Subnet {
  type: 'wifi' | 'wired';
}

export interface LocalNetwork {
  /** The Wi-Fi and wired IPv4 interfaces. An empty list means offline. */
  listInterfaces(): Promise<NetworkInterface[]>;
  /** `onChange` means that the list may have changed. */
  subscribe(onChange: () => void): Unsubscribe;
}

/** `inactive` is a brief interruption, such as a system prompt or Control Center. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(onChange: (state: AppState) => void): Unsubscribe;
}

export interface TabletServices {
  discovery: Discovery;
  controlChannel: ControlChannel;
  udpSockets: UdpSockets;
  videoDecoder: VideoDecoder;
  crypto: Cryptography;
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
  localNetwork: LocalNetwork;
  lifecycle: AppLifecycle;
  /** The device model, such as "iPad Air". It begins the default display name. */
  modelName: string;
}
