import fc from 'fast-check';

import { SessionError } from '../endReasons';
import { encodeRecord, RecordReader, RecordType } from './records';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createReader() {
  const records = [];
  return { records, reader: new RecordReader((record) => records.push(record)) };
}

function createHeader(type, length) {
  const header = Buffer.from([type, 0, 0, 0, 0]);
  header.writeUInt32BE(length, 1);
  return header;
}

describe('encodeRecord', () => {
  it('writes the type, a big-endian length and the payload', () => {
    expect([
      ...encodeRecord({ type: RecordType.control, payload: Uint8Array.of(0xaa, 0xbb, 0xcc) }),
    ]).toEqual([
      ...[0x02], // type: control
      ...[0x00, 0x00, 0x00, 0x03], // length
      ...[0xaa, 0xbb, 0xcc], // payload
    ]);
  });
});

describe('RecordReader', () => {
  it('reads the same records at any chunking', () => {
    const record = fc.record({
      type: fc.constantFrom(1, 2, 4, 5),
      payload: fc.uint8Array({ maxLength: 64 }),
    });
    const chunkSizes = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(record), chunkSizes, (expectedRecords, sizes) => {
        const { reader, records } = createReader();
        const bytes = Buffer.concat(expectedRecords.map(encodeRecord));
        for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
          const size = sizes[index % sizes.length];
          reader.push(bytes.subarray(offset, offset + size));
          offset += size;
        }
        expect(records).toEqual(expectedRecords);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('throws nothing but a SessionError for random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
        try {
          createReader().reader.push(bytes);
          return true;
        } catch (error) {
          return error instanceof SessionError;
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  describe.each([
    ['handshake', 4_096],
    ['control', 65_535],
    ['media', 8 * 1024 * 1024],
    ['refusal', 64],
    ['start', 64],
  ])('with a %s record', (typeName, maxLength) => {
    function pushHeader(length) {
      const { reader } = createReader();
      reader.isMediaAllowed = true;
      reader.push(createHeader(RecordType[typeName], length));
    }

    it(`accepts a length of ${maxLength}`, () => {
      expect(() => pushHeader(maxLength)).not.toThrow();
    });

    it('rejects a greater length from the header alone', () => {
      expect(() => pushHeader(maxLength + 1)).toThrow(`the limit is ${maxLength}`);
    });
  });

  it('rejects a media record until media is allowed', () => {
    expect(() => createReader().reader.push(createHeader(RecordType.media, 1))).toThrow(
      'type 3 is not allowed',
    );
  });

  it('rejects an unknown record type', () => {
    expect(() => createReader().reader.push(createHeader(9, 1))).toThrow('type 9 is not allowed');
  });
});
