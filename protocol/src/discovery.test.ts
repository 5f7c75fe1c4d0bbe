import fc from 'fast-check';

import { encodeComputerTxt, encodeTabletTxt, parseComputerTxt, parseTabletTxt } from './discovery';

const ID = '11111111-1111-4111-8111-111111111111';
const TABLET = {
  id: ID,
  name: 'Studio iPad',
  codecs: ['h265', 'h264'],
  screenSize: { width: 2360, height: 1640 },
  launchId: 'a1',
};
const COMPUTER = { id: ID, name: 'Büro 🖥️', codecs: ['h264'], os: 'windows' };

describe("the tablet's TXT record", () => {
  it('has the documented entries', () => {
    expect(encodeTabletTxt(TABLET)).toEqual({
      id: ID,
      name: 'Studio iPad',
      proto: '1',
      codecs: 'h265,h264',
      screenSize: '2360x1640',
      launchId: 'a1',
    });
  });

  it('parses back to the advertisement', () => {
    expect(parseTabletTxt(encodeTabletTxt(TABLET))).toEqual({ ...TABLET, protocolVersion: 1 });
  });

  it('fits a name of 32 long emoji into one 255-byte entry', () => {
    const { name } = encodeTabletTxt({ ...TABLET, name: '👩‍👩‍👧‍👦'.repeat(32) });
    expect(Buffer.byteLength(`name=${name}`)).toBe(255);
  });
});

describe("the computer's TXT record", () => {
  const txt = encodeComputerTxt(COMPUTER);

  it('parses back to the advertisement', () => {
    expect(parseComputerTxt(txt)).toEqual({ ...COMPUTER, protocolVersion: 1 });
  });

  it('omits codecs that this version does not define', () => {
    expect(parseComputerTxt({ ...txt, codecs: 'av1,h264' }).codecs).toEqual(['h264']);
  });

  it.each([{ id: 'not-a-uuid' }, { name: '' }, { os: 'amiga' }, { proto: 'one' }])(
    'is invalid with %o',
    (entry) => {
      expect(parseComputerTxt({ ...txt, ...entry })).toBeNull();
    },
  );
});

describe('the TXT parsers', () => {
  it('return null or a printable name, whatever an entry holds', () => {
    const validTxt = { ...encodeTabletTxt(TABLET), os: 'mac' };
    const entryValue = fc.oneof(fc.string({ unit: 'binary' }), fc.anything());
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(validTxt)), entryValue, (key, value) => {
        for (const parseTxt of [parseTabletTxt, parseComputerTxt]) {
          expect(parseTxt({ ...validTxt, [key]: value })?.name ?? 'invalid').toMatch(/^\P{Cc}+$/u);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
