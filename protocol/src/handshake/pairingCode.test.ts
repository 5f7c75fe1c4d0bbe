import { testCrypto } from '../testing/streams';
import { computePairingCode } from './pairingCode';

const INPUT = {
  computerPublicKey: new Uint8Array(32).fill(1),
  tabletPublicKey: new Uint8Array(32).fill(2),
  computerNonce: new Uint8Array(32).fill(3),
  tabletNonce: new Uint8Array(32).fill(4),
};

describe('computePairingCode', () => {
  it('takes the first four bytes of the hash of both keys and both nonces, modulo 10^6', async () => {
    // The SHA-256 of the 128 bytes begins 0xfefe0b60, which is 4,278,061,920.
    expect(await computePairingCode(INPUT, testCrypto)).toBe('061920');
  });

  it('pads a small value to six digits', async () => {
    const crypto = { ...testCrypto, computeSha256: async () => Uint8Array.of(0, 0, 0, 42) };
    expect(await computePairingCode(INPUT, crypto)).toBe('000042');
  });
});
