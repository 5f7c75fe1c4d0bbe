/** Reads the payload of a NAL unit bit by bit. Meant for parameter sets, which are a few bytes. */
export class BitReader {
  /** The payload as `0` and `1` characters, without emulation prevention bytes. */
  readonly bits: string;
  position = 0;

  constructor(payload: Uint8Array) {
    const isEmulationPrevention = (index: number): boolean =>
      payload[index] === 3 && payload[index - 1] === 0 && payload[index - 2] === 0;
    this.bits = [...payload]
      .filter((_, index) => !isEmulationPrevention(index))
      .map((byte) => byte.toString(2).padStart(8, '0'))
      .join('');
  }

  readBits(count: number): number {
    if (this.position + count > this.bits.length) {
      throw new Error(
        `NAL unit of ${this.bits.length} bits ends before bit ${this.position + count}`,
      );
    }
    this.position += count;
    return parseInt(this.bits.slice(this.position - count, this.position), 2);
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  /** ue(v). It also skips an se(v). */
  readUnsigned(): number {
    let zeroCount = 0;
    while (this.bits[this.position + zeroCount] === '0') zeroCount++;
    return this.readBits(2 * zeroCount + 1) - 1;
  }

  /** se(v). */
  readSigned(): number {
    const code = this.readUnsigned();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  skipUnsigned(count: number): void {
    for (let index = 0; index < count; index++) this.readUnsigned();
  }
}

/** Returns the bits of `value` as ue(v). */
export function encodeUnsigned(value: number): string {
  const bits = (value + 1).toString(2);
  return '0'.repeat(bits.length - 1) + bits;
}

/** Returns the payload for `bits`, with its stop bit, padding and emulation prevention bytes. */
export function encodePayload(bits: string): Uint8Array {
  const bytes: number[] = [];
  for (const [byteBits] of `${bits}1`.matchAll(/.{1,8}/g)) {
    const byte = parseInt(byteBits.padEnd(8, '0'), 2);
    if (byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0) bytes.push(3);
    bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}
