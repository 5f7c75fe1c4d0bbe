import { native } from './testing/nativeModules';

import { cryptography } from './cryptography';

// Buffers, as the socket libraries emit them. OpenJDK and Node agree on this vector.
const KEY = Buffer.from(Array.from({ length: 32 }, (_, index) => index));
const FRAME = {
  nonce: Buffer.from(Array.from({ length: 12 }, (_, index) => index)),
  associatedData: Buffer.from('header'),
  ciphertext: Buffer.from('2170b776a0944d69e5e1ea72ed3799642abf014046', 'hex'),
};

it('decrypts a frame', async () => {
  const decryptor = await cryptography.createFrameDecryptor(KEY);
  expect(Buffer.from(await decryptor.decrypt(FRAME)).toString()).toBe('frame');
});

it('rejects a frame whose associated data changed', async () => {
  const decryptor = await cryptography.createFrameDecryptor(KEY);
  const decryption = decryptor.decrypt({ ...FRAME, associatedData: Buffer.from('Header') });
  await expect(decryption).rejects.toThrow('authenticate');
});

it('releases the native copy of a frame after success and after failure', async () => {
  const decryptor = await cryptography.createFrameDecryptor(KEY);
  await Promise.allSettled([
    decryptor.decrypt(FRAME),
    decryptor.decrypt({ ...FRAME, nonce: new Uint8Array(12) }),
  ]);
  expect(native.aes.retainedSealedData.size).toBe(0);
});

it('computes SHA-256', async () => {
  const digest = await cryptography.computeSha256(Buffer.from('abc'));
  expect(Buffer.from(digest).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('takes no random bytes from Math.random in a development build', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(cryptography.getRandomBytes(32)).not.toEqual(new Uint8Array(32));
});
