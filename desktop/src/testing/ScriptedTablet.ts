import { randomUUID } from 'node:crypto';

import {
  computeFingerprint,
  encodeRecord,
  encodeTabletTxt,
  generateKeyPair,
  getInstanceName,
  IdleConnections,
  PING_INTERVAL_MS,
  refuseConnection,
  respondToHandshake,
  START_RECORD,
} from '@outboard/protocol';

import { connectTcp, listenTcp } from '../network/tcp';
import { nodeCrypto } from '../nodeCrypto';
import { waitUntil } from './time';

export const NATIVE_SIZE = { width: 320, height: 240 };
export const HALF_SIZE = { width: 160, height: 120 };

export function createOffer(overrides = {}) {
  return {
    type: 'offer',
    offerIndex: 0,
    codecs: [{ codec: 'h264', maxSize: { width: 4096, height: 4096 } }],
    transports: ['tcp'],
    nativeSize: NATIVE_SIZE,
    halfSize: HALF_SIZE,
    maxFps: 60,
    rtpPort: null,
    ...overrides,
  };
}

/** The tablet's end of one connection. It pings, offers once both accept, and requests video. */
class ScriptedConnection {
  messages = [];
  frames = [];
  endReason = null;
  hasAccepted = false;
  pingTimer = setInterval(() => this.send({ type: 'ping', tabletTimeMs: 0 }), PING_INTERVAL_MS);

  constructor(
    public handshake,
    private stream,
    private offer,
  ) {
    handshake.connection.setListener({
      onMessage: (message) => {
        this.messages.push(message);
        if (message.type === 'accept') this.sendOfferIfPaired();
        if (message.type === 'answer') this.send({ type: 'keyframeRequest', ssrc: message.ssrc });
      },
      onFrame: (frame) => this.frames.push(frame),
      onClose: (reason) => {
        this.endReason = reason;
        this.stopPinging();
      },
    });
  }

  listMessages(type) {
    return this.messages.filter((message) => message.type === type);
  }

  get answers() {
    return this.listMessages('answer');
  }

  send(message) {
    this.handshake.connection.send(message);
  }

  /** Resolves once the companion has handled every message sent so far. */
  async flush() {
    const tabletTimeMs = this.messages.length + 1;
    this.send({ type: 'ping', tabletTimeMs });
    await waitUntil(() =>
      this.listMessages('pong').some((pong) => pong.tabletTimeMs === tabletTimeMs),
    );
  }

  /** Resolves to the answer at `index`, once it has arrived. */
  waitForAnswer(index, options) {
    return waitUntil(() => this.answers[index], options);
  }

  waitForEnd(options) {
    return waitUntil(() => this.endReason, options);
  }

  accept() {
    this.hasAccepted = true;
    this.send({ type: 'accept' });
    this.sendOfferIfPaired();
  }

  stopPinging() {
    clearInterval(this.pingTimer);
  }

  end(reason) {
    this.stopPinging();
    this.handshake.connection.close(reason);
  }

  /** Closes the socket without an `end` message, as a killed app does. */
  drop() {
    this.stopPinging();
    this.stream.close();
  }

  private sendOfferIfPaired() {
    const isPaired = this.hasAccepted && this.listMessages('accept').length > 0;
    if (isPaired && this.offer) this.send(this.offer);
  }
}

/** A tablet on a loopback port. Its public fields script the next connection. */
export class ScriptedTablet {
  trustsComputer = true;
  acceptsAtOnce = true;
  /** Null sends no offer. */
  offer = createOffer();
  /** When set, answers the first record. */
  refusal = null;

  connections = [];
  /** Counts the connections that sent a record, and so excludes probes. */
  attemptCount = 0;
  identity;
  fingerprint;
  port;
  private listener;
  private idleConnections = new IdleConnections();

  static async start({ name = 'Studio iPad', id = randomUUID() } = {}) {
    const tablet = new ScriptedTablet();
    tablet.identity = { id, name, keyPair: generateKeyPair(nodeCrypto) };
    tablet.fingerprint = await computeFingerprint(tablet.identity.keyPair.publicKey, nodeCrypto);
    await tablet.listen(0);
    return tablet;
  }

  get address() {
    return `127.0.0.1:${this.port}`;
  }

  /** The latest connection. */
  get connection() {
    return this.connections.at(-1);
  }

  /** The tablet as mDNS resolves it. */
  getService({ launchId = 'first', addresses = ['127.0.0.1'] } = {}) {
    const { id, name } = this.identity;
    const txt = encodeTabletTxt({ id, name, codecs: ['h264'], screenSize: NATIVE_SIZE, launchId });
    return { instanceName: getInstanceName(id), addresses, port: this.port, txt };
  }

  async listen(port) {
    this.listener = await listenTcp('127.0.0.1', port, (stream) => {
      this.serveConnection(stream).catch(() => undefined);
    });
    this.port = this.listener.port;
  }

  /** Dials the companion and sends a start record. Rejects with the handshake's SessionError. */
  async requestStart(controlPort, record = START_RECORD) {
    const stream = await connectTcp('127.0.0.1', controlPort, 5_000);
    stream.write(encodeRecord(record));
    return this.serveConnection(stream);
  }

  /** Closes every socket without an `end` message. */
  kill() {
    this.listener.close();
    this.idleConnections.closeAll();
    for (const connection of this.connections) connection.drop();
  }

  private async serveConnection(stream) {
    const opened = await this.idleConnections.readFirstRecord(stream);
    if (!opened) return null;
    this.attemptCount += 1;
    if (this.refusal) return refuseConnection(opened.socket, this.refusal);

    const handshake = await respondToHandshake(opened, this.identity, nodeCrypto);
    handshake.revealNonce(this.trustsComputer);
    const connection = new ScriptedConnection(handshake, stream, this.offer);
    this.connections.push(connection);
    if (this.acceptsAtOnce) connection.accept();
    return connection;
  }
}
