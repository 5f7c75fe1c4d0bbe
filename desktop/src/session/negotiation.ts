import {
  type Codec,
  fitSize,
  type Offer,
  SessionError,
  type Size,
  type Transport,
} from '@outboard/protocol';

import type { Resolution } from '../storage/formats';

export interface StreamFormat {
  codec: Codec;
  transport: Transport;
  fps: number;
  /** The tablet's native or half size. A virtual display has this size. */
  tabletSize: Size;
  /** The largest size that the tablet's decoder sustains. */
  maxSize: Size;
}

/** Takes the tablet's first codec and transport that this computer supports. */
export function chooseFormat(offer: Offer, codecs: Codec[], resolution: Resolution): StreamFormat {
  const decoder = offer.codecs.find(({ codec }) => codecs.includes(codec));
  if (!decoder) {
    throw new SessionError('no-common-codec', `Offer has none of [${codecs.join(', ')}]`);
  }
  const transport = offer.transports.find((name) => name === 'tcp' || offer.rtpPort !== null);
  if (!transport) throw new SessionError('protocol-error', 'Offer has no usable transport');

  const tabletSize = resolution === 'half' ? offer.halfSize : offer.nativeSize;
  return { ...decoder, transport, fps: offer.maxFps, tabletSize };
}

/** Scales `sourceSize` down to the tablet and its decoder, in its own aspect ratio. */
export function computeStreamSize(sourceSize: Size, { tabletSize, maxSize }: StreamFormat): Size {
  return fitSize(sourceSize, {
    width: Math.min(tabletSize.width, maxSize.width),
    height: Math.min(tabletSize.height, maxSize.height),
  });
}
