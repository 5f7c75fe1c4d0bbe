import { displayNameSchema, peerNameSchema, truncateName } from './names';

const FAMILY_EMOJI = '👩‍👩‍👧‍👦';

describe('displayNameSchema', () => {
  it('trims surrounding spaces', () => {
    expect(displayNameSchema.parse('  Studio iPad ')).toBe('Studio iPad');
  });

  it.each([
    ['letters', 'a'],
    ['Chinese characters', '你'],
    ['emoji sequences', FAMILY_EMOJI],
    ['letters with combining accents', 'e\u0301'],
  ])('accepts 32 %s', (_description, character) => {
    expect(displayNameSchema.parse(character.repeat(32))).toBe(character.repeat(32));
  });

  it.each([
    ['an empty name', ''],
    ['only spaces', '   '],
    ['33 characters', 'a'.repeat(33)],
    ['one character of thousands of combining marks', `a${'\u0301'.repeat(2_000)}`],
  ])('rejects %s', (_description, name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });
});

describe('peerNameSchema', () => {
  it.each([
    ['an escape character', 'a\u001bb'],
    ['a C1 control', 'a\u009bb'],
    ['a line break', 'a\r\nb'],
    ['a direction override', 'a\u202eb'],
    ['a direction isolate', 'a\u2067b'],
    ['an unpaired surrogate', 'a\ud800b'],
  ])('removes %s', (_description, name) => {
    expect(peerNameSchema.parse(name)).toBe('ab');
  });

  it('shortens a long name to 63 characters', () => {
    expect(peerNameSchema.parse('a'.repeat(100))).toHaveLength(63);
  });
});

describe('truncateName', () => {
  it('never splits an emoji sequence', () => {
    expect(truncateName(FAMILY_EMOJI.repeat(3), 60)).toBe(FAMILY_EMOJI.repeat(2));
  });
});
