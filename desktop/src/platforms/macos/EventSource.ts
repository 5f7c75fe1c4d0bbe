import type { Pointer } from '../ffi';
import type { Frameworks } from './frameworks';

const HID_SYSTEM_STATE = 1;
const HID_EVENT_TAP = 0;

/** A CGEventSource. It exists for the life of the process. */
export class EventSource {
  readonly handle: Pointer;

  constructor(private readonly frameworks: Frameworks) {
    this.handle = frameworks.CGEventSourceCreate(HID_SYSTEM_STATE);
    // By default, each posted event makes macOS ignore its own mouse for 250 ms.
    frameworks.CGEventSourceSetLocalEventsSuppressionInterval(this.handle, 0);
  }

  /** How many events of `eventType` the system has seen. */
  countEvents(eventType: number): number {
    return this.frameworks.CGEventSourceCounterForEventType(HID_SYSTEM_STATE, eventType);
  }

  /** Posts and releases `event`. Without `flags`, it has those of the Mac's own keyboard. */
  postEvent(event: Pointer, flags?: number): void {
    if (!event) return;
    if (flags !== undefined) this.frameworks.CGEventSetFlags(event, flags);
    this.frameworks.CGEventPost(HID_EVENT_TAP, event);
    this.frameworks.CFRelease(event);
  }
}
