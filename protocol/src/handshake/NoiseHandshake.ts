import { x25519 } from '@noble/curves/ed25519.js';
import { blake2b } from '@noble/hashes/blake2.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { encodeText } from '../text';
import { CipherState, TAG_BYTES } from './CipherState';
import { KEY_BYTES, type KeyPair } from './keys';

const PROTOCOL_NAME = 'Noise_XX_25519_ChaChaPoly_BLAKE2b';
const HASH_BYTES = 64;

type Token = 'e' | 's' | 'ee' | 'es' | 'se';

/** The XX pattern of the Noise specification, revision 34, section 7.5. */
const MESSAGE_PATTERNS: Token[][] = [['e'], ['e', 'ee', 's', 'es'], ['s', 'se']];

export interface NoiseOptions {
  isInitiator: boolean;
  prologue: Uint8Array;
  staticKeys: KeyPair;
  ephemeralKeys: KeyPair;
}

export interface TransportCiphers {
  sender: CipherState;
  receiver: CipherState;
}

/** One side of a Noise XX handshake. Its methods throw on a message that does not authenticate. */
export class NoiseHandshake {
  /** Empty until the message that carries it has been read. */
  remoteStaticKey: Uint8Array = new Uint8Array(0);

  private remoteEphemeralKey: Uint8Array = new Uint8Array(0);
  private readonly remainingPatterns = [...MESSAGE_PATTERNS];
  private hash: Uint8Array = new Uint8Array(HASH_BYTES);
  private chainingKey: Uint8Array;
  private cipher: CipherState | null = null;

  constructor(private readonly options: NoiseOptions) {
    this.hash.set(encodeText(PROTOCOL_NAME));
    this.chainingKey = this.hash;
    this.mixHash(options.prologue);
  }

  writeMessage(payload: Uint8Array): Uint8Array {
    const parts: Uint8Array[] = [];
    for (const token of this.takePattern()) {
      if (token === 'e') {
        parts.push(this.options.ephemeralKeys.publicKey);
        this.mixHash(this.options.ephemeralKeys.publicKey);
      } else if (token === 's') {
        parts.push(this.encryptAndHash(this.options.staticKeys.publicKey));
      } else {
        this.mixSharedSecret(token);
      }
    }
    return concatBytes(...parts, this.encryptAndHash(payload));
  }

  /** Returns the message's payload. */
  readMessage(message: Uint8Array): Uint8Array {
    let offset = 0;
    const readBytes = (byteCount: number): Uint8Array => {
      offset += byteCount;
      if (offset > message.length) {
        throw new Error(`Noise message has ${message.length} bytes; expected at least ${offset}`);
      }
      return message.subarray(offset - byteCount, offset);
    };
    for (const token of this.takePattern()) {
      if (token === 'e') {
        this.remoteEphemeralKey = readBytes(KEY_BYTES);
        this.mixHash(this.remoteEphemeralKey);
      } else if (token === 's') {
        this.remoteStaticKey = this.decryptAndHash(readBytes(KEY_BYTES + TAG_BYTES));
      } else {
        this.mixSharedSecret(token);
      }
    }
    return this.decryptAndHash(message.subarray(offset));
  }

  /** Noise's Split(), after the third message. */
  splitCiphers(): TransportCiphers {
    const [initiatorKey, responderKey] = this.deriveKeys(new Uint8Array(0));
    const initiator = new CipherState(initiatorKey.subarray(0, KEY_BYTES));
    const responder = new CipherState(responderKey.subarray(0, KEY_BYTES));
    return this.options.isInitiator
      ? { sender: initiator, receiver: responder }
      : { sender: responder, receiver: initiator };
  }

  private takePattern(): Token[] {
    const pattern = this.remainingPatterns.shift();
    if (!pattern) throw new Error('Noise handshake is already complete');
    return pattern;
  }

  /** The token's first letter names the initiator's key, and its second the responder's. */
  private mixSharedSecret(token: 'ee' | 'es' | 'se'): void {
    const { isInitiator, ephemeralKeys, staticKeys } = this.options;
    const localKeys = token[isInitiator ? 0 : 1] === 'e' ? ephemeralKeys : staticKeys;
    const remoteKey =
      token[isInitiator ? 1 : 0] === 'e' ? this.remoteEphemeralKey : this.remoteStaticKey;
    // getSharedSecret throws on a low-order remoteKey.
    const [chainingKey, cipherKey] = this.deriveKeys(
      x25519.getSharedSecret(localKeys.privateKey, remoteKey),
    );
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(cipherKey.subarray(0, KEY_BYTES));
  }

  private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const output = hkdf(blake2b, keyMaterial, this.chainingKey, undefined, 2 * HASH_BYTES);
    return [output.slice(0, HASH_BYTES), output.slice(HASH_BYTES)];
  }

  private mixHash(data: Uint8Array): void {
    this.hash = blake2b(concatBytes(this.hash, data));
  }

  private encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher ? this.cipher.encrypt(plaintext, this.hash) : plaintext;
    this.mixHash(ciphertext);
    return ciphertext;
  }

  private decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.cipher ? this.cipher.decrypt(ciphertext, this.hash) : ciphertext;
    this.mixHash(ciphertext);
    return plaintext;
  }
}
