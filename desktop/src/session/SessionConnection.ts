import { type AuthenticatedTablet, type EndReason, RecordSocket } from '@outboard/protocol';

import type { Endpoint } from '../network/address';
import { type Authentication, authenticateTablet, type Initiator } from './authenticateTablet';
import { DisplaySelector } from './DisplaySelector';
import type { MediaRoute } from './MediaStream';
import type { SessionContext } from './sessionContext';
import { createSessionEnd, toSessionEnd } from './sessionEnd';
import type { Prompt, SessionEnd, SessionSettings } from './sessionState';
import { StreamController, type StreamControllerOptions } from './StreamController';
import { TabletLink } from './TabletLink';

export interface SessionConnectionOptions {
  context: SessionContext;
  sessionId: string;
  initiator: Initiator;
  /** Dialled unless the tablet is the initiator. */
  endpoints: Endpoint[];
  getSettings(): SessionSettings;
  onAuthenticated(tablet: AuthenticatedTablet): void;
  onPrompt(prompt: Prompt): void;
  onPaired(): void;
  onProgress: StreamControllerOptions['onProgress'];
}

/** One TCP connection of a session: dialling, the handshake, pairing, and then its streams. */
export class SessionConnection {
  private readonly dialController = new AbortController();
  private socket: RecordSocket | null = null;
  private link: TabletLink | null = null;
  private prompt: Prompt | null = null;
  private streamController: StreamController | null = null;
  private end: SessionEnd | null = null;

  constructor(private readonly options: SessionConnectionOptions) {}

  /** Resolves once the connection has closed and released its stream. Never rejects. */
  async run(): Promise<SessionEnd> {
    const { context, initiator } = this.options;
    try {
      const { socket, localAddress } = initiator.type === 'tablet' ? initiator : await this.dial();
      this.socket = socket;
      await context.trustedTablets.reload();
      if (this.end) socket.fail(this.end.reason);
      const authentication = await authenticateTablet(socket, initiator, context);
      const reason = await this.runLink(authentication, localAddress);
      this.end ??= createSessionEnd(reason);
    } catch (error) {
      this.end ??= toSessionEnd(error);
    }
    await this.streamController?.close();
    return this.end;
  }

  acceptPrompt(): void {
    if (!this.prompt?.needsAnswer || this.end) return;
    this.prompt = { ...this.prompt, needsAnswer: false };
    this.link?.accept();
    if (!this.link?.isPaired) this.options.onPrompt(this.prompt);
  }

  updateSettings(settings: SessionSettings): void {
    if (!this.end) this.streamController?.updateSettings(settings);
  }

  /** Works in every phase. The first call decides how the connection ended. */
  close(end: SessionEnd): void {
    this.end ??= end;
    this.dialController.abort();
    if (this.link) this.link.close(end.reason);
    else this.socket?.fail(end.reason);
  }

  private async dial(): Promise<{ socket: RecordSocket; localAddress: string }> {
    const { context, endpoints } = this.options;
    const stream = await context.network.dial(endpoints, { signal: this.dialController.signal });
    return { socket: new RecordSocket(stream), localAddress: stream.localAddress };
  }

  /** Resolves when the link closes. */
  private runLink(authentication: Authentication, localAddress: string): Promise<EndReason> {
    const { connection, tablet, prompt } = authentication;
    const route: MediaRoute = {
      tabletAddress: connection.remoteAddress,
      localAddress,
      sendFrameOverControl: (frame) => connection.sendFrame(frame),
    };
    return new Promise((resolve) => {
      const link: TabletLink = new TabletLink(connection, {
        onPaired: () => this.startStreamController(link, tablet, route),
        onMessage: (message) => this.streamController?.handleMessage(message),
        onClose: resolve,
      });
      this.link = link;
      if (this.end) return link.close(this.end.reason);

      this.options.onAuthenticated(tablet);
      this.prompt = prompt;
      if (prompt) this.options.onPrompt(prompt);
      if (!prompt?.needsAnswer) link.accept();
      link.start();
    });
  }

  private startStreamController(
    link: TabletLink,
    tablet: AuthenticatedTablet,
    route: MediaRoute,
  ): void {
    const { context, sessionId, getSettings, onPaired, onProgress } = this.options;
    void context.trustedTablets.recordConnection(tablet);
    onPaired();
    this.streamController = new StreamController({
      context,
      route,
      displaySelector: new DisplaySelector(context, sessionId, tablet),
      settings: getSettings(),
      send: (message) => link.send(message),
      onProgress,
      onFailure: (end) => this.close(end),
    });
  }
}
