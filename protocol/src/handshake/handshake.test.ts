import fc from 'fast-check';

import { IdleConnections } from '../connection/IdleConnections';
import { encodeRecord, RecordType } from '../connection/records';
import { SessionError } from '../endReasons';
import {
  connectPeers,
  createComputerIdentity,
  createStreamPair,
  createTabletIdentity,
  runComputer,
  runTablet,
  testCrypto,
} from '../testing/streams';
import { HANDSHAKE_TIMEOUT_MS } from '../timeouts';
import { refuseConnection } from './exchange';
import { computeFingerprint, deriveKeyPair } from './keys';

const OTHER_FINGERPRINT = 'ab'.repeat(32);

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('a completed handshake', () => {
  it('gives both sides the same six-digit code', async () => {
    const { computer, tablet } = await connectPeers();
    expect(computer.pairingCode).toMatch(/^\d{6}$/);
    expect(tablet.pairingCode).toBe(computer.pairingCode);
  });

  it('identifies the computer to the tablet', async () => {
    const { keyPair, ...fields } = createComputerIdentity();
    const { tablet } = await connectPeers({
      computerOptions: { identity: { ...fields, keyPair } },
    });
    expect(tablet.computer).toEqual({
      ...fields,
      fingerprint: await computeFingerprint(keyPair.publicKey, testCrypto),
    });
  });

  it('identifies the tablet to the computer', async () => {
    const { keyPair, ...fields } = createTabletIdentity();
    const { computer } = await connectPeers({ tabletIdentity: { ...fields, keyPair } });
    expect(computer.tablet).toEqual({
      ...fields,
      fingerprint: await computeFingerprint(keyPair.publicKey, testCrypto),
    });
  });

  it('tells each side whether the other trusts it', async () => {
    const { computer, tablet } = await connectPeers({ trustsComputer: true });
    expect([computer.isTrustedByPeer, tablet.isTrustedByPeer]).toEqual([true, false]);
  });

  it('removes escape sequences and direction overrides from a name', async () => {
    const identity = createComputerIdentity({ name: '\u001b[2JOffice\u202e PC' });
    const { tablet } = await connectPeers({ computerOptions: { identity } });
    expect(tablet.computer.name).toBe('[2JOffice PC');
  });

  it('begins with the version and a 32-byte ephemeral key', async () => {
    const [firstRecord] = (await connectPeers()).computerStream.writes;
    expect([...firstRecord.subarray(0, 6)]).toEqual([
      ...[0x01], // type: handshake
      ...[0x00, 0x00, 0x00, 0x21], // length: 33
      ...[0x01], // protocol version
    ]);
  });
});

describe('a relay in the middle', () => {
  it('produces different codes on the two screens', async () => {
    // Even with the same ids, names and nonces on both of its connections, it has only its own keys.
    vi.spyOn(testCrypto, 'getRandomBytes').mockImplementation((byteCount) =>
      new Uint8Array(byteCount).fill(7),
    );
    const relayKeys = { keyPair: deriveKeyPair(new Uint8Array(32).fill(3)) };
    const computerSide = await connectPeers({
      computerOptions: {
        identity: createComputerIdentity({ keyPair: deriveKeyPair(new Uint8Array(32).fill(1)) }),
      },
      tabletIdentity: createTabletIdentity(relayKeys),
    });
    const tabletSide = await connectPeers({
      computerOptions: { identity: createComputerIdentity(relayKeys) },
      tabletIdentity: createTabletIdentity({ keyPair: deriveKeyPair(new Uint8Array(32).fill(2)) }),
    });
    expect(computerSide.computer.pairingCode).not.toBe(tabletSide.tablet.pairingCode);
  });
});

describe('an automatic handshake', () => {
  it('fails for another key before the computer identifies itself', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    runTablet(tabletStream).catch(() => undefined);
    const handshake = runComputer(computerStream, {
      isTrusted: () => true,
      requiredFingerprint: OTHER_FINGERPRINT,
    });
    await expect(handshake).rejects.toMatchObject({ reason: 'not-trusted' });
    expect(computerStream.writes).toHaveLength(1);
  });

  it('fails when the tablet does not trust the computer', async () => {
    const tabletIdentity = createTabletIdentity();
    const requiredFingerprint = await computeFingerprint(
      tabletIdentity.keyPair.publicKey,
      testCrypto,
    );
    const handshake = connectPeers({
      tabletIdentity,
      computerOptions: { isTrusted: () => true, requiredFingerprint },
    });
    await expect(handshake).rejects.toMatchObject({ reason: 'not-trusted' });
  });
});

describe("the computer's handshake", () => {
  it('ends on a nonce that does not match the commitment', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    void runTablet(tabletStream).then(({ connection }) =>
      connection.send({ type: 'pairingNonce', nonce: '00'.repeat(32), isPeerTrusted: false }),
    );
    await expect(runComputer(computerStream)).rejects.toThrow('does not match nonceCommitment');
  });

  it('reports a refusal', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    void new IdleConnections()
      .readFirstRecord(tabletStream)
      .then(({ socket }) => refuseConnection(socket, 'busy'));
    await expect(runComputer(computerStream)).rejects.toMatchObject({ reason: 'busy' });
  });

  it('reports an end in place of the nonce', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    void runTablet(tabletStream).then(({ connection }) => connection.close('busy'));
    await expect(runComputer(computerStream)).rejects.toMatchObject({ reason: 'busy' });
  });

  it('times out when the tablet is silent', async () => {
    const failure = runComputer(createStreamPair().computerStream).catch((error) => error);
    await vi.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS);
    expect(await failure).toMatchObject({ reason: 'handshake-timeout' });
  });

  it('rejects a random reply with a SessionError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (payload) => {
        const { computerStream, tabletStream } = createStreamPair();
        const handshake = runComputer(computerStream);
        tabletStream.write(encodeRecord({ type: RecordType.handshake, payload }));
        await expect(handshake).rejects.toBeInstanceOf(SessionError);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe("the tablet's handshake", () => {
  it('refuses another protocol version in plain text', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    const failure = runTablet(tabletStream).catch((error) => error);
    computerStream.write(encodeRecord({ type: RecordType.handshake, payload: Uint8Array.of(2) }));
    await failure;
    expect(Buffer.concat(tabletStream.writes).toString('latin1')).toBe(
      '\x04\x00\x00\x00\x13unsupported-version',
    );
  });

  it('rejects a random third message with a SessionError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (payload) => {
        const { computerStream, tabletStream } = createStreamPair();
        const handshake = runTablet(tabletStream);
        const firstPayload = Uint8Array.of(1, ...createComputerIdentity().keyPair.publicKey);
        computerStream.write(encodeRecord({ type: RecordType.handshake, payload: firstPayload }));
        computerStream.write(encodeRecord({ type: RecordType.handshake, payload }));
        await expect(handshake).rejects.toBeInstanceOf(SessionError);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
