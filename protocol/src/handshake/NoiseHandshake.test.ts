import ReferenceCipher from 'noise-handshake/cipher.js';
import ReferenceHandshake from 'noise-handshake';

import { testCrypto } from '../testing/streams';
import { generateKeyPair } from './keys';
import { NoiseHandshake } from './NoiseHandshake';

const PROLOGUE = Buffer.from('outboard/1');
const PAYLOADS = ['first', 'second', 'third'];

function createHandshake(isInitiator, staticKeys = generateKeyPair(testCrypto)) {
  return new NoiseHandshake({
    isInitiator,
    prologue: PROLOGUE,
    staticKeys,
    ephemeralKeys: generateKeyPair(testCrypto),
  });
}

function runAgainstReference(isInitiator) {
  const staticKeys = generateKeyPair(testCrypto);
  const handshake = createHandshake(isInitiator, staticKeys);
  const reference = new ReferenceHandshake('XX', !isInitiator);
  reference.initialise(PROLOGUE);
  const receivedPayloads = PAYLOADS.map((payload, index) => {
    const isOurTurn = (index % 2 === 0) === isInitiator;
    const received = isOurTurn
      ? reference.recv(Buffer.from(handshake.writeMessage(Buffer.from(payload))))
      : handshake.readMessage(reference.send(Buffer.from(payload)));
    return Buffer.from(received).toString();
  });
  return { handshake, reference, staticKeys, receivedPayloads };
}

describe.each([
  ['initiator', true],
  ['responder', false],
])('NoiseHandshake as the %s, against noise-handshake', (_role, isInitiator) => {
  it('exchanges the three payloads', () => {
    expect(runAgainstReference(isInitiator).receivedPayloads).toEqual(PAYLOADS);
  });

  it('exchanges the static keys', () => {
    const { handshake, reference, staticKeys } = runAgainstReference(isInitiator);
    expect([...handshake.remoteStaticKey]).toEqual([...reference.s.publicKey]);
    expect([...reference.rs]).toEqual([...staticKeys.publicKey]);
  });

  it('encrypts transport messages that the reference decrypts', () => {
    const { handshake, reference } = runAgainstReference(isInitiator);
    const { sender } = handshake.splitCiphers();
    const receiver = new ReferenceCipher(reference.rx);
    const decrypted = PAYLOADS.map((text) =>
      receiver.decrypt(Buffer.from(sender.encrypt(Buffer.from(text)))),
    );
    expect(decrypted.map(String)).toEqual(PAYLOADS);
  });

  it('decrypts transport messages that the reference encrypts', () => {
    const { handshake, reference } = runAgainstReference(isInitiator);
    const { receiver } = handshake.splitCiphers();
    const sender = new ReferenceCipher(reference.tx);
    const decrypted = PAYLOADS.map((text) =>
      Buffer.from(receiver.decrypt(sender.encrypt(Buffer.from(text)))),
    );
    expect(decrypted.map(String)).toEqual(PAYLOADS);
  });
});

describe('NoiseHandshake', () => {
  it('rejects an all-zero ephemeral key', () => {
    const responder = createHandshake(false);
    responder.readMessage(new Uint8Array(32));
    expect(() => responder.writeMessage(new Uint8Array(0))).toThrow(/invalid/);
  });

  it('rejects a truncated message', () => {
    expect(() => createHandshake(false).readMessage(new Uint8Array(31))).toThrow(
      'expected at least 32',
    );
  });
});
