import {
  alignSize,
  type Answer,
  type Codec,
  CODECS,
  fitSize,
  isSizeWithin,
  type Offer,
  type Size,
  type Transport,
} from '@outboard/protocol';

import type { DecoderCapability } from '../services';
import type { Settings } from '../settings';

/** Above this median round trip a NACK repairs a frame too late, so Auto prefers TCP. */
const GOOD_ROUND_TRIP_MS = 50;

/** Returns the codecs that the setting and the computer allow, H.265 first. */
export function listAllowedCodecs(
  preference: Settings['preferredCodec'],
  computerCodecs: readonly Codec[],
): Codec[] {
  return CODECS.filter(
    (codec) => (preference === 'auto' || preference === codec) && computerCodecs.includes(codec),
  );
}

/** Returns the transports that the setting allows, in preference order. */
export function listAllowedTransports(
  preference: Settings['preferredTransport'],
  roundTripMs: number,
): Transport[] {
  if (preference !== 'auto') return [preference];
  return roundTripMs <= GOOD_ROUND_TRIP_MS ? ['rtp', 'tcp'] : ['tcp', 'rtp'];
}

export interface OfferInput extends Pick<
  Offer,
  'offerIndex' | 'transports' | 'maxFps' | 'rtpPort'
> {
  allowedCodecs: readonly Codec[];
  decoders: readonly DecoderCapability[];
  screenSize: Size;
}

/** The offer's `codecs` is empty when no allowed codec has a decoder. */
export function createOffer({ allowedCodecs, decoders, screenSize, ...fields }: OfferInput): Offer {
  const offeredDecoders = allowedCodecs.flatMap(
    (codec) => decoders.find((decoder) => decoder.codec === codec) ?? [],
  );
  const alignment = Math.max(2, ...offeredDecoders.map((decoder) => decoder.sizeAlignment));
  const nativeSize = alignSize(screenSize);
  return {
    type: 'offer',
    ...fields,
    codecs: offeredDecoders.map(({ codec, maxSize }) => ({
      codec,
      maxSize: fitSize(maxSize, nativeSize),
    })),
    nativeSize,
    halfSize: alignSize({ width: nativeSize.width / 2, height: nativeSize.height / 2 }, alignment),
  };
}

/** Whether `answer` chooses only from what `offer` lists. */
export function isAnswerWithinOffer(answer: Answer, offer: Offer): boolean {
  const offeredCodec = offer.codecs.find(({ codec }) => codec === answer.codec);
  return (
    offeredCodec !== undefined &&
    isSizeWithin(answer, offeredCodec.maxSize) &&
    offer.transports.includes(answer.transport) &&
    answer.fps <= offer.maxFps
  );
}
