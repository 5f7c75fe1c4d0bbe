import {
  type Codec,
  type ComputerMessage,
  NEGOTIATION_TIMEOUT_MS,
  type Offer,
  type TabletMessage,
} from '@outboard/protocol';

import { InputController } from '../input/InputController';
import { TaskQueue } from '../TaskQueue';
import type { DisplaySelector } from './DisplaySelector';
import { type MediaRoute, MediaStream } from './MediaStream';
import { chooseFormat } from './negotiation';
import type { SessionContext } from './sessionContext';
import { createSessionEnd, toSessionEnd } from './sessionEnd';
import {
  type SessionEnd,
  type SessionSettings,
  STATS_SAMPLE_COUNT,
  type StatsSample,
  type StreamInfo,
} from './sessionState';

/** For the stats, and for noticing a display change that the capture does not report. */
export const STREAM_POLL_INTERVAL_MS = 1_000;
/** Capture fails briefly while displays are rearranged. Retries end well before the tablet's 12 s. */
export const CAPTURE_RETRY_INTERVAL_MS = 500;
export const MAX_CAPTURE_RETRY_COUNT = 10;

export interface StreamControllerOptions {
  context: SessionContext;
  route: MediaRoute;
  displaySelector: DisplaySelector;
  settings: SessionSettings;
  send(message: ComputerMessage): void;
  /** The tablet requested its first frame of a stream, or a second of the stream has passed. */
  onProgress(progress: { stream: StreamInfo; samples: StatsSample[]; displayId: string }): void;
  /** No stream can be opened. Close the controller. */
  onFailure(end: SessionEnd): void;
}

/** Serves one paired connection: answers each offer, restarts the stream, and injects input. */
export class StreamController {
  private readonly input: InputController;
  private readonly queue = new TaskQueue();
  private settings: SessionSettings;
  private codecs: Codec[];
  private offer: Offer | null = null;
  private stream: MediaStream | null = null;
  private samples: StatsSample[] = [];
  private retryCount = 0;
  private isRestartPending = false;
  private isClosed = false;
  private pollTimer: NodeJS.Timeout | undefined;
  private retryTimer: NodeJS.Timeout | undefined;
  private readonly offerTimer = setTimeout(
    () => this.options.onFailure(createSessionEnd('negotiation-timeout')),
    NEGOTIATION_TIMEOUT_MS,
  );

  constructor(private readonly options: StreamControllerOptions) {
    this.input = new InputController(options.context);
    this.codecs = options.context.identity.codecs;
    this.settings = options.settings;
    if (this.settings.isViewOnly) this.applyInputState();
  }

  handleMessage(message: TabletMessage): void {
    this.input.recordActivity();
    switch (message.type) {
      case 'offer':
        clearTimeout(this.offerTimer);
        this.offer = message;
        return this.requestRestart();
      case 'keyframeRequest':
        if (message.ssrc !== this.stream?.parameters.ssrc) return;
        this.stream.requestKeyframe();
        return this.reportProgress(this.stream);
      case 'receiverReport':
        return this.stream?.handleReport(message);
      case 'accept':
      case 'end':
      case 'pairingNonce':
      case 'ping':
        return;
      default:
        return this.input.handleMessage(message);
    }
  }

  updateSettings(settings: SessionSettings): void {
    const previous = this.settings;
    this.settings = settings;
    if (settings.isViewOnly !== previous.isViewOnly) this.applyInputState();
    const isSameStream =
      settings.mode === previous.mode &&
      settings.resolution === previous.resolution &&
      (settings.mode === 'extend' || settings.displayId === this.stream?.display.id);
    if (!isSameStream) this.requestRestart();
  }

  /** Releases pressed buttons and keys at once, and resolves when capture has closed. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.offerTimer);
    this.input.setEnabled(false);
    return this.queue.run(() => this.closeStream());
  }

  private applyInputState(): void {
    const isEnabled = !this.settings.isViewOnly;
    this.input.setEnabled(isEnabled);
    this.options.send({ type: 'inputState', isEnabled });
  }

  /** Requests that arrive during a restart merge into one further restart. */
  private requestRestart(): void {
    if (this.isRestartPending) return;
    this.isRestartPending = true;
    void this.queue.run(async () => {
      if (this.stream?.isStarted) this.options.send({ type: 'streamStop' });
      await this.closeStream();
      this.isRestartPending = false;
      if (this.offer && !this.isClosed) await this.openStream(this.offer, this.settings);
    });
  }

  private async openStream(offer: Offer, settings: SessionSettings): Promise<void> {
    const { context, route, displaySelector } = this.options;
    const onError = (error: unknown): void => this.handleFailure(toSessionEnd(error), offer);
    try {
      const format = chooseFormat(offer, this.codecs, settings.resolution);
      const display = await displaySelector.selectDisplay(settings, format.tabletSize);
      if (this.isClosed) return;
      this.stream = await MediaStream.open({ context, route, offer, format, display, onError });
    } catch (error) {
      return onError(error);
    }
    if (this.isClosed || this.isRestartPending) return;

    const { stream } = this;
    this.input.setDisplay(stream.display, stream.parameters);
    this.options.send({ type: 'answer', mode: settings.mode, ...stream.parameters });
    this.pollTimer = setInterval(() => void this.pollStream(stream), STREAM_POLL_INTERVAL_MS);
  }

  private async closeStream(): Promise<void> {
    const { stream } = this;
    this.stream = null;
    clearInterval(this.pollTimer);
    clearTimeout(this.retryTimer);
    // A capture whose display has gone can fail to close, and there is nothing left to release.
    await stream?.close().catch(() => undefined);
  }

  private handleFailure(end: SessionEnd, offer: Offer): void {
    if (this.isClosed || this.isRestartPending) return;
    clearInterval(this.pollTimer);
    const isTransient = ['capture-failed', 'display-removed', 'sleep'].includes(end.reason);
    const [failedCodec, nextCodec] = offer.codecs.filter(({ codec }) =>
      this.codecs.includes(codec),
    );
    if (end.reason === 'encoder-failed' && nextCodec) {
      this.codecs = this.codecs.filter((codec) => codec !== failedCodec?.codec);
      this.requestRestart();
    } else if (isTransient && !end.problem && this.retryCount < MAX_CAPTURE_RETRY_COUNT) {
      const delayMs = this.retryCount === 0 ? 0 : CAPTURE_RETRY_INTERVAL_MS;
      this.retryCount += 1;
      this.retryTimer = setTimeout(() => this.requestRestart(), delayMs);
    } else {
      this.options.onFailure(end);
    }
  }

  private async pollStream(stream: MediaStream): Promise<void> {
    this.retryCount = 0;
    this.samples = [...this.samples, stream.takeSample()].slice(-STATS_SAMPLE_COUNT);
    this.reportProgress(stream);
    const hasChanged = await this.options.displaySelector.hasDisplayChanged(stream.display);
    if (hasChanged && stream === this.stream) this.requestRestart();
  }

  private reportProgress(stream: MediaStream): void {
    if (this.isClosed || this.isRestartPending || !stream.isStarted) return;
    const { samples } = this;
    this.options.onProgress({ stream: stream.getInfo(), samples, displayId: stream.display.id });
  }
}
