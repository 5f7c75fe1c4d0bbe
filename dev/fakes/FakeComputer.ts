import {
  type ByteStream,
  type ComputerIdentity,
  computeFingerprint,
  DEFAULT_COMPUTER_PORT,
  DEFAULT_TABLET_PORT,
  encodeComputerTxt,
  generateKeyPair,
  getInstanceName,
  IdleConnections,
  RecordSocket,
} from '@outboard/protocol';

import type { Listener, TcpSockets, UdpSockets } from '@/domain/services';

import type { FakeServices } from './createFakeServices';
import { FakeConnection, type FakeConnectionScript } from './FakeConnection';
import { WIFI_INTERFACE } from './FakeLocalNetwork';
import { portableCrypto } from './portableCrypto';

const DIAL_TIMEOUT_MS = 5_000;

export type FakeComputerOptions = Partial<
  ComputerIdentity & FakeConnectionScript & { address: string }
>;

let nextHostNumber = 0;

/** A scripted companion on the fake network. It runs the real handshake. */
export class FakeComputer {
  readonly identity: ComputerIdentity;
  readonly address: string;
  /** The latest connection, whichever side dialled. */
  connection: FakeConnection | null = null;

  private readonly sockets: TcpSockets & UdpSockets;
  private listener: Listener | null = null;

  constructor(
    private readonly services: Pick<FakeServices, 'network' | 'discovery'>,
    private readonly options: FakeComputerOptions = {},
  ) {
    this.identity = {
      id: options.id ?? portableCrypto.createUuid(),
      name: options.name ?? 'MacBook Pro',
      os: options.os ?? 'mac',
      codecs: options.codecs ?? ['h265', 'h264'],
      keyPair: options.keyPair ?? generateKeyPair(portableCrypto),
    };
    this.address = options.address ?? `192.168.1.${100 + (nextHostNumber++ % 150)}`;
    this.sockets = services.network.createSockets(this.address);
  }

  getFingerprint(): Promise<string> {
    return computeFingerprint(this.identity.keyPair.publicKey, portableCrypto);
  }

  /** Advertises, and begins the handshake when the tablet dials and asks for it. */
  async startAdvertising(): Promise<void> {
    this.listener = await this.sockets.listen(
      DEFAULT_COMPUTER_PORT,
      (stream) => void this.acceptStart(stream),
    );
    this.services.discovery.addService({
      instanceName: getInstanceName(this.identity.id),
      addresses: [this.address],
      port: DEFAULT_COMPUTER_PORT,
      txt: encodeComputerTxt(this.identity),
    });
  }

  /** By default it vanishes without an mDNS goodbye, as a crashed computer does. */
  stopAdvertising(options = { sendsGoodbye: false }): void {
    this.listener?.close();
    this.services.discovery.removeService(getInstanceName(this.identity.id), options);
  }

  /** Sends a connect request. Resolves when the handshake completes or fails. */
  async connect(script: Partial<FakeConnectionScript> = {}): Promise<FakeConnection> {
    const port = this.services.discovery.advertisement?.port ?? DEFAULT_TABLET_PORT;
    const stream = await this.sockets.connect(WIFI_INTERFACE.address, port, DIAL_TIMEOUT_MS);
    return this.openConnection(new RecordSocket(stream), script);
  }

  private async acceptStart(stream: ByteStream): Promise<void> {
    const opened = await new IdleConnections().readFirstRecord(stream);
    if (opened) await this.openConnection(opened.socket, {});
  }

  private async openConnection(
    socket: RecordSocket,
    script: Partial<FakeConnectionScript>,
  ): Promise<FakeConnection> {
    const connection = new FakeConnection(this.identity, this.sockets, {
      ...this.options,
      ...script,
    });
    this.connection = connection;
    await connection.open(socket);
    return connection;
  }
}
