import { type InputMessage, MAX_POINTER_DELTA } from '@outboard/protocol';

export const MAX_MOTION_MESSAGES_PER_SECOND = 120;
const MIN_INTERVAL_MS = 1_000 / MAX_MOTION_MESSAGES_PER_SECOND;

type MotionMessage = Extract<InputMessage, { type: 'pointerMove' | 'pointerMoveBy' | 'scroll' }>;

function isMotion(message: InputMessage): message is MotionMessage {
  return (
    message.type === 'pointerMove' || message.type === 'pointerMoveBy' || message.type === 'scroll'
  );
}

function clampDelta(delta: number): number {
  return Math.min(MAX_POINTER_DELTA, Math.max(-MAX_POINTER_DELTA, delta));
}

/** Positions replace each other; deltas add up. */
function mergeMotion(pending: MotionMessage | undefined, next: MotionMessage): MotionMessage {
  if (next.type === 'pointerMove') return next;
  const { dx, dy } = pending?.type === next.type ? pending : { dx: 0, dy: 0 };
  return { type: next.type, dx: clampDelta(dx + next.dx), dy: clampDelta(dy + next.dy) };
}

/**
 * Limits moves and scrolls to 120 a second. The first after a pause is sent at once, and any other
 * message is sent at once behind the motion that preceded it.
 */
export class InputCoalescer {
  /** At most one message of each type, oldest first. */
  private readonly pending = new Map<MotionMessage['type'], MotionMessage>();
  private lastMotionTimeMs = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly sendMessage: (message: InputMessage) => void) {}

  push(message: InputMessage): void {
    if (!isMotion(message)) {
      for (const motion of this.pending.values()) this.sendMotion(motion);
      this.sendMessage(message);
      return;
    }
    if (message.type === 'pointerMove') this.pending.delete('pointerMoveBy');
    this.pending.set(message.type, mergeMotion(this.pending.get(message.type), message));
    this.sendDueMotion();
  }

  /** Discards pending motion. */
  clear(): void {
    clearTimeout(this.timer);
    this.pending.clear();
  }

  private getWaitMs(): number {
    return this.lastMotionTimeMs + MIN_INTERVAL_MS - performance.now();
  }

  private sendDueMotion(): void {
    clearTimeout(this.timer);
    const [oldest] = this.pending.values();
    if (oldest && this.getWaitMs() <= 0) this.sendMotion(oldest);
    if (this.pending.size > 0) {
      this.timer = setTimeout(() => this.sendDueMotion(), Math.ceil(this.getWaitMs()));
    }
  }

  private sendMotion(motion: MotionMessage): void {
    this.pending.delete(motion.type);
    this.lastMotionTimeMs = performance.now();
    this.sendMessage(motion);
  }
}
