import { type RtpPacket, wrapSequenceNumber } from './rtp';

/** The fragments of one frame that have arrived so far. */
export class FrameFragments {
  readonly frameIndex: number;
  readonly firstSequenceNumber: number;
  readonly packetCount: number;
  /** When a packet of this frame last arrived. */
  arrivalTimeMs = 0;
  /** When a NACK last covered this frame. */
  nackTimeMs = -Infinity;

  private readonly fragments = new Map<number, Uint8Array>();
  private byteCount = 0;
  /** Packets above this index may not have been sent yet. */
  private highestPacketIndex = 0;
  private isAssembled = false;

  constructor(packet: RtpPacket) {
    this.frameIndex = packet.frameIndex;
    this.firstSequenceNumber = getFirstSequenceNumber(packet);
    this.packetCount = packet.packetCount;
  }

  get fragmentCount(): number {
    return this.fragments.size;
  }

  /** The sequence number that the next frame begins with. */
  get endSequenceNumber(): number {
    return wrapSequenceNumber(this.firstSequenceNumber + this.packetCount);
  }

  isConsistentWith(packet: RtpPacket): boolean {
    return (
      packet.packetCount === this.packetCount &&
      getFirstSequenceNumber(packet) === this.firstSequenceNumber
    );
  }

  /** Returns the frame once, when its last missing fragment is added. */
  addPacket({ packetIndex, fragment }: RtpPacket): Uint8Array | null {
    if (this.isAssembled || this.fragments.has(packetIndex)) return null;
    if (packetIndex > this.highestPacketIndex) this.highestPacketIndex = packetIndex;
    if (fragment.length === 0) return null;
    this.fragments.set(packetIndex, fragment);
    this.byteCount += fragment.length;
    return this.fragments.size === this.packetCount ? this.assembleFrame() : null;
  }

  /** `isFullySent` says that a later frame has begun, so the packets at the end are lost too. */
  listMissingSequenceNumbers(isFullySent: boolean): number[] {
    if (this.isAssembled) return [];
    const sentCount = isFullySent ? this.packetCount : this.highestPacketIndex + 1;
    const sequenceNumbers: number[] = [];
    for (let packetIndex = 0; packetIndex < sentCount; packetIndex++) {
      if (!this.fragments.has(packetIndex)) {
        sequenceNumbers.push(wrapSequenceNumber(this.firstSequenceNumber + packetIndex));
      }
    }
    return sequenceNumbers;
  }

  private assembleFrame(): Uint8Array {
    const frame = new Uint8Array(this.byteCount);
    let offset = 0;
    for (let packetIndex = 0; packetIndex < this.packetCount; packetIndex++) {
      const fragment = this.fragments.get(packetIndex)!;
      frame.set(fragment, offset);
      offset += fragment.length;
    }
    this.fragments.clear();
    this.isAssembled = true;
    return frame;
  }
}

function getFirstSequenceNumber(packet: RtpPacket): number {
  return wrapSequenceNumber(packet.sequenceNumber - packet.packetIndex);
}
