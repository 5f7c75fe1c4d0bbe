import {
  type Answer,
  type Codec,
  type EndReason,
  getEndReason,
  NEGOTIATION_TIMEOUT_MS,
  type Offer,
  SessionError,
  type Size,
  type Transport,
} from '@outboard/protocol';

import { IdleTimer } from '../IdleTimer';
import type { VideoDecoder } from '../services';
import type { Settings } from '../settings';
import type { ClockSync } from './ClockSync';
import {
  createOffer,
  isAnswerWithinOffer,
  listAllowedCodecs,
  listAllowedTransports,
} from './negotiation';

export interface NegotiatorOptions {
  settings: Settings;
  computerCodecs: readonly Codec[];
  decoder: VideoDecoder;
  clock: ClockSync;
  /** Resolves to null when no UDP port can be bound. */
  getRtpPort(): Promise<number | null>;
  getScreenSize(): Size;
  onOffer(offer: Offer): void;
  /** A valid answer to the latest offer. The computer may send several. */
  onAnswer(answer: Answer): void;
  onFailure(reason: EndReason): void;
}

/** Makes offers, checks their answers, and remembers the fallbacks of one session. */
export class Negotiator {
  private readonly answerTimer = new IdleTimer(NEGOTIATION_TIMEOUT_MS, () =>
    this.options.onFailure('negotiation-timeout'),
  );
  private readonly excluded = new Set<Codec | Transport>();
  private offerIndex = -1;
  /** Null while the offer at `offerIndex` is being prepared. */
  private offer: Offer | null = null;
  private isAnswered = false;
  private isClosed = false;

  constructor(private readonly options: NegotiatorOptions) {}

  /** Supersedes any earlier offer. */
  async sendOffer(): Promise<void> {
    this.offerIndex += 1;
    const { offerIndex } = this;
    const isCurrent = (): boolean => !this.isClosed && offerIndex === this.offerIndex;
    this.offer = null;
    this.isAnswered = false;
    this.answerTimer.restart();
    try {
      const offer = await this.prepareOffer(offerIndex);
      if (!isCurrent()) return;
      this.offer = offer;
      this.options.onOffer(offer);
    } catch (error) {
      if (isCurrent()) this.options.onFailure(getEndReason(error, 'decoder-failed'));
    }
  }

  handleAnswer(answer: Answer): void {
    if (answer.offerIndex < this.offerIndex) return;
    if (answer.offerIndex !== this.offer?.offerIndex || !isAnswerWithinOffer(answer, this.offer)) {
      this.options.onFailure('invalid-answer');
      return;
    }
    this.isAnswered = true;
    this.answerTimer.cancel();
    this.options.onAnswer(answer);
  }

  /** Offers again without RTP, if TCP is allowed. */
  fallBackToTcp(): void {
    if (this.offer?.transports.includes('tcp')) this.offerWithout('rtp');
  }

  /** Offers again without H.265, if H.264 is allowed. */
  fallBackToH264(): void {
    if (this.offer?.codecs.some(({ codec }) => codec === 'h264')) this.offerWithout('h265');
  }

  close(): void {
    this.isClosed = true;
    this.answerTimer.cancel();
  }

  private offerWithout(failedOption: Codec | Transport): void {
    // While an offer is unanswered, the computer may have stopped the old stream on purpose.
    if (!this.isAnswered) return;
    this.excluded.add(failedOption);
    void this.sendOffer();
  }

  private async prepareOffer(offerIndex: number): Promise<Offer> {
    const { settings, computerCodecs, decoder, clock } = this.options;
    const screenSize = this.options.getScreenSize();
    const isRtpAllowed = settings.preferredTransport !== 'tcp' && !this.excluded.has('rtp');
    const [decoders, rtpPort] = await Promise.all([
      decoder.probeCodecs(screenSize, settings.maxFps),
      isRtpAllowed ? this.options.getRtpPort() : null,
      clock.calibration,
    ]);
    const offer = createOffer({
      offerIndex,
      allowedCodecs: listAllowedCodecs(settings.preferredCodec, computerCodecs).filter(
        (codec) => !this.excluded.has(codec),
      ),
      decoders,
      transports: listAllowedTransports(settings.preferredTransport, clock.roundTripMs).filter(
        (transport) => transport === 'tcp' || rtpPort !== null,
      ),
      screenSize,
      maxFps: settings.maxFps,
      rtpPort,
    });
    if (offer.codecs.length === 0) {
      throw new SessionError(
        'no-common-codec',
        `No allowed decoder for codecs [${computerCodecs.join(', ')}]`,
      );
    }
    if (offer.transports.length === 0) {
      throw new SessionError(
        'rtp-blocked',
        'preferredTransport is rtp, and no UDP port can be bound',
      );
    }
    return offer;
  }
}
