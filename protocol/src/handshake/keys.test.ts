import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { deriveKeyPair } from './keys';

it('derives the public key of the test vector in RFC 7748, section 6.1', () => {
  const privateKey = '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a';
  expect(bytesToHex(deriveKeyPair(hexToBytes(privateKey)).publicKey)).toBe(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  );
});
