import { createOffer, HALF_SIZE } from '../testing/ScriptedTablet';
import { chooseFormat, computeStreamSize } from './negotiation';

const UNLIMITED_SIZE = { width: 8_192, height: 8_192 };
const BOTH_CODECS = ['h265', 'h264'].map((codec) => ({ codec, maxSize: UNLIMITED_SIZE }));

describe('chooseFormat', () => {
  it('follows the order of the tablet, not of the computer', () => {
    const offer = createOffer({ codecs: BOTH_CODECS, transports: ['rtp', 'tcp'], rtpPort: 5_004 });

    expect(chooseFormat(offer, ['h264', 'h265'], 'native')).toMatchObject({
      codec: 'h265',
      transport: 'rtp',
    });
  });

  it('skips a codec that the computer cannot encode', () => {
    const offer = createOffer({ codecs: BOTH_CODECS });

    expect(chooseFormat(offer, ['h264'], 'native').codec).toBe('h264');
  });

  it('skips RTP when the offer has no port', () => {
    const offer = createOffer({ transports: ['rtp', 'tcp'], rtpPort: null });

    expect(chooseFormat(offer, ['h264'], 'native').transport).toBe('tcp');
  });

  it('takes the half size and the frame rate from the offer', () => {
    expect(chooseFormat(createOffer({ maxFps: 30 }), ['h264'], 'half')).toMatchObject({
      tabletSize: HALF_SIZE,
      fps: 30,
    });
  });

  it('rejects an offer without a usable transport', () => {
    expect(() => chooseFormat(createOffer({ transports: [] }), ['h264'], 'native')).toThrow(
      expect.objectContaining({ reason: 'protocol-error' }),
    );
  });
});

describe('computeStreamSize', () => {
  const tabletSize = { width: 2_360, height: 1_640 };

  it.each([
    ['keeps the size of the tablet', [2_360, 1_640], [2_360, 1_640]],
    ['makes an odd source even, and does not enlarge it', [1_365, 767], [1_364, 766]],
    ['scales an ultrawide source down', [5_120, 1_440], [2_360, 664]],
  ])('%s', (_name, [width, height], expected) => {
    const size = computeStreamSize({ width, height }, { tabletSize, maxSize: UNLIMITED_SIZE });

    expect([size.width, size.height]).toEqual(expected);
  });

  it('stays within what the decoder sustains', () => {
    const maxSize = { width: 1_554, height: 1_080 };

    expect(computeStreamSize(tabletSize, { tabletSize, maxSize })).toEqual(maxSize);
  });
});
